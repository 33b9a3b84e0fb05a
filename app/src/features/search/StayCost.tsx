import { formatDateRange } from '@quadlet/core/dates';
import { formatDollars, formatMonthlyPrice } from '@quadlet/core/listings/format';
import { getCoveredStay, type Availability, type Stay } from '@quadlet/core/search/stay';
import { getStayCost, type MonthlyCosts } from '@quadlet/core/search/stay-cost';
import { Card, Divider } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { Heading, Text } from '../../ui/Text';
import { useToday } from '../accounts/session';
import { DateFitBadge } from './cards/DateFitBadge';
import { useStay } from './use-stay';

type PricedListing = Availability & MonthlyCosts & { needsRoom: boolean; deposit?: number | null };

function CostRow({
  label,
  amount,
  isStrong,
}: {
  label: string;
  amount: string;
  isStrong?: boolean;
}) {
  return (
    <Row gap="lg">
      <Column isFlexible>
        <Text isStrong={isStrong}>{label}</Text>
      </Column>
      <Text isStrong={isStrong}>{amount}</Text>
    </Row>
  );
}

function UtilitiesRow({ listing, cost }: { listing: MonthlyCosts; cost: number }) {
  if (listing.utilitiesIncluded) return <CostRow label="Utilities" amount="Included" />;
  if (listing.utilitiesMonthly === null) return <CostRow label="Utilities" amount="Not stated" />;
  const label = `Utilities at about ${formatMonthlyPrice(listing.utilitiesMonthly)}`;
  return <CostRow label={label} amount={formatDollars(cost)} />;
}

function CostBreakdown({ listing, stay }: { listing: PricedListing; stay: Stay }) {
  const { rent, utilities, total } = getStayCost(listing, stay);
  const dates = formatDateRange(stay.from, stay.to, useToday());
  return (
    <>
      <CostRow
        label={`Rent at ${formatMonthlyPrice(listing.priceMonthly)}`}
        amount={formatDollars(rent)}
      />
      <UtilitiesRow listing={listing} cost={utilities} />
      <Divider />
      <CostRow label={`Total for ${dates}`} amount={formatDollars(total)} isStrong />
      {listing.deposit ? (
        <CostRow label="Deposit, on top of that" amount={formatDollars(listing.deposit)} />
      ) : null}
      <Text variant="small" color="textMuted">
        An estimate, with part months charged by the day. Confirm it with the poster.
      </Text>
    </>
  );
}

/** Renders nothing until the student has chosen both dates. */
export function StayCost({ listing }: { listing: PricedListing }) {
  const stay = useStay();
  if (!stay || listing.needsRoom) return null;
  const coveredStay = getCoveredStay(listing, stay);
  return (
    <Card>
      <Row isSpread isWrapping>
        <Heading>Your stay</Heading>
        <DateFitBadge listing={listing} stay={stay} />
      </Row>
      {coveredStay && <CostBreakdown listing={listing} stay={coveredStay} />}
    </Card>
  );
}
