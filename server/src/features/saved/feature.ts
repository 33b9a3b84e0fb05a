import type { Context } from '../../context';
import type { Feature } from '../../feature';
import { createPriceDropHandler } from './price-drop-job';
import { createSavedRoutes } from './routes';
import { savedUserData } from './user-data';

export function createSavedFeature(context: Context): Feature {
  return {
    routes: createSavedRoutes(context),
    jobs: [createPriceDropHandler(context)],
    userData: savedUserData,
  };
}
