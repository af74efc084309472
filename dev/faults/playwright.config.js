import { defineConfig } from '@playwright/test';

// The app's stores and sync engine against the real server, with no browser.
export default defineConfig({
  tsconfig: '../../jsconfig.json',
  outputDir: '../../test-results/faults',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // A worker starts a server of its own.
  workers: 2,
  timeout: 300_000,
  reporter: 'list',
});
