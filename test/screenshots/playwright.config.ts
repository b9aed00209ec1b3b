import { defineConfig } from '@playwright/test';

import e2eConfig from '../../playwright.config';
import { PHONE, TABLET } from '../e2e/support/devices';

export default defineConfig({
  ...e2eConfig,
  testDir: '.',
  testMatch: '*.screens.ts',
  outputDir: `../../${e2eConfig.outputDir}`,
  globalSetup: ['../e2e/support/globalSetup.ts', './support/seedDemoData.ts'],
  projects: [
    { name: 'phone', use: { ...PHONE, deviceScaleFactor: 2 } },
    { name: 'tablet', use: TABLET },
  ],
});
