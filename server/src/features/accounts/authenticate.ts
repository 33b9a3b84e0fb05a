import { commonErrors, ProblemError } from '@quadlet/core/contract/errors';
import { DAY_MS, getDateInTimeZone } from '@quadlet/core/dates';
import DataLoader from 'dataloader';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { isIdInList, prepareQuery, type BindParameter } from '../../db/prepared-query';
import type { Authenticator } from '../../http/viewer';
import { createCachedTokenReader } from './session-token';
import { renewSession, SESSION_LIFETIME_MS } from './sessions';

/** Renewing at most once a day keeps a write off nearly every request. */
const RENEWAL_THRESHOLD_MS = SESSION_LIFETIME_MS - DAY_MS;

const selectSessions = prepareQuery((db, bind: BindParameter<{ sessionIds: readonly string[] }>) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('universities', 'universities.id', 'users.universityId')
    .select(['sessions.id as sessionId', 'sessions.userId', 'sessions.expiresAt'])
    .select(['users.emailVerified', 'users.universityId'])
    .select(['universities.lat', 'universities.lon', 'universities.timeZone'])
    .where(isIdInList('sessions.id', bind('sessionIds')))
    .where('users.bannedAt', 'is', null)
    .where('users.deletedAt', 'is', null),
);

/** Requests that arrive in one turn of the event loop share a query, which starts after them all. */
function createSessionLoader(db: Database) {
  async function loadSessions(sessionIds: readonly string[]) {
    const sessions = await selectSessions(db, { sessionIds });
    const sessionById = new Map(sessions.map((session) => [session.sessionId, session]));
    return sessionIds.map((sessionId) => sessionById.get(sessionId));
  }
  return new DataLoader(loadSessions, { cache: false, batchScheduleFn: setImmediate });
}

export function createAuthenticator({ config, db, clock }: Context): Authenticator {
  const readSessionId = createCachedTokenReader(config.SESSION_SECRET);
  const sessionLoader = createSessionLoader(db);

  async function requireSession(token: string | undefined) {
    const sessionId = token && (await readSessionId(token));
    const session = sessionId ? await sessionLoader.load(sessionId) : undefined;
    const now = clock.now();
    const remainingMs = session ? Date.parse(session.expiresAt) - now.getTime() : 0;
    if (!session || remainingMs <= 0) throw new ProblemError(commonErrors.unauthenticated);
    if (remainingMs < RENEWAL_THRESHOLD_MS) await renewSession(db, session.sessionId, now);
    return session;
  }

  async function requireVerifiedEmail(token: string | undefined) {
    const session = await requireSession(token);
    if (!session.emailVerified) throw new ProblemError(commonErrors.emailUnverified);
    return session;
  }

  async function requireStudent(token: string | undefined) {
    const { sessionId, userId, universityId, lat, lon, timeZone } =
      await requireVerifiedEmail(token);
    if (universityId === null || lat === null || lon === null || timeZone === null) {
      throw new ProblemError(commonErrors.campusUnconfirmed);
    }
    const today = getDateInTimeZone(clock.now(), timeZone);
    return { sessionId, userId, universityId, campus: { lat, lon, timeZone }, today };
  }

  return {
    public: () => Promise.resolve(undefined),
    session: requireSession,
    verifiedEmail: requireVerifiedEmail,
    student: requireStudent,
  };
}
