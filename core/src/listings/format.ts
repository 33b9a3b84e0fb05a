const dollarFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

export function formatDollars(amount: number): string {
  return `$${dollarFormat.format(amount)}`;
}

export function formatMonthlyPrice(amount: number): string {
  return `${formatDollars(amount)}/mo`;
}

export function formatBedrooms(count: number): string {
  if (count === 0) return 'Studio';
  return count === 1 ? '1 bed' : `${count} beds`;
}

export function formatBathrooms(count: number): string {
  return count === 1 ? '1 bath' : `${count} baths`;
}

export function formatMiles(miles: number): string {
  return `${miles.toFixed(1)} mi`;
}
