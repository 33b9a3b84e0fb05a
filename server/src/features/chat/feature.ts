import type { Context } from '../../context';
import type { Feature } from '../../feature';

// TODO: implement the feature.
export function createChatFeature(context: Context): Feature {
  context.log.debug('No routes');
  return { routes: [] };
}
