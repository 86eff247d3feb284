import { defineConfig } from '@playwright/test';
import { join } from 'node:path';
import { findChromium } from './support/find-chromium.js';

export default defineConfig({
  outputDir: join(import.meta.dirname, '../test-results'),
  testMatch: '*.spec.js',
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
