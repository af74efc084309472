import { defineConfig } from '@playwright/test';

// One suite of HTTP tests, with no browser, for the real server and the in-memory one.
export default defineConfig({
  tsconfig: '../../jsconfig.json',
  outputDir: '../../test-results/contract',
  forbidOnly: Boolean(process.env.CI),
  // A worker starts a server of its own.
  workers: 1,
  timeout: 60_000,
  reporter: 'dot',
  projects: [
    { name: 'memory', use: { serverKind: 'memory' } },
    { name: 'real', use: { serverKind: 'real' }, testIgnore: '*.memory.spec.js' },
  ],
});
