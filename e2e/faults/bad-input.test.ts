import { clientFrameSchema } from '@quadlet/core/chat/frames';
import { messageContentSchema } from '@quadlet/core/chat/message';
import type { Endpoint } from '@quadlet/core/contract/endpoint';
import { endpoints } from '@quadlet/core/endpoints';
import { createStudent, type TestStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { connectChat, openSocket } from '@quadlet/dev/testing/fixtures/chat-socket';
import {
  buildSampleRequests,
  createSampleResources,
  operationNames,
  type RawRequest,
  sendRawRequest,
} from '@quadlet/dev/testing/sample-requests';
import type { ServerProcess } from '@quadlet/dev/testing/server-process';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import { convertToUrlParameters, mutateInput } from './bad-input';
import { type Deployment, startDeployment } from './deployment';

const RUN_OPTIONS = { seed: 2027, numRuns: 150, endOnFailure: true };
const MAX_HEAP_MEGABYTES = 256;

let deployment: Deployment;
let node: ServerProcess;
beforeAll(async () => {
  deployment = await startDeployment();
  node = await deployment.startNode({
    LOG_LEVEL: 'error',
    NODE_OPTIONS: `--max-old-space-size=${MAX_HEAP_MEGABYTES}`,
  });
});
afterAll(() => deployment.stop());

const inputParts = operationNames.flatMap((name) => {
  const endpoint: Endpoint = endpoints[name];
  return (['params', 'query', 'body'] as const).flatMap((part) => {
    const schema = endpoint[part];
    return schema ? [{ name, endpoint, part, schema }] : [];
  });
});

it.each(inputParts)('$name answers generated $part with no 5xx', async (inputPart) => {
  const { name, endpoint, part, schema } = inputPart;
  const { poster, ids } = await createSampleResources(deployment);
  const { token } =
    endpoint.access === 'session'
      ? await createStudent(deployment, { stage: 'unverified' })
      : poster;
  const sample: RawRequest = buildSampleRequests(ids)[name];

  const property = fc.asyncProperty(mutateInput(schema, sample[part]), async (input) => {
    const request = {
      ...sample,
      token,
      [part]: part === 'body' ? input : convertToUrlParameters(input),
    };
    expect((await sendRawRequest(node.url, endpoint, request)).status).toBeLessThan(500);
  });
  await fc.assert(property, RUN_OPTIONS);
});

describe('the chat socket', () => {
  const textContent = { kind: 'text', text: 'Hi' } as const;
  let seeker: TestStudent;
  let conversationId: string;
  beforeEach(async () => {
    ({
      seeker,
      ids: { conversationId },
    } = await createSampleResources(deployment));
  });

  async function expectNoServerError(frame: unknown) {
    const chat = await connectChat(node, seeker);
    chat.socket.send(JSON.stringify(frame));
    // One conversation's replies come in order, so this settles last, or when the socket closes.
    await Promise.allSettled([chat.sendMessage(conversationId, textContent)]);
    await chat.close();
    const rejections = chat.frames.filter((reply) => reply.type === 'rejected');
    expect(rejections.filter(({ problem }) => problem.status >= 500)).toEqual([]);
  }

  const frameOptions = { ...RUN_OPTIONS, numRuns: 90 };

  it.each(clientFrameSchema.options.map((schema) => [schema.shape.type.value, schema] as const))(
    'answers generated %s frames with no 5xx',
    async (type, schema) => {
      const sample = { type, id: randomUUID(), conversationId, sequence: 1, content: textContent };
      await fc.assert(
        fc.asyncProperty(mutateInput(schema, sample), expectNoServerError),
        frameOptions,
      );
    },
  );

  const contentKinds = messageContentSchema.options
    .flatMap<z.ZodObject>((schema) => ('options' in schema ? schema.options : schema))
    .map((schema) => [schema.shape.kind.value, schema] as const);
  it.each(contentKinds)('answers generated %s content with no 5xx', async (kind, schema) => {
    const contents = mutateInput(schema, {
      ...textContent,
      kind,
      mode: 'video',
      viewingId: randomUUID(),
    });
    const frames = contents.map((content) => ({
      type: 'send',
      id: randomUUID(),
      conversationId,
      content,
    }));
    await fc.assert(fc.asyncProperty(frames, expectNoServerError), frameOptions);
  });

  it('closes on random bytes', async () => {
    const property = fc.asyncProperty(fc.uint8Array(), fc.boolean(), async (bytes, binary) => {
      const chat = await openSocket(node);
      chat.socket.send(bytes, { binary });
      expect([1007, 1008]).toContain(await chat.closeCode);
    });
    await fc.assert(property, frameOptions);
  });
});

it('is still running, and has logged no error', async () => {
  expect((await fetch(`${node.url}/ready`)).status).toBe(200);
  expect(node.getOutput()).toBe('');
});
