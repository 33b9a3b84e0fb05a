import type { Point } from '@quadlet/core/geo';
import { placeEndpoints } from '@quadlet/core/places/endpoints';
import type { Context } from '../../context';
import { prepareQuery } from '../../db/prepared-query';
import { createRoute, type Route } from '../../http/route';
import { geocodeText } from './geocoder/geocode';

/** Finds no row before the student has confirmed a campus. */
const findCampusPoint = prepareQuery<{ userId: string }, Point>((db, bind) =>
  db
    .selectFrom('users')
    .innerJoin('universities', 'universities.id', 'users.universityId')
    .select(['universities.lat', 'universities.lon'])
    .where('users.id', '=', bind('userId')),
);

export function createPlaceRoutes({ db }: Context): Route[] {
  return [
    createRoute(placeEndpoints.geocode, async ({ viewer, query }) => {
      const [campusPoint] = await findCampusPoint(db, viewer);
      return geocodeText(db, query.q, campusPoint);
    }),
  ];
}
