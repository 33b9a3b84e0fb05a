import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import type { TestSession } from '@quadlet/dev/testing/fixtures/accounts';
import { startTestServer, type TestServer } from '@quadlet/dev/testing/test-server';
import { serveWebBuild } from '@quadlet/dev/web/web-server';
import getPort from 'get-port';
import { webBuildDirectory } from './global-setup';

const DEVICE_NAME = 'phone';
/** Chromium's own report of a 4xx or of a dropped connection, both of which journeys cause. */
const NETWORK_LOG_PATTERN = /^Failed to load resource|^WebSocket connection to/;

type DeviceSession = Pick<TestSession, 'api' | 'token'>;

interface DeviceOptions extends BrowserContextOptions {
  /** A link that launches the app. */
  launchUrl?: string;
}

interface TestFixtures {
  /** Opens the app on a new phone, signed in when `session` is given. */
  openDevice: (session?: DeviceSession, options?: DeviceOptions) => Promise<Page>;
}

async function createStorageState(origin: string, { api, token }: DeviceSession) {
  const value = JSON.stringify({ token, profile: await api.request(accountEndpoints.getProfile) });
  const localStorage = [{ name: `${DEVICE_NAME}/secure-storage/session`, value }];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

export const test = base.extend<TestFixtures, { server: TestServer & { webUrl: string } }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const webPort = await getPort({ host: '127.0.0.1' });
      const server = await startTestServer({ CORS_ORIGINS: `http://127.0.0.1:${webPort}` });
      const web = await serveWebBuild(webBuildDirectory, webPort, {
        serverUrl: server.url,
        mailboxUrl: server.mailbox.url,
        mapTilesUrl: null,
      });
      await provide({ ...server, webUrl: web.url });
      await web.stop();
      await server.stop();
    },
    { scope: 'worker' },
  ],

  async openDevice({ browser, server }, provide) {
    const contexts: BrowserContext[] = [];
    const consoleProblems: string[] = [];

    await provide(async (session, { launchUrl = '', ...contextOptions } = {}) => {
      const storageState = session && (await createStorageState(server.webUrl, session));
      const context = await browser.newContext({ storageState, ...contextOptions });
      contexts.push(context);
      context.on('weberror', (webError) => consoleProblems.push(String(webError.error().stack)));
      context.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !NETWORK_LOG_PATTERN.test(message.text()))
          consoleProblems.push(message.text());
      });

      const page = await context.newPage();
      await page.goto(
        `${server.webUrl}/?${new URLSearchParams({ device: DEVICE_NAME, link: launchUrl })}`,
      );
      await page.locator('#root [role]').first().waitFor({ state: 'attached' });
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems).toEqual([]);
  },
});

export { expect };
