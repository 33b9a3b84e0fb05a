import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { closeCodes } from '@quadlet/core/chat/frames';
import {
  createSession,
  createStudent,
  deleteAccount,
} from '@quadlet/dev/testing/fixtures/accounts';
import { createConversation } from '@quadlet/dev/testing/fixtures/chat';
import { connectChat, openSocket } from '@quadlet/dev/testing/fixtures/chat-socket';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { startTestServer } from '@quadlet/dev/testing/test-server';
import { sql } from 'kysely';
import { SESSION_LIFETIME_MS } from '../../accounts/sessions';
import { MAX_SOCKETS_PER_STUDENT } from './connection-registry';
import { MAX_FRAMES_PER_WINDOW } from './frame-rate-limit';
import { MAX_FRAME_BYTES } from './socket-plugin';

const server = setUpTestServer();

async function getCloseCode(token: string): Promise<number> {
  const chat = await openSocket(server);
  chat.sendFrame({ type: 'authenticate', token });
  return chat.closeCode;
}

describe('authentication', () => {
  it('refuses an invalid token', async () => {
    expect(await getCloseCode('invalid')).toBe(closeCodes.unauthenticated);
  });

  it.each(['unverified', 'verified'] as const)(
    'refuses a student who is only %s',
    async (stage) => {
      const { token } = await createStudent(server, { stage });

      expect(await getCloseCode(token)).toBe(closeCodes.forbidden);
    },
  );

  it('must come first', async () => {
    const chat = await openSocket(server);

    chat.sendFrame({ type: 'ping' });

    expect(await chat.closeCode).toBe(closeCodes.protocolViolation);
  });
});

describe('closing', () => {
  it('closes only the socket of the session that signed out', async () => {
    const { seeker, conversationId } = await createConversation(server);
    const phone = await connectChat(server, seeker);
    const tablet = await connectChat(server, await createSession(server, seeker.id));

    await seeker.api.request(accountEndpoints.signOut);

    expect(await phone.closeCode).toBe(closeCodes.unauthenticated);
    expect(await tablet.sendMessage(conversationId, 'Hello')).toMatchObject({ sequence: 1 });
  });

  it("closes a second device's socket when the account is deleted", async () => {
    const student = await createStudent(server);
    const tablet = await connectChat(server, await createSession(server, student.id));

    await deleteAccount(student);

    expect(await tablet.closeCode).toBe(closeCodes.unauthenticated);
  });

  it('takes no message once the session has expired', async () => {
    const { seeker, conversationId } = await createConversation(server);
    const chat = await connectChat(server, seeker);

    await server.advanceTime(SESSION_LIFETIME_MS);

    await expect(chat.sendMessage(conversationId, 'Hello')).rejects.toThrow('Socket closed');
  });

  it('makes clients reconnect after the LISTEN connection was lost', async () => {
    const chat = await connectChat(server, await createStudent(server));

    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'listen %'`.execute(server.db);

    expect(await chat.closeCode).toBe(closeCodes.reconnectRequired);
  });

  it('acknowledges a message in progress before it stops', async () => {
    const stoppingServer = await startTestServer();
    const { seeker, conversationId } = await createConversation(stoppingServer);
    const chat = await connectChat(stoppingServer, seeker);
    const lock = await stoppingServer.db.startTransaction().execute();
    await lock.selectFrom('conversations').forUpdate().execute();
    const acknowledgement = chat.sendMessage(conversationId, 'Hello');
    chat.sendFrame({ type: 'ping' });
    await chat.waitForFrame(({ type }) => type === 'pong');

    await Promise.all([stoppingServer.stop(), lock.commit().execute()]);

    expect(await acknowledgement).toMatchObject({ text: 'Hello' });
    expect(await chat.closeCode).toBe(closeCodes.serverStopping);
  });
});

describe('limits', () => {
  it.each([
    '{',
    'null',
    '{"type":"unknown"}',
    '{"type":"read","conversationId":"1","sequence":1e99}',
  ])('rejects the frame %s', async (data) => {
    const chat = await connectChat(server, await createStudent(server));

    chat.socket.send(data);

    expect(await chat.waitForFrame(({ type }) => type === 'rejected')).toMatchObject({
      problem: { code: 'invalid_input' },
    });
  });

  it('closes a socket that sends an oversized frame', async () => {
    const chat = await connectChat(server, await createStudent(server));

    chat.socket.send('a'.repeat(MAX_FRAME_BYTES + 1));

    expect(await chat.closeCode).toBe(closeCodes.frameTooLarge);
  });

  it('refuses one socket more than the limit', async () => {
    const student = await createStudent(server);
    await Promise.all(
      Array.from({ length: MAX_SOCKETS_PER_STUDENT }, () => connectChat(server, student)),
    );

    expect(await getCloseCode(student.token)).toBe(closeCodes.tooManySockets);
  });

  it('refuses one message more than the rate limit', async () => {
    const { seeker, conversationId } = await createConversation(server);
    const chat = await connectChat(server, seeker);

    const results = await Promise.allSettled(
      Array.from({ length: MAX_FRAMES_PER_WINDOW + 1 }, () =>
        chat.sendMessage(conversationId, 'Hi'),
      ),
    );

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { problem: { code: 'rate_limited' } } },
    ]);
  });
});
