import type { Context } from '../../context';
import type { Feature } from '../../feature';
import { createJobHandler } from '../../jobs/job';
import { listingReviewJob } from './listing-review';
import { createSafetyRoutes } from './routes';

export function createSafetyFeature(context: Context): Feature {
  return {
    routes: createSafetyRoutes(context),
    // TODO: review the listing.
    jobs: [createJobHandler(listingReviewJob, () => Promise.resolve())],
  };
}
