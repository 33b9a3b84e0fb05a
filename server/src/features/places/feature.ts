import type { Context } from '../../context';
import type { Feature } from '../../feature';
import { createPlaceRoutes } from './routes';

export function createPlacesFeature(context: Context): Feature {
  return { routes: createPlaceRoutes(context) };
}
