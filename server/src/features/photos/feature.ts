import type { Context } from '../../context';
import type { Feature } from '../../feature';
import { createPhotoCleanupHandler } from './cleanup-job';
import { registerMediaRoutes } from './media-routes';
import { createPhotoRoutes } from './routes';

export function createPhotosFeature(context: Context): Feature {
  return {
    routes: createPhotoRoutes(context),
    registerPlugin: (scope) => registerMediaRoutes(scope, context),
    jobs: [createPhotoCleanupHandler(context)],
  };
}
