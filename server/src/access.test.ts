import { type ClientFrame, clientFrameSchema, closeCodes } from '@quadlet/core/chat/frames';
import { endpoints } from '@quadlet/core/endpoints';
import { createStudent, type TestStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { connectChat, openSocket } from '@quadlet/dev/testing/fixtures/chat-socket';
import {
  buildSampleRequests,
  createSampleResources,
  type OperationName,
  operationNames,
  type ResourceIds,
  sendRawRequest,
} from '@quadlet/dev/testing/sample-requests';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { randomUUID } from 'node:crypto';

// The exceptions are listed here, so that a new endpoint gets the strictest rule unless it is added.
const publicOperations: OperationName[] = ['signUp', 'signIn', 'requestResetCode', 'resetPassword'];
const unverifiedOperations: OperationName[] = [
  ...publicOperations,
  'resendVerificationMail',
  'correctEmail',
  'verifyEmail',
  'signOut',
  'getProfile',
];
const campuslessOperations: OperationName[] = [
  ...unverifiedOperations,
  'changePassword',
  'changeName',
  'createDataExportLink',
  'deleteAccount',
  'getCampusOptions',
  'confirmCampus',
  'createCampus',
  'geocode',
];
const nonOwnerOperations: OperationName[] = [
  'confirmCampus',
  'getListing',
  'addFavorite',
  'openConversation',
  'blockUser',
  'createReport',
  'getRoommateProfile',
];
/** These take an id that the client makes, so an unknown id succeeds. */
const creatingOperations: OperationName[] = ['createListing', 'createUploadUrl'];

const unknownId = randomUUID();
const unknownIds = {
  userId: unknownId,
  listingId: unknownId,
  conversationId: unknownId,
  savedSearchId: unknownId,
  universityId: unknownId,
};
const resourceOperations = operationNames.filter((name) =>
  JSON.stringify(buildSampleRequests(unknownIds)[name]).includes(unknownId),
);
const subtractNames = (names: OperationName[], excludedNames: OperationName[]) =>
  names.filter((name) => !excludedNames.includes(name));

const server = setUpTestServer();
let ids: ResourceIds;
let studentByRole: Record<string, TestStudent>;

beforeAll(async () => {
  const resources = await createSampleResources(server);
  const { campus } = resources.poster;
  ids = resources.ids;
  studentByRole = {
    unverified: await createStudent(server, { campus, stage: 'unverified' }),
    campusless: await createStudent(server, { campus, stage: 'verified' }),
    nonOwner: await createStudent(server, { campus }),
    otherCampus: await createStudent(server),
  };
});

function callOperation(name: OperationName, student?: TestStudent, resourceIds = ids) {
  const input = buildSampleRequests(resourceIds)[name];
  return sendRawRequest(server.url, endpoints[name], { ...input, token: student?.token });
}

function readResourceTables() {
  const tables = [
    'listings',
    'photos',
    'favorites',
    'saved_searches',
    'conversations',
    'conversation_members',
    'messages',
    'blocks',
    'reports',
  ] as const;
  return Promise.all(tables.map((table) => server.db.selectFrom(table).selectAll().execute()));
}

it('mounts exactly the endpoints of the contract', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();

  const mountedRoutes = Object.entries<object>(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(
      (method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
    ),
  );
  const declaredRoutes = Object.values(endpoints).map(({ method, path }) => `${method} ${path}`);
  expect(mountedRoutes.sort()).toEqual([...declaredRoutes, 'GET /health', 'GET /ready'].sort());
});

it.each(subtractNames(operationNames, publicOperations))(
  '%s refuses a request with no token',
  async (name) => {
    expect(await callOperation(name)).toMatchObject({ status: 401 });
  },
);

it.each(subtractNames(operationNames, unverifiedOperations))(
  '%s refuses an unverified student',
  async (name) => {
    expect(await callOperation(name, studentByRole.unverified)).toEqual({
      status: 403,
      text: expect.stringContaining('email_unverified'),
    });
  },
);

it.each(subtractNames(operationNames, campuslessOperations))(
  '%s refuses a student with no campus',
  async (name) => {
    expect(await callOperation(name, studentByRole.campusless)).toEqual({
      status: 403,
      text: expect.stringContaining('campus_unconfirmed'),
    });
  },
);

describe.each([
  ['otherCampus', resourceOperations],
  ['nonOwner', subtractNames(resourceOperations, nonOwnerOperations)],
])('for the role %s', (role, operations) => {
  it.each(subtractNames(operations, creatingOperations))(
    '%s answers as it does for an unknown id',
    async (name) => {
      const expected = await callOperation(name, studentByRole[role], unknownIds);

      expect(await callOperation(name, studentByRole[role])).toEqual(expected);
      expect(expected.status).not.toBe(400);
    },
  );

  it.each(creatingOperations)('%s answers 404', async (name) => {
    expect(await callOperation(name, studentByRole[role])).toMatchObject({ status: 404 });
  });

  it.each(operations)('%s changes no row', async (name) => {
    const expected = await readResourceTables();

    await callOperation(name, studentByRole[role]);

    expect(await readResourceTables()).toEqual(expected);
  });
});

describe('socket frames', () => {
  const frameTypes = clientFrameSchema.options
    .map(({ shape }) => shape.type.value)
    .filter((type) => type !== 'authenticate');
  type FrameType = (typeof frameTypes)[number];
  const buildFrameByType: Record<FrameType, (conversationId: string) => ClientFrame> = {
    send: (conversationId) => ({
      type: 'send',
      id: unknownId,
      conversationId,
      content: { kind: 'text', text: 'Hi' },
    }),
    read: (conversationId) => ({ type: 'read', conversationId, sequence: 1 }),
    ping: () => ({ type: 'ping' }),
  };

  /** One conversation's writes are processed in order, so a later one's reply marks the end. */
  async function getReplies(student: TestStudent, frame: ClientFrame) {
    const chat = await connectChat(server, student);
    const conversationId = 'conversationId' in frame ? frame.conversationId : unknownId;
    chat.sendFrame(frame);
    await expect(chat.sendMessage(conversationId, 'End')).rejects.toMatchObject({
      problem: { status: 404 },
    });
    await chat.close();
    return chat.frames.slice(0, -1);
  }

  it.each(frameTypes)('%s closes a socket that has not authenticated', async (type) => {
    const chat = await openSocket(server);

    chat.sendFrame(buildFrameByType[type](ids.conversationId));

    expect(await chat.closeCode).toBe(closeCodes.protocolViolation);
  });

  it.each(['unverified', 'campusless'])('authenticate refuses the role %s', async (role) => {
    const chat = await openSocket(server);

    chat.sendFrame({ type: 'authenticate', token: studentByRole[role].token });

    expect(await chat.closeCode).toBe(closeCodes.forbidden);
  });

  describe.each(['otherCampus', 'nonOwner'])('for the role %s', (role) => {
    it.each(frameTypes)('%s answers as it does for an unknown id', async (type) => {
      const expected = await getReplies(studentByRole[role], buildFrameByType[type](unknownId));

      expect(
        await getReplies(studentByRole[role], buildFrameByType[type](ids.conversationId)),
      ).toEqual(expected);
    });

    it.each(frameTypes)('%s changes no row', async (type) => {
      const expected = await readResourceTables();

      await getReplies(studentByRole[role], buildFrameByType[type](ids.conversationId));

      expect(await readResourceTables()).toEqual(expected);
    });
  });
});
