import { spaceKindLabels } from '@quadlet/core/listings/attributes';
import type { ListingDetail } from '@quadlet/core/listings/detail';
import { formatDollars, formatMonthlyPrice } from '@quadlet/core/listings/format';
import { Row } from '../../../ui/Layout';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { PriceComparison } from '../../search/PriceComparison';
import { StayCost } from '../../search/StayCost';

function CostRow({ label, value }: { label: string; value: string | null }) {
  return (
    <Row isSpread isWrapping>
      <Text>{label}</Text>
      <Text isStrong={value !== null} color={value === null ? 'textMuted' : 'text'}>
        {value ?? 'Not stated'}
      </Text>
    </Row>
  );
}

function formatUtilities({ utilitiesIncluded, utilitiesMonthly }: ListingDetail): string | null {
  if (utilitiesIncluded) return 'Included';
  return utilitiesMonthly === null ? null : `About ${formatMonthlyPrice(utilitiesMonthly)}`;
}

function formatDeposit({ deposit }: ListingDetail): string | null {
  if (deposit === 0) return 'None';
  return deposit === null ? null : formatDollars(deposit);
}

export function CostSection({ listing }: { listing: ListingDetail }) {
  return (
    <Section title="What it costs">
      <CostRow
        label={`Rent for the ${spaceKindLabels[listing.space].toLowerCase()}`}
        value={formatMonthlyPrice(listing.priceMonthly)}
      />
      <CostRow label="Utilities" value={formatUtilities(listing)} />
      <CostRow label="Deposit" value={formatDeposit(listing)} />
      <PriceComparison
        space={listing.space}
        bedrooms={listing.bedrooms}
        priceMonthly={listing.priceMonthly}
        listingId={listing.id}
      />
      <StayCost listing={listing} />
    </Section>
  );
}
