import type { Context } from '../../context';
import type { Feature } from '../../feature';
import { createRoommateRoutes } from './routes';
import { roommateUserData } from './user-data';

export function createRoommatesFeature(context: Context): Feature {
  return { routes: createRoommateRoutes(context), userData: roommateUserData };
}
