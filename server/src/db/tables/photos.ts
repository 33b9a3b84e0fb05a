import type { Timestamp } from './common';

export interface PhotosTables {
  photos: {
    listingId: string;
    id: string;
    /** Null until a listing edit attaches the upload. */
    order: number | null;
    blurhash: string;
    width: number;
    height: number;
    /** 64 binary digits. */
    perceptualHash: string;
    createdAt: Timestamp;
  };
}
