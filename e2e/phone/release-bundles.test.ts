import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import {
  BUILD_TIMEOUT_MS,
  buildBundle,
  compileBytecode,
  repositoryDirectory,
  setUpOutputDirectory,
} from './support/build-tools';

const MAX_BYTECODE_BYTES = 4_000_000;
const platforms = ['android', 'ios'];

const outputDirectory = setUpOutputDirectory();
const getOutputPath = (fileName: string) => path.join(outputDirectory, fileName);

async function buildRelease(platform: string) {
  const bundlePath = getOutputPath(`${platform}.js`);
  await buildBundle(platform, 'index.js', bundlePath);
  await compileBytecode(bundlePath, getOutputPath(`${platform}.hbc`));
}

beforeAll(() => Promise.all(platforms.map(buildRelease)), BUILD_TIMEOUT_MS);

describe.each(platforms)('the %s release bundle', (platform) => {
  test('compiles to less than 4 MB of Hermes bytecode', async () => {
    const { size } = await stat(getOutputPath(`${platform}.hbc`));

    expect(size).toBeLessThan(MAX_BYTECODE_BYTES);
  });

  test('holds only app, core and their packages', async () => {
    const sourceMap: { sources: string[] } = JSON.parse(
      await readFile(getOutputPath(`${platform}.js.map`), 'utf8'),
    );
    const rootDirectories = sourceMap.sources
      .filter((source) => path.isAbsolute(source))
      .map((source) => path.relative(repositoryDirectory, source).split(path.sep)[0]);

    expect(new Set(rootDirectories)).toEqual(new Set(['app', 'core', 'node_modules']));
  });
});
