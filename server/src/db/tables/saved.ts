import type { Timestamp } from './common';

export interface SavedTables {
  favorites: { userId: string; listingId: string; createdAt: Timestamp };
}
