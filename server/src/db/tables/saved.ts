import type { Timestamp } from './common';

export interface SavedTables {
  favorites: {
    userId: string;
    listingId: string;
    createdAt: Timestamp;
    /** The price in the latest price-drop push. Only a lower price is pushed again. */
    alertedPrice: number | null;
  };
}
