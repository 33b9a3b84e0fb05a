import type { Context } from '../../context';
import type { UserDataStep } from '../../feature';
import { listBlockedUsers } from './blocks';
import { recordCarriedSanctions } from './carried-sanctions';

export function createSafetyUserData(context: Context): UserDataStep {
  return {
    // Reports about the student, and their dismissals, are omitted: they could identify a reporter.
    exportUserData: async (db, userId) => ({
      blockedUsers: await listBlockedUsers(db, userId),
      reports: await db
        .selectFrom('reports')
        .innerJoin('moderation_cases', 'moderation_cases.id', 'reports.caseId')
        .select(['targetKind', 'targetId', 'reason', 'note', 'createdAt'])
        .where('reporterId', '=', userId)
        .orderBy('createdAt')
        .execute(),
      moderationDecisions: await db
        .selectFrom('audit_log')
        .select(['action', 'detail as reason', 'createdAt'])
        .where('subjectId', '=', userId)
        .where('action', '<>', 'dismiss_case')
        .orderBy('id')
        .execute(),
    }),

    async eraseUserData(transaction, userId) {
      await recordCarriedSanctions(transaction, context, userId);
      await transaction
        .deleteFrom('blocks')
        .where((eb) => eb('blockerId', '=', userId).or('blockedId', '=', userId))
        .execute();
    },
  };
}
