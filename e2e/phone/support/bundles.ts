import { stat } from 'node:fs/promises';
import path from 'node:path';
import { getPackagePath, runCommand, runReactNativeScript } from './build-tools';

const bundles = {
  android: { platform: 'android', entryPath: 'index.js' },
  ios: { platform: 'ios', entryPath: 'index.js' },
  runtime: { platform: 'ios', entryPath: path.join(__dirname, '../runtime/entry.ts') },
};
type BundleName = keyof typeof bundles;

const hermescPathByPlatform: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** global-setup.ts builds every bundle before the tests start. */
export function getBundlePath(name: BundleName): string {
  return getPackagePath(`.cache/phone-bundles/${name}.js`);
}

/** Uses the options of a Gradle or Xcode release build. Writes the bundle and its `.map`. */
export async function buildBundle(name: BundleName): Promise<void> {
  const { platform, entryPath } = bundles[name];
  await runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--max-workers=1',
    `--entry-file=${entryPath}`,
    `--bundle-output=${getBundlePath(name)}`,
    `--sourcemap-output=${getBundlePath(name)}.map`,
  ]);
}

/** Compiles the bundle as a release build does, and returns the size of its bytecode. */
export async function measureBytecodeBytes(name: BundleName): Promise<number> {
  const bytecodePath = `${getBundlePath(name)}.hbc`;
  await runCommand(
    getPackagePath(`hermes-compiler/hermesc/${hermescPathByPlatform[process.platform]}`),
    ['-w', '-O', '-emit-binary', '-output-source-map', `-out=${bytecodePath}`, getBundlePath(name)],
  );
  return (await stat(bytecodePath)).size;
}
