import type { ListingCard } from '@quadlet/core/listings/card';
import { formatDollars } from '@quadlet/core/listings/format';
import { getCoveredStay } from '@quadlet/core/search/stay';
import { getStayCost } from '@quadlet/core/search/stay-cost';
import { Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { useStay } from '../use-stay';
import { DateFitBadge } from './DateFitBadge';

/** A card's date fit, and the total for the days that it covers. */
export function StaySummary({ listing }: { listing: ListingCard }) {
  const stay = useStay();
  if (!stay) return null;
  const coveredStay = getCoveredStay(listing, stay);
  return (
    <Row isWrapping>
      <DateFitBadge listing={listing} stay={stay} />
      {coveredStay && (
        <Text variant="small" isStrong>
          {formatDollars(getStayCost(listing, coveredStay).total)} total
        </Text>
      )}
    </Row>
  );
}
