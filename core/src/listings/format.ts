import { formatCount } from '../text';
import { type ListingType, listingTypeLabels } from './attributes';

const dollarFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

export function formatDollars(amount: number): string {
  return `$${dollarFormat.format(amount)}`;
}

export function formatMonthlyPrice(amount: number): string {
  return `${formatDollars(amount)}/mo`;
}

export function formatBedrooms(count: number): string {
  return count === 0 ? 'Studio' : formatCount(count, 'bed');
}

export function formatBathrooms(count: number): string {
  return formatCount(count, 'bath');
}

export function formatMiles(miles: number): string {
  return `${miles.toFixed(1)} mi`;
}

export function formatListingType(listing: { type: ListingType; needsRoom?: boolean }): string {
  return listing.needsRoom ? 'Needs a room' : listingTypeLabels[listing.type];
}
