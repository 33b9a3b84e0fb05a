import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { closeCodes } from '@quadlet/core/chat/frames';
import { createStudent, TEST_PASSWORD } from '@quadlet/dev/testing/fixtures/accounts';
import { createConversation } from '@quadlet/dev/testing/fixtures/chat';
import { connectChat } from '@quadlet/dev/testing/fixtures/chat-socket';
import type { ServerProcess } from '@quadlet/dev/testing/server-process';
import { sql } from 'kysely';
import waitFor from 'p-wait-for';
import { setUpDeployment } from './deployment';

const deployment = setUpDeployment();

let node: ServerProcess;
beforeEach(async () => {
  node = await deployment.startNode();
});

async function isWaitingForLock(table: string) {
  const { rows } =
    await sql`select from pg_locks where not granted and relation = ${table}::regclass`.execute(
      deployment.db,
    );
  return rows.length > 0;
}

/** Holds `startOperation` on a table lock, sends SIGTERM, and releases it once the node is stopping. */
async function stopDuringOperation(table: string, startOperation: () => Promise<unknown>) {
  const transaction = await deployment.db.startTransaction().execute();
  await sql`lock table ${sql.id(table)}`.execute(transaction);
  const operation = startOperation();
  await waitFor(() => isWaitingForLock(table));

  const exit = node.stop('SIGTERM');
  await waitFor(() => node.getOutput().includes('Stopping'));
  await transaction.commit().execute();
  return { result: await operation, exitCode: await exit };
}

it('answers a request that is in flight before exiting', async () => {
  const student = await createStudent(deployment);

  const outcome = await stopDuringOperation('sessions', () =>
    student.api.request(accountEndpoints.getProfile),
  );

  expect(outcome).toMatchObject({ result: { uid: student.id }, exitCode: 0 });
});

it('acknowledges a message that is in flight before closing its socket', async () => {
  const { seeker, conversationId } = await createConversation(deployment);
  const chat = await connectChat(node, seeker);

  const outcome = await stopDuringOperation('messages', () =>
    chat.sendMessage(conversationId, 'Is it free?'),
  );

  expect(outcome).toMatchObject({ result: { sequence: 1 }, exitCode: 0 });
  expect(await chat.closeCode).toBe(closeCodes.serverStopping);
});

it('finishes a job that is running before exiting', async () => {
  const body = { email: 'ana@nyu.edu', password: TEST_PASSWORD, displayName: 'Ana' };

  await stopDuringOperation('account_tokens', () =>
    deployment.createClient().request(accountEndpoints.signUp, { body }),
  );

  const lockedJobs =
    await sql`select from graphile_worker.jobs where locked_at is not null`.execute(deployment.db);
  expect(deployment.inbox.mails).toMatchObject([{ to: body.email }]);
  expect(lockedJobs.rows).toEqual([]);
});
