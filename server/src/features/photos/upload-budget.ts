import { commonErrors, ProblemError } from '@quadlet/core/contract/errors';

export const MEGABYTE = 1024 * 1024;
const MAX_NODE_BYTES = 256 * MEGABYTE;
const MAX_OWNER_BYTES = 64 * MEGABYTE;
/** A small file can still be slow to decode, so this also bounds the length of the queue. */
const MIN_RESERVATION_BYTES = MEGABYTE / 2;
const RETRY_DETAILS = { retryAfterSeconds: 5 };

interface UploadBudget {
  /** Returns a function that releases the bytes. Throws when they exceed a limit. */
  reserveBytes(ownerId: string, byteCount: number): () => void;
}

/** Bounds the memory that unfinished uploads hold on this node, and one owner's share of it. */
export function createUploadBudget(): UploadBudget {
  const reservations = new Set<{ ownerId: string; byteCount: number }>();

  function sumReservedBytes(ownerId?: string): number {
    return [...reservations]
      .filter((reservation) => ownerId === undefined || reservation.ownerId === ownerId)
      .reduce((sum, { byteCount }) => sum + byteCount, 0);
  }

  return {
    reserveBytes(ownerId, requestedByteCount) {
      const byteCount = Math.max(requestedByteCount, MIN_RESERVATION_BYTES);
      if (sumReservedBytes(ownerId) + byteCount > MAX_OWNER_BYTES) {
        throw new ProblemError(commonErrors.rateLimited, RETRY_DETAILS);
      }
      if (sumReservedBytes() + byteCount > MAX_NODE_BYTES) {
        throw new ProblemError(commonErrors.unavailable, RETRY_DETAILS);
      }
      const reservation = { ownerId, byteCount };
      reservations.add(reservation);
      return () => reservations.delete(reservation);
    },
  };
}
