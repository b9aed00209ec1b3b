import { defineConfig } from '@playwright/test';

import { PHONE } from './test/e2e/support/devices';
import { findChromium } from './test/e2e/support/findChromium';

// Workers load this file too, and inherit the id. Simultaneous runs keep their results apart.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: `out/e2e-results/${process.env.E2E_RUN_ID}`,
  globalSetup: './test/e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE,
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
    locale: 'en-US',
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
  },
});
