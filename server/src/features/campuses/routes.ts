import { campusEndpoints } from '@quadlet/core/campuses/endpoints';
import { createNotFoundError } from '@quadlet/core/contract/errors';
import type { Context } from '../../context';
import { createRoute, type Route } from '../../http/route';
import { getProfile } from '../accounts/profile';
import { withStudentLock } from '../accounts/student-lock';
import { saveCampusReport } from './campus-reports';
import { withCatalogLock } from './catalog-lock';
import { getRegisteredDomain } from './domains';
import { findCampusesByDomain } from './find-campuses';
import { getUserDomain, hasListingsOrChats, joinCampus, leaveCampus } from './membership';
import { deleteUnusedProvisionalCampus, findOrCreateProvisionalCampus } from './provisional-campus';
import { suggestCampusName } from './suggested-name';

export function createCampusRoutes(context: Context): Route[] {
  const { db, clock } = context;
  return [
    createRoute(campusEndpoints.getCampusOptions, async ({ viewer }) => {
      const domain = await getUserDomain(db, viewer.userId);
      const campuses = await findCampusesByDomain(db, domain);
      return {
        domain: getRegisteredDomain(domain),
        campuses,
        suggestedName: campuses.length === 0 ? await suggestCampusName(domain) : null,
        hasListingsOrChats: await hasListingsOrChats(db, viewer.userId),
      };
    }),

    createRoute(campusEndpoints.confirmCampus, ({ viewer, body }) =>
      withCatalogLock(db, async (transaction) => {
        const domain = await getUserDomain(transaction, viewer.userId);
        const campuses = await findCampusesByDomain(transaction, domain);
        if (!campuses.some(({ id }) => id === body.universityId)) throw createNotFoundError();
        await joinCampus(transaction, viewer.userId, body.universityId);
        return getProfile(transaction, viewer.userId);
      }),
    ),

    createRoute(campusEndpoints.createCampus, ({ viewer, body }) =>
      withCatalogLock(db, async (transaction) => {
        const domain = await getUserDomain(transaction, viewer.userId);
        const universityId = await findOrCreateProvisionalCampus(transaction, domain, body);
        await joinCampus(transaction, viewer.userId, universityId);
        return getProfile(transaction, viewer.userId);
      }),
    ),

    createRoute(campusEndpoints.leaveCampus, ({ viewer }) =>
      withCatalogLock(db, async (transaction) => {
        await leaveCampus(transaction, viewer.userId);
        await deleteUnusedProvisionalCampus(transaction, viewer.universityId);
        return getProfile(transaction, viewer.userId);
      }),
    ),

    createRoute(campusEndpoints.reportCampus, ({ viewer, body }) =>
      withStudentLock(context, viewer, (transaction, student) =>
        saveCampusReport(transaction, student, body, clock.now()),
      ),
    ),
  ];
}
