import { defineConfig } from '@playwright/test';

// These tests use the runner alone, and start no browser.
export default defineConfig({
  testDir: '.',
  testMatch: '*.spec.ts',
  outputDir: '../../out/fault-results',
  reporter: 'list',
  workers: 1,
  timeout: 5 * 60_000,
  globalTimeout: 30 * 60_000,
});
