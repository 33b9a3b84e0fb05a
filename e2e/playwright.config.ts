import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from '@quadlet/dev/testing/chromium';

export default defineConfig({
  testDir: 'journeys',
  outputDir: 'test-results',
  globalSetup: './support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumLaunchOptions,
  },
});
