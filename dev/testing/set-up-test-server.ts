import { afterAll, beforeAll } from '@jest/globals';
import { startTestServer, type TestServer } from './test-server';

/** Gives a jest file one server. Tests stay independent by creating their own campus. */
export function setUpTestServer(settings?: NodeJS.ProcessEnv): TestServer {
  // Filled in by `beforeAll`, before any test reads it.
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(settings));
  });
  afterAll(() => server.stop());
  return server;
}
