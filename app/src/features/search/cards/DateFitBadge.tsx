import { getDateFit, type Availability, type Stay } from '@quadlet/core/search/stay';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarMinus from 'lucide-react-native/icons/calendar-minus';
import { Badge } from '../../../ui/Badge';

export function DateFitBadge({ listing, stay }: { listing: Availability; stay: Stay }) {
  const { isWholeStay, label } = getDateFit(listing, stay);
  return isWholeStay ? (
    <Badge tone="accent" icon={CalendarCheck} label={label} />
  ) : (
    <Badge tone="warning" icon={CalendarMinus} label={label} />
  );
}
