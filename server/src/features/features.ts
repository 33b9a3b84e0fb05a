import type { Context } from '../context';
import type { Feature } from '../feature';
import { createAccountsFeature } from './accounts/feature';
import { createCampusesFeature } from './campuses/feature';
import { createChatFeature } from './chat/feature';
import { createListingsFeature } from './listings/feature';
import { createNotificationsFeature } from './notifications/feature';
import { createPhotosFeature } from './photos/feature';
import { createPlacesFeature } from './places/feature';
import { createRoommatesFeature } from './roommates/feature';
import { createSafetyFeature } from './safety/feature';
import { createSavedFeature } from './saved/feature';
import { createSearchFeature } from './search/feature';

export function createFeatures(context: Context): Feature[] {
  const features = [
    createCampusesFeature(context),
    createPlacesFeature(context),
    createListingsFeature(context),
    createPhotosFeature(context),
    createSearchFeature(context),
    createSavedFeature(context),
    createChatFeature(context),
    createNotificationsFeature(context),
    createSafetyFeature(context),
    createRoommatesFeature(context),
  ];
  const userDataSteps = features.flatMap((feature) => feature.userData ?? []);
  return [createAccountsFeature(context, userDataSteps), ...features];
}
