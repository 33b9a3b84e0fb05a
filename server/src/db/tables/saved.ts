import type { Timestamp } from './common';

export interface SavedTables {
  favorites: {
    userId: string;
    listingId: string;
    createdAt: Timestamp;
    /** The price when saved, or in the latest price-drop push. Only a lower price is pushed. */
    alertedPrice: number | null;
  };
}
