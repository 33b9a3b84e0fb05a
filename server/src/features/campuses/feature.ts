import type { Context } from '../../context';
import type { Feature } from '../../feature';
import { createCampusRoutes } from './routes';
import { campusUserData } from './user-data';

export function createCampusesFeature(context: Context): Feature {
  return { routes: createCampusRoutes(context), userData: campusUserData };
}
