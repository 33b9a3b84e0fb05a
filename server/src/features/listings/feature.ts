import type { Context } from '../../context';
import type { Feature } from '../../feature';
import { createListingReminderHandler } from './reminder-job';
import { createListingRoutes } from './routes';
import { createSweepBlankDraftsHandler } from './sweep-job';
import { createListingUserData } from './user-data';

export function createListingsFeature(context: Context): Feature {
  return {
    routes: createListingRoutes(context),
    jobs: [createListingReminderHandler(context), createSweepBlankDraftsHandler(context)],
    userData: createListingUserData(context),
  };
}
