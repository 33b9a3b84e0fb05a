import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { placeEndpoints } from '@quadlet/core/places/endpoints';
import { TEST_PASSWORD } from '@quadlet/dev/testing/fixtures/accounts';
import { createConversation, sendMessage } from '@quadlet/dev/testing/fixtures/chat';
import getPort from 'get-port';
import { setUpDeployment } from './deployment';

const deployment = setUpDeployment();

it('logs a request as JSON with the id that its response carries', async () => {
  const node = await deployment.startNode();

  const response = await fetch(`${node.url}/me`);
  await node.stop();

  const entries = node
    .getOutput()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(entries).toContainEqual(
    expect.objectContaining({
      reqId: response.headers.get('x-request-id'),
      route: '/me',
      status: 401,
    }),
  );
});

it('logs no token, password, address or message text', async () => {
  const node = await deployment.startNode({ LOG_LEVEL: 'debug' });
  const { seeker, conversationId } = await createConversation(deployment);

  await seeker.api.request(accountEndpoints.signIn, {
    body: { email: seeker.email, password: TEST_PASSWORD },
  });
  await seeker.api.request(placeEndpoints.geocode, { query: { q: '12 Gorham Street' } });
  await fetch(`${node.url}/open/verify/mailed-token`);
  await sendMessage(node, seeker, conversationId, 'Is it free?');
  await node.stop();

  const secrets = [
    seeker.token,
    seeker.email,
    TEST_PASSWORD,
    'Gorham',
    'mailed-token',
    'Is it free?',
  ];
  expect(secrets.filter((secret) => node.getOutput().includes(secret))).toEqual([]);
});

describe('metrics', () => {
  let metricsUrl: string;
  beforeEach(async () => {
    const metricsPort = await getPort({ host: '127.0.0.1' });
    metricsUrl = `http://127.0.0.1:${metricsPort}/metrics`;
    await deployment.startNode({ METRICS_PORT: String(metricsPort) });
  });

  it('count requests by route and status', async () => {
    await fetch(`${deployment.url}/me`);

    expect(await (await fetch(metricsUrl)).text()).toContain(
      'http_request_duration_seconds_count{method="GET",route="/me",status="401"} 1',
    );
  });

  it('are absent from the public port', async () => {
    expect((await fetch(`${deployment.url}/metrics`)).status).toBe(404);
  });
});
