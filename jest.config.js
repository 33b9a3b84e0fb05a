import { fileURLToPath } from 'node:url';

/** Packages published as ES modules only, which jest has to compile to CommonJS. */
const esmPackages = [
  '@remix-run',
  'get-port',
  'iconv-lite',
  'jose',
  'kdbush',
  'ky',
  'osm-pbf-parser-node',
  'p-[a-z-]+',
  'pbf',
  'supercluster',
  'yocto-queue',
];
const reactNativePackages = [
  '[^/]*react-native[^/]*',
  '@react-navigation',
  '@shopify',
  'standard-navigation',
];

const ignoreAllExcept = (packages) => [
  `/node_modules/(?!(.*/node_modules/)?(${packages.join('|')})/)`,
];

const swcTransformer = ['@swc/jest', { jsc: { target: 'es2022' } }];

const nodeProject = {
  testEnvironment: 'node',
  globalSetup: '<rootDir>/dev/testing/create-template-database.ts',
  globalTeardown: '<rootDir>/dev/testing/drop-template-database.ts',
  transform: { '\\.m?[jt]s$': swcTransformer },
  transformIgnorePatterns: ignoreAllExcept(esmPackages),
};

export default {
  testTimeout: 60_000,
  // Each worker holds about 15 of PostgreSQL's default 100 connections.
  maxWorkers: 3,
  // The default of 500 ms can report a slow exit on a busy machine as a leak.
  workerGracefulExitTimeout: 5000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/{core,server,app,dev}/**/*.test.ts'],
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/{app,dev,e2e}/**/*.test.tsx'],
      transform: {
        // Only React Native's own packages are written in Flow, which needs the slower Babel.
        '/node_modules/(?!@?react-native/).+\\.m?js$': swcTransformer,
        '\\.(m?js|tsx?)$': [
          'babel-jest',
          { configFile: fileURLToPath(new URL('app/babel.config.cjs', import.meta.url)) },
        ],
      },
      transformIgnorePatterns: ignoreAllExcept([...esmPackages, ...reactNativePackages]),
    },
    {
      ...nodeProject,
      displayName: 'phone',
      globalSetup: '<rootDir>/e2e/phone/global-setup.ts',
      testMatch: ['<rootDir>/e2e/phone/**/*.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'faults',
      globalSetup: '<rootDir>/e2e/faults/global-setup.ts',
      testMatch: ['<rootDir>/e2e/faults/**/*.test.ts'],
    },
  ],
};
