import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { closeCodes } from '@quadlet/core/chat/frames';
import { notificationEndpoints } from '@quadlet/core/notifications/endpoints';
import { signUpAndVerify } from '@quadlet/dev/sign-up';
import { waitUntilBlockedOrSettled } from '@quadlet/dev/testing/concurrent-transaction';
import { createStudent, TEST_PASSWORD } from '@quadlet/dev/testing/fixtures/accounts';
import { createConversation, sendMessage } from '@quadlet/dev/testing/fixtures/chat';
import { connectChat } from '@quadlet/dev/testing/fixtures/chat-socket';
import type { ServerProcess } from '@quadlet/dev/testing/server-process';
import { sql } from 'kysely';
import waitFor from 'p-wait-for';
import { setUpDeployment } from './deployment';

const deployment = setUpDeployment();
const signUpBody = { email: 'ana@nyu.edu', password: TEST_PASSWORD, displayName: 'Ana' };

let node: ServerProcess;
beforeEach(async () => {
  node = await deployment.startNode();
});

const waitUntil = (condition: () => boolean | Promise<boolean>) =>
  waitFor(condition, { timeout: 45_000 });

async function getStatus(path: string, token = '') {
  const response = await fetch(node.url + path, { headers: { authorization: `Bearer ${token}` } });
  return response.status;
}

describe('a database outage', () => {
  it('answers an API call with 503', async () => {
    const { token } = await createStudent(deployment);

    deployment.proxies.database.startOutage();

    expect(await getStatus('/listings', token)).toBe(503);
  });

  it('fails readiness and not liveness', async () => {
    deployment.proxies.database.startOutage();

    expect([await getStatus('/ready'), await getStatus('/health')]).toEqual([503, 200]);
  });

  it('resumes requests and jobs afterwards, without a restart', async () => {
    deployment.proxies.database.startOutage();
    await waitUntil(async () => (await getStatus('/ready')) === 503);

    deployment.proxies.database.endOutage();

    const { profile } = await signUpAndVerify(node.url, deployment.inbox, signUpBody);
    expect(profile.emailVerified).toBe(true);
  });

  it('makes sockets reconnect after the LISTEN connection was lost', async () => {
    const chat = await connectChat(node, await createStudent(deployment));

    deployment.proxies.database.dropConnections();

    expect(await chat.closeCode).toBe(closeCodes.reconnectRequired);
  });
});

it('releases the locks of a node whose connection stalls during a transaction', async () => {
  const { seeker, conversationId } = await createConversation(deployment);
  const chat = await connectChat(node, seeker);
  const lockConversations = sql`select id from conversations for update`;
  // The node's transaction waits for this one, and so gets its lock once it can no longer commit.
  await deployment.db.transaction().execute(async (transaction) => {
    await lockConversations.execute(transaction);
    await waitUntilBlockedOrSettled(deployment.db, chat.sendMessage(conversationId, 'Hello'));
    deployment.proxies.database.stallConnections();
  });

  const { rows } = await lockConversations.execute(deployment.db);

  expect(rows).toEqual([{ id: conversationId }]);
});

it('accepts a sign-up during an SMTP outage and sends its mail afterwards', async () => {
  deployment.proxies.smtp.startOutage();
  await deployment.createClient().request(accountEndpoints.signUp, { body: signUpBody });
  await waitUntil(() => node.getOutput().includes('Job failed'));

  deployment.proxies.smtp.endOutage();

  await waitUntil(() => deployment.inbox.mails.length > 0);
  expect(deployment.inbox.mails).toMatchObject([{ to: signUpBody.email }]);
});

it('accepts a message during a push outage and sends its push afterwards', async () => {
  const { poster, seeker, conversationId } = await createConversation(deployment);
  await poster.api.request(notificationEndpoints.registerDeviceToken, {
    body: { token: 'poster-phone' },
  });
  deployment.proxies.fcm.startOutage();
  await sendMessage(node, seeker, conversationId, 'Is it free?');
  await waitUntil(() => node.getOutput().includes('Push failed temporarily'));

  deployment.proxies.fcm.endOutage();

  const { acceptedMessages } = deployment.fcm.state;
  await waitUntil(() => acceptedMessages.length > 0);
  expect(acceptedMessages).toMatchObject([{ token: 'poster-phone', data: { conversationId } }]);
});
