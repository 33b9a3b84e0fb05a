import type { Context } from '../../context';
import type { Feature } from '../../feature';

// TODO: implement the feature.
export function createPlacesFeature(context: Context): Feature {
  context.log.debug('No routes');
  return { routes: [] };
}
