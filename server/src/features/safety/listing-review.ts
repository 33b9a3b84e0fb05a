import { z } from 'zod';
import type { Database } from '../../db/database';
import { enqueueJob, type Job } from '../../jobs/job';

export const listingReviewJob: Job<{ listingId: string }> = {
  name: 'review_listing',
  payloadSchema: z.object({ listingId: z.string() }),
};

/** Call on publish, and on each edit of a published listing. */
export function enqueueListingReview(transaction: Database, listingId: string): Promise<void> {
  return enqueueJob(transaction, listingReviewJob, { listingId });
}
