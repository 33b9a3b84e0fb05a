import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { Seed } from './seeded-server';

const START_TIMEOUT_MS = 180_000;

export function setUpSeededServer(): Seed {
  // Filled in by `beforeAll`, before any test reads it.
  const seed = {} as Seed;
  let serverProcess: ChildProcess;

  beforeAll(async () => {
    serverProcess = fork(path.join(__dirname, 'seeded-server.ts'), {
      execArgv: ['--import', 'tsx'],
    });
    const [message] = await once(serverProcess, 'message');
    Object.assign(seed, message);
  }, START_TIMEOUT_MS);

  afterAll(async () => {
    serverProcess.disconnect();
    await once(serverProcess, 'exit');
  });
  return seed;
}
