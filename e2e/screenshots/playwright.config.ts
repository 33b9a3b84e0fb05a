import { defineConfig } from '@playwright/test';
import journeysConfig from '../playwright.config';

export default defineConfig(journeysConfig, {
  testDir: '.',
  globalSetup: '../support/global-setup.ts',
  timeout: 300_000,
});
