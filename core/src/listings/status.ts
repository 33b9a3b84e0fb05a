export const listingStatuses = ['draft', 'active', 'paused', 'rented', 'removed'] as const;
export type ListingStatus = (typeof listingStatuses)[number];
