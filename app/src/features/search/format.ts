import { spaceKindLabels } from '@quadlet/core/listings/attributes';
import type { ListingCard } from '@quadlet/core/listings/card';
import {
  formatBathrooms,
  formatBedrooms,
  formatMiles,
  formatMonthlyPrice,
} from '@quadlet/core/listings/format';
import { formatWalkingTime } from '@quadlet/core/search/walking-time';
import { formatCount } from '@quadlet/core/text';

const joinFacts = (facts: (string | false | null)[]) => facts.filter(Boolean).join(' · ');

export function formatListingCount(count: number): string {
  return formatCount(count, 'listing');
}

export function formatCardPrice({ priceMonthly, needsRoom }: ListingCard): string {
  const price = formatMonthlyPrice(priceMonthly);
  return needsRoom ? `Budget ${price}` : price;
}

export function formatRooms({ space, bedrooms, bathrooms }: ListingCard): string {
  return joinFacts([
    spaceKindLabels[space],
    bedrooms !== null && formatBedrooms(bedrooms),
    bathrooms !== null && formatBathrooms(bathrooms),
  ]);
}

export function formatDistance(miles: number): string {
  return joinFacts([`${formatMiles(miles)} from campus`, formatWalkingTime(miles)]);
}
