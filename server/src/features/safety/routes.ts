import { ProblemError } from '@quadlet/core/contract/errors';
import { safetyEndpoints } from '@quadlet/core/safety/endpoints';
import { safetyErrors } from '@quadlet/core/safety/errors';
import type { Context } from '../../context';
import { createRoute, type Route } from '../../http/route';
import { deleteBlock, insertBlock, listBlockedUsers } from './blocks';
import { requireCampusMember } from './campus-member';

export function createSafetyRoutes({ db, clock }: Context): Route[] {
  return [
    createRoute(safetyEndpoints.listBlockedUsers, async ({ viewer }) => ({
      items: await listBlockedUsers(db, viewer.userId),
    })),

    createRoute(safetyEndpoints.blockUser, async ({ viewer, params }) => {
      await requireCampusMember(db, viewer, params.id);
      if (params.id === viewer.userId) throw new ProblemError(safetyErrors.ownTarget);
      const block = { blockerId: viewer.userId, blockedId: params.id };
      await db.transaction().execute((transaction) => insertBlock(transaction, block, clock.now()));
    }),

    createRoute(safetyEndpoints.unblockUser, ({ viewer, params }) =>
      deleteBlock(db, { blockerId: viewer.userId, blockedId: params.id }),
    ),
  ];
}
