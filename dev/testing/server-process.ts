import getPort from 'get-port';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { parseEnv, promisify } from 'node:util';
import waitFor from 'p-wait-for';
import rootManifest from '../../package.json' with { type: 'json' };

export const serverDirectory = fileURLToPath(new URL('../../server', import.meta.url));

const startWords = rootManifest.scripts.start.split(' ');
const startEnvironment = parseEnv(startWords.slice(0, startWords.indexOf('node')).join('\n'));
const nodeOptions = startWords.filter((word) => word.startsWith('--'));

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** Everything written to stdout and stderr so far. */
  getOutput: () => string;
  /** Sends `signal`, and resolves to the exit code. */
  stop: (signal?: 'SIGTERM' | 'SIGKILL') => Promise<number | null>;
}

export async function buildServer(): Promise<void> {
  await promisify(execFile)('npm', ['run', 'build'], { cwd: serverDirectory });
}

/** Runs the production build with only `settings` as its environment. Rejects if it exits first. */
export async function startServerProcess(
  settings: NodeJS.ProcessEnv,
  directory = serverDirectory,
): Promise<ServerProcess> {
  const port = settings.PORT ?? String(await getPort({ host: '127.0.0.1' }));
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [...nodeOptions, 'dist/main.js'], {
    cwd: directory,
    env: { ...startEnvironment, HOST: '127.0.0.1', PUBLIC_URL: url, ...settings, PORT: port },
  });
  const closed = once(child, 'close');
  const chunks: Buffer[] = [];
  child.stdout.on('data', (chunk: Buffer) => chunks.push(chunk));
  child.stderr.on('data', (chunk: Buffer) => chunks.push(chunk));
  const getOutput = () => Buffer.concat(chunks).toString();

  async function isListening() {
    if (child.exitCode !== null) {
      await closed;
      throw new Error(`Server exited with code ${child.exitCode}: ${getOutput()}`);
    }
    const response = await fetch(`${url}/health`).catch(() => undefined);
    return response?.ok ?? false;
  }
  await waitFor(isListening, { interval: 50, timeout: 60_000 }).catch((error: unknown) => {
    child.kill('SIGKILL');
    throw error;
  });

  return {
    url,
    pid: child.pid,
    getOutput,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}
