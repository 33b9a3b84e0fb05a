import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import {
  appDirectory,
  getPackagePath,
  runReactNativeScript,
  setUpOutputDirectory,
} from './support/build-tools';

interface PackageManifest {
  name: string;
  dependencies: Record<string, string>;
  codegenConfig?: { name: string; includesGeneratedCode?: boolean };
}

interface CliConfig {
  dependencies: Record<string, { name: string; platforms: Record<string, object | null> }>;
}

const outputDirectory = setUpOutputDirectory();
let cliConfig: CliConfig;

beforeAll(async () => {
  cliConfig = JSON.parse(await runReactNativeScript('cli.js', ['config']));
});

async function readManifest(directory: string): Promise<PackageManifest> {
  return JSON.parse(await readFile(path.join(directory, 'package.json'), 'utf8'));
}

/** Returns the app's dependencies that declare native modules or components. */
async function listNativeLibraries(): Promise<PackageManifest[]> {
  const { dependencies } = await readManifest(appDirectory);
  const directories = Object.keys(dependencies).map(getPackagePath);
  const manifests = await Promise.all(directories.map(readManifest));
  return manifests.filter(({ codegenConfig }) => codegenConfig?.name);
}

describe.each(['android', 'ios'])('%s', (platform) => {
  test('autolinking finds every native library', async () => {
    const linkedNames = Object.values(cliConfig.dependencies)
      .filter(({ platforms }) => platforms[platform])
      .map(({ name }) => name);
    const expectedNames = (await listNativeLibraries()).map(({ name }) => name);

    expect(linkedNames.toSorted()).toEqual(expectedNames.toSorted());
  });

  test('codegen generates the code of every library that ships none', async () => {
    const codegenDirectory = path.join(outputDirectory, platform);
    await runReactNativeScript('scripts/generate-codegen-artifacts.js', [
      `--path=${appDirectory}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${codegenDirectory}`,
    ]);

    const generatedPaths = (await readdir(codegenDirectory, { recursive: true })).join('\n');
    const missingSpecNames = (await listNativeLibraries())
      .flatMap(({ codegenConfig }) => codegenConfig ?? [])
      .filter(
        ({ name, includesGeneratedCode }) =>
          !includesGeneratedCode && !generatedPaths.includes(name),
      );
    expect(missingSpecNames).toEqual([]);
  });
});
