import { defineConfig } from '@playwright/test';
import { findChromium } from './support/find-chromium.js';

export default defineConfig({
  outputDir: `../test-results/${(process.env.BUILD_DIR ?? 'dist').replaceAll(/\W/g, '-')}`,
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    actionTimeout: 10_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-background-networking'] },
  },
});
