import { createApiClient, type ApiClient } from '@quadlet/app/client/api-client';
import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { campusEndpoints } from '@quadlet/core/campuses/endpoints';
import { roommateEndpoints } from '@quadlet/core/roommates/endpoints';
import { sql } from 'kysely';
import waitFor from 'p-wait-for';
import type { LocalServer } from '../local-server';
import type { Mailbox } from '../mailbox/mailbox';
import { signUpAndVerify } from '../sign-up';
import { DEMO_DOMAIN, DEMO_PASSWORD } from './accounts';
import { demoStudents, type DemoStudent } from './students';

const TIMEOUT_MS = 30_000;

export type GetSession = (username: string) => { token: string; api: ApiClient };

/** A verification mail left queued by an interrupted run could be mistaken for a new one. */
async function waitForQueuedJobs({ db }: LocalServer): Promise<void> {
  const processStart = new Date(performance.timeOrigin);
  // A job that a killed process still locks will not run soon.
  const runnableJobs = sql`select from graphile_worker.jobs
    where run_at <= now() and coalesce(locked_at, now()) >= ${processStart}`;
  await waitFor(async () => (await runnableJobs.execute(db)).rows.length === 0, {
    timeout: TIMEOUT_MS,
  });
}

async function signInOrSignUp(server: LocalServer, mailbox: Mailbox, student: DemoStudent) {
  const body = { email: `${student.username}@${DEMO_DOMAIN}`, password: DEMO_PASSWORD };
  const verifiedUser = await server.db
    .selectFrom('users')
    .select('id')
    .where('emailKey', '=', body.email)
    .where('emailVerified', '=', true)
    .executeTakeFirst();
  const clientOptions = { serverUrl: server.url, timeoutMs: TIMEOUT_MS };
  const { token } = verifiedUser
    ? await createApiClient(clientOptions).request(accountEndpoints.signIn, { body })
    : await signUpAndVerify(server.url, mailbox, { ...body, displayName: student.displayName });
  return { token, api: createApiClient({ ...clientOptions, token }) };
}

export async function seedStudents(
  server: LocalServer,
  mailbox: Mailbox,
  universityId: string,
): Promise<GetSession> {
  async function seedStudent(student: DemoStudent) {
    const session = await signInOrSignUp(server, mailbox, student);
    await session.api.request(campusEndpoints.confirmCampus, { body: { universityId } });
    if (student.roommateProfile) {
      await session.api.request(roommateEndpoints.saveRoommateProfile, {
        body: student.roommateProfile,
      });
    }
    return [student.username, session] as const;
  }

  await waitForQueuedJobs(server);
  const sessionByUsername = new Map(await Promise.all(demoStudents.map(seedStudent)));
  return function getSession(username) {
    const session = sessionByUsername.get(username);
    if (!session) throw new Error(`No demo student has the username "${username}"`);
    return session;
  };
}
