import { execFile } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

/** Metro transforms every module when its cache is empty. */
export const BUILD_TIMEOUT_MS = 600_000;

export const repositoryDirectory = path.resolve(__dirname, '../../..');
export const appDirectory = path.join(repositoryDirectory, 'app');

const hermescPathByPlatform: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

export function getPackagePath(relativePath: string): string {
  return path.join(repositoryDirectory, 'node_modules', relativePath);
}

/** Returns the standard output of the command, which runs in `appDirectory`. */
async function runCommand(executablePath: string, args: string[]): Promise<string> {
  // Babel and Metro would otherwise inherit jest's NODE_ENV=test.
  const env = { ...process.env, NODE_ENV: 'production' };
  const { stdout } = await promisify(execFile)(executablePath, args, { cwd: appDirectory, env });
  return stdout;
}

export function runReactNativeScript(scriptPath: string, args: string[]): Promise<string> {
  return runCommand(process.execPath, [getPackagePath(`react-native/${scriptPath}`), ...args]);
}

/** Uses the options of a Gradle or Xcode release build. Writes `bundlePath` and its `.map`. */
export async function buildBundle(platform: string, entryPath: string, bundlePath: string) {
  await runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--max-workers=1',
    `--entry-file=${entryPath}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
}

export async function compileBytecode(bundlePath: string, bytecodePath: string) {
  const hermescPath = getPackagePath(
    `hermes-compiler/hermesc/${hermescPathByPlatform[process.platform]}`,
  );
  await runCommand(hermescPath, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
}

/** Returns a temporary directory that is removed after the test file. */
export function setUpOutputDirectory(): string {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'quadlet-phone-'));
  afterAll(() => rm(outputDirectory, { recursive: true }));
  return outputDirectory;
}
