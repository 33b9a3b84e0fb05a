import { execFile } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const repositoryDirectory = path.resolve(__dirname, '../../..');
export const appDirectory = path.join(repositoryDirectory, 'app');

export function getPackagePath(relativePath: string): string {
  return path.join(repositoryDirectory, 'node_modules', relativePath);
}

/** Returns the standard output of the command, which runs in `appDirectory`. */
export async function runCommand(executablePath: string, args: string[]): Promise<string> {
  // Babel and Metro would otherwise inherit jest's NODE_ENV=test.
  const env = { ...process.env, NODE_ENV: 'production' };
  const { stdout } = await promisify(execFile)(executablePath, args, { cwd: appDirectory, env });
  return stdout;
}

export function runReactNativeScript(scriptPath: string, args: string[]): Promise<string> {
  return runCommand(process.execPath, [getPackagePath(`react-native/${scriptPath}`), ...args]);
}

/** Returns a temporary directory that is removed after the test file. */
export function setUpOutputDirectory(): string {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'quadlet-phone-'));
  afterAll(() => rm(outputDirectory, { recursive: true }));
  return outputDirectory;
}
