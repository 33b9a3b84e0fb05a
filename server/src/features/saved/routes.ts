import { savedEndpoints } from '@quadlet/core/saved/endpoints';
import type { Context } from '../../context';
import { createRoute, type Route } from '../../http/route';
import { withStudentLock } from '../accounts/student-lock';
import { addFavorite, listFavorites, removeFavorite } from './favorites';

export function createSavedRoutes(context: Context): Route[] {
  const { db, clock } = context;
  return [
    createRoute(savedEndpoints.listFavorites, ({ viewer, query }) =>
      listFavorites(context, viewer, query.cursor),
    ),

    createRoute(savedEndpoints.addFavorite, ({ viewer, body }) =>
      withStudentLock(context, viewer, (transaction, student) =>
        addFavorite(transaction, student, body.listingId, clock.now()),
      ),
    ),

    createRoute(savedEndpoints.removeFavorite, ({ viewer, params }) =>
      removeFavorite(db, viewer.userId, params.listingId),
    ),
  ];
}
