import type { Context } from '../../context';
import type { Feature } from '../../feature';
import { createSweepBlankDraftsHandler } from './drafts';
import { createReminderHandler } from './reminder-job';
import { createListingRoutes } from './routes';
import { createListingUserDataStep } from './user-data';

export function createListingsFeature(context: Context): Feature {
  return {
    routes: createListingRoutes(context),
    jobs: [createReminderHandler(context), createSweepBlankDraftsHandler(context)],
    userData: createListingUserDataStep(context),
  };
}
