import type { Context } from '../../context';
import type { Feature } from '../../feature';
import { createSweepBlankDraftsHandler } from './drafts';
import { createListingRoutes } from './routes';
import { createListingUserDataStep } from './user-data';

export function createListingsFeature(context: Context): Feature {
  return {
    routes: createListingRoutes(context),
    jobs: [createSweepBlankDraftsHandler(context)],
    userData: createListingUserDataStep(context),
  };
}
