import { ProblemError } from '@quadlet/core/contract/errors';
import { DAY_MS } from '@quadlet/core/dates';
import { safetyEndpoints } from '@quadlet/core/safety/endpoints';
import { safetyErrors } from '@quadlet/core/safety/errors';
import type { Context } from '../../context';
import { createRoute, type Route } from '../../http/route';
import { consumeThrottle, type Throttle } from '../../throttle';
import { withStudentLock } from '../accounts/student-lock';
import { deleteBlock, findBlockableUser, insertBlock, listBlockedUsers } from './blocks';
import { requireCampusMember } from './campus-member';
import { collectEvidence } from './evidence';
import { requireReportableContent } from './reportable-content';
import { fileReport } from './reports';

const reportThrottle: Throttle = {
  name: 'reports',
  limit: 30,
  windowMs: DAY_MS,
  message: "You've sent a lot of reports today. Try again tomorrow",
};

export function createSafetyRoutes(context: Context): Route[] {
  const { db, files, clock } = context;
  return [
    createRoute(safetyEndpoints.listBlockedUsers, async ({ viewer }) => ({
      items: await listBlockedUsers(db, viewer.userId),
    })),

    createRoute(safetyEndpoints.blockUser, async ({ viewer, params }) => {
      await requireCampusMember(db, viewer, params.id);
      if (params.id === viewer.userId) throw new ProblemError(safetyErrors.ownTarget);
      const block = { blockerId: viewer.userId, blockedId: params.id };
      await withStudentLock(context, viewer, (transaction) =>
        insertBlock(transaction, block, clock.now()),
      );
    }),

    createRoute(safetyEndpoints.unblockUser, ({ viewer, params }) =>
      deleteBlock(db, { blockerId: viewer.userId, blockedId: params.id }),
    ),

    createRoute(safetyEndpoints.createReport, async ({ viewer, body }) => {
      const content = await requireReportableContent(db, viewer, body);
      if (content.authorId === viewer.userId) throw new ProblemError(safetyErrors.ownTarget);
      await consumeThrottle(db, reportThrottle, viewer.userId, clock.now());
      const collected = await collectEvidence(files, content);
      const report = { ...body, reporterId: viewer.userId };
      await db
        .transaction()
        .execute((transaction) => fileReport(transaction, context, report, collected));
      const block = { blockerId: viewer.userId, blockedId: content.authorId };
      return { blockableUser: (await findBlockableUser(db, block)) ?? null };
    }),
  ];
}
