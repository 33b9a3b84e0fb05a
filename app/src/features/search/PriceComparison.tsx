import { spaceKindLabels, type SpaceKind } from '@quadlet/core/listings/attributes';
import { formatDollars, formatMonthlyPrice } from '@quadlet/core/listings/format';
import type { ComparablePrices } from '@quadlet/core/search/results';
import Scale from 'lucide-react-native/icons/scale';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { RowText } from '../../ui/RowText';
import { useComparablePrices } from './queries';

interface PriceComparisonProps {
  space: SpaceKind;
  bedrooms: number | null;
  /** Missing while the poster has typed no valid price. */
  priceMonthly: number | null | undefined;
  /** Left out of the comparison. */
  listingId?: string;
}

function classifyPrice(price: PriceComparisonProps['priceMonthly'], prices: ComparablePrices) {
  if (!price) return { icon: Scale, label: 'What similar listings ask' };
  if (price < prices.lowerQuartile) {
    return { icon: TrendingDown, label: 'Lower than most similar listings' };
  }
  if (price > prices.upperQuartile) {
    return { icon: TrendingUp, label: 'Higher than most similar listings' };
  }
  return { icon: Scale, label: 'A typical price for this campus' };
}

function describeComparables(space: SpaceKind, bedrooms: number | null): string {
  if (space !== 'whole_place') return `${spaceKindLabels[space].toLowerCase()}s`;
  return bedrooms ? `${bedrooms}-bedroom places` : 'studios';
}

function formatTypicalRange({ lowerQuartile, upperQuartile }: ComparablePrices): string {
  const upperPrice = formatMonthlyPrice(upperQuartile);
  if (lowerQuartile === upperQuartile) return upperPrice;
  return `${formatDollars(lowerQuartile)} – ${upperPrice}`;
}

/** Renders nothing when the campus has too few comparable listings. */
export function PriceComparison({
  space,
  bedrooms,
  priceMonthly,
  listingId,
}: PriceComparisonProps) {
  const subject = { space, bedrooms: bedrooms ?? 0, excludedListingId: listingId };
  const prices = useComparablePrices(subject).data?.prices;
  if (!prices) return null;
  const { icon, label } = classifyPrice(priceMonthly, prices);
  const comparables = `${prices.listingCount} other ${describeComparables(space, bedrooms)}`;
  const detail = `Usually ${formatTypicalRange(prices)}, among ${comparables}`;
  return (
    <Row gap="md">
      <Icon icon={icon} color="accent" />
      <RowText variant="small" isStrong detail={detail}>
        {label}
      </RowText>
    </Row>
  );
}
