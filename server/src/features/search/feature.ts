import type { Context } from '../../context';
import type { Feature } from '../../feature';
import { createMatchListingHandler } from './match-listing-job';
import { createPushAlertsHandler } from './push-alerts-job';
import { createSearchRoutes } from './routes';
import { searchUserData } from './user-data';

export function createSearchFeature(context: Context): Feature {
  return {
    routes: createSearchRoutes(context),
    jobs: [createMatchListingHandler(context), createPushAlertsHandler(context)],
    userData: searchUserData,
  };
}
