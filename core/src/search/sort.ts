import type { ListingFilter } from './filter';
import { getStay } from './stay';

/** `dateFit` needs both dates and `roommateFit` a roommate profile. Without, each is `newest`. */
export const listingSorts = ['newest', 'price', 'distance', 'dateFit', 'roommateFit'] as const;
export type ListingSort = (typeof listingSorts)[number];

export const listingSortLabels: Record<ListingSort, string> = {
  newest: 'Newest',
  price: 'Lowest price',
  distance: 'Closest',
  dateFit: 'Best date fit',
  roommateFit: 'Best roommate fit',
};

export function listApplicableSorts(filter: ListingFilter): ListingSort[] {
  const sorts: ListingSort[] = ['newest', 'price', 'distance'];
  if (getStay(filter)) sorts.push('dateFit');
  if (filter.types?.includes('roommate')) sorts.push('roommateFit');
  return sorts;
}
