import { createConversation } from '@quadlet/dev/testing/fixtures/chat';
import { connectChat } from '@quadlet/dev/testing/fixtures/chat-socket';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import type { MessageWrite } from './chat-write';
import { createChatWriter } from './chat-writer';

const server = setUpTestServer();

/** Each writer acts as one more node on the server's database. */
function createWriter() {
  const writer = createChatWriter({ ...server, log: pino({ level: 'silent' }) });
  return {
    async storeMessage(write: MessageWrite) {
      const frameJson = await writer.enqueueWrite(write);
      return JSON.parse(frameJson ?? '').message;
    },
  };
}

function buildWrite(
  { seeker, conversationId }: Awaited<ReturnType<typeof createConversation>>,
  text = 'Hello',
): MessageWrite {
  const author = { userId: seeker.id, timeZone: seeker.campus.timeZone };
  return {
    type: 'send',
    id: randomUUID(),
    conversationId,
    author,
    content: { kind: 'text', text },
  };
}

it('commits what arrived during one commit as one batch', async () => {
  const conversation = await createConversation(server);
  const writer = createWriter();

  await Promise.all(
    Array.from({ length: 100 }, () => writer.storeMessage(buildWrite(conversation))),
  );

  const { rows: transactionIds } = await sql`
    select distinct xmin::text from messages where "conversationId" = ${conversation.conversationId}`.execute(
    server.db,
  );
  expect(transactionIds).toHaveLength(2);
});

it('fails only the message that PostgreSQL refuses, and leaves no gap', async () => {
  const conversation = await createConversation(server);
  const writer = createWriter();

  const results = await Promise.allSettled(
    ['One', 'Two', '\0', 'Three'].map((text) =>
      writer.storeMessage(buildWrite(conversation, text)),
    ),
  );

  expect(results).toMatchObject([
    { value: { sequence: 1 } },
    { value: { sequence: 2 } },
    { status: 'rejected' },
    { value: { sequence: 3 } },
  ]);
});

it('stores a message once when two nodes get it at once', async () => {
  const write = buildWrite(await createConversation(server));

  const [first, second] = await Promise.all([
    createWriter().storeMessage(write),
    createWriter().storeMessage(write),
  ]);

  expect(second).toEqual(first);
});

it('gives out each sequence once across nodes', async () => {
  const conversation = await createConversation(server);

  const messages = await Promise.all(
    [createWriter(), createWriter(), createWriter()].flatMap((writer) =>
      Array.from({ length: 20 }, () => writer.storeMessage(buildWrite(conversation))),
    ),
  );

  expect(new Set(messages.map((message) => message.sequence))).toEqual(
    new Set(Array.from({ length: 60 }, (_, index) => index + 1)),
  );
});

it('delivers a large batch, in order, to a socket on another node', async () => {
  const conversation = await createConversation(server);
  const chat = await connectChat(server, conversation.poster);
  const writer = createWriter();

  const messages = await Promise.all(
    Array.from({ length: 20 }, () =>
      writer.storeMessage(buildWrite(conversation, '房'.repeat(2000))),
    ),
  );
  await chat.waitForFrame((frame) => frame.type === 'message' && frame.message.sequence === 20);

  expect(chat.frames.flatMap((frame) => (frame.type === 'message' ? frame.message : []))).toEqual(
    messages,
  );
});

it('delivers a text with tabs and line breaks unchanged', async () => {
  const conversation = await createConversation(server);
  const chat = await connectChat(server, conversation.poster);
  const text = 'Rent\t900\r\nDeposit\t450 🏠';

  await createWriter().storeMessage(buildWrite(conversation, text));

  expect(await chat.waitForFrame((frame) => frame.type === 'message')).toMatchObject({
    message: { text },
  });
});

it.each(['', 'a'])(
  'delivers emoji across chunks unchanged, after the prefix "%s"',
  async (prefix) => {
    const conversation = await createConversation(server);
    const chat = await connectChat(server, conversation.poster);
    const text = prefix + '🏠'.repeat(1999);

    await createWriter().storeMessage(buildWrite(conversation, text));

    expect(await chat.waitForFrame((frame) => frame.type === 'message')).toMatchObject({
      message: { text },
    });
  },
);
