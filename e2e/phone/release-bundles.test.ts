import { APP_NAME } from '@quadlet/core/links';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { startupModules } from './runtime/library-modules';
import { runBundle } from './runtime/run-bundle';
import { repositoryDirectory } from './support/build-tools';
import { getBundlePath, measureBytecodeBytes } from './support/bundles';

const MAX_BYTECODE_BYTES = 4_000_000;

describe.each(['android', 'ios'] as const)('the %s release bundle', (platform) => {
  test('compiles to less than 4 MB of Hermes bytecode', async () => {
    expect(await measureBytecodeBytes(platform)).toBeLessThan(MAX_BYTECODE_BYTES);
  });

  test('holds only app, core and their packages', async () => {
    const sourceMap: { sources: string[] } = JSON.parse(
      await readFile(`${getBundlePath(platform)}.map`, 'utf8'),
    );
    const rootDirectories = sourceMap.sources
      .filter((source) => path.isAbsolute(source))
      .map((source) => path.relative(repositoryDirectory, source).split(path.sep)[0]);

    expect(new Set(rootDirectories)).toEqual(new Set(['app', 'core', 'node_modules']));
  });

  test("registers the root component in a build without Firebase's files", async () => {
    const { RN$AppRegistry } = await runBundle(getBundlePath(platform), startupModules);

    expect(RN$AppRegistry.getAppKeys()).toContain(APP_NAME);
  });
});
