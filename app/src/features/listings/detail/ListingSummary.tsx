import { formatDateRange } from '@quadlet/core/dates';
import { spaceKindLabels } from '@quadlet/core/listings/attributes';
import type { ListingCard } from '@quadlet/core/listings/card';
import { formatBathrooms, formatBedrooms } from '@quadlet/core/listings/format';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Calendar from 'lucide-react-native/icons/calendar';
import Footprints from 'lucide-react-native/icons/footprints';
import { Badge } from '../../../ui/Badge';
import { Column, Row } from '../../../ui/Layout';
import { Heading } from '../../../ui/Text';
import { useToday } from '../../accounts/session';
import { formatDistance } from '../../search/format';
import { ListingTypeBadge } from '../ListingTypeBadge';
import { FactRow } from './FactRow';

function describeSpace({ space, bedrooms, bathrooms }: ListingCard) {
  const spaceLabel = spaceKindLabels[space];
  if (bedrooms === null || bathrooms === null) {
    return { text: `Looking for a ${spaceLabel.toLowerCase()}` };
  }
  const rooms = `${formatBedrooms(bedrooms)} · ${formatBathrooms(bathrooms)}`;
  return space === 'whole_place'
    ? { text: `${spaceLabel} · ${rooms}` }
    : { text: spaceLabel, detail: `Whole home: ${rooms}` };
}

/** The part of the screen that a card has the data for. */
export function ListingSummary({ listing }: { listing: ListingCard }) {
  const today = useToday();
  return (
    <Column gap="lg">
      <Column gap="sm">
        <Row isWrapping>
          <ListingTypeBadge listing={listing} />
          {listing.isStale && <Badge label="Not confirmed recently" tone="warning" />}
        </Row>
        <Heading variant="display">{listing.title}</Heading>
      </Column>
      <Column>
        <FactRow icon={BedDouble} {...describeSpace(listing)} />
        <FactRow
          icon={Calendar}
          text={formatDateRange(listing.availableFrom, listing.availableTo, today)}
        />
        {!listing.needsRoom && (
          <FactRow icon={Footprints} text={formatDistance(listing.distanceMiles)} />
        )}
      </Column>
    </Column>
  );
}
