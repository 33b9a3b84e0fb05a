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
