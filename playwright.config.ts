import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/testing/chromium';

export default defineConfig<object, { engine: string }>({
  testDir: 'e2e',
  globalSetup: './dev/testing/migratedDatabase.ts',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  // A test server takes up to 11 connections, and PostgreSQL allows 100 by default.
  workers: Math.min(availableParallelism(), 6),
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'product', testIgnore: /e2e.(screens|samples|operations|engines)./ },
    { name: 'screens', testDir: 'e2e/screens', timeout: 400_000 },
    { name: 'samples', testDir: 'e2e/samples', timeout: 400_000 },
    { name: 'operations', testDir: 'e2e/operations', timeout: 400_000, dependencies: ['clone'] },
    { name: 'webkit', testDir: 'e2e/engines', use: { engine: 'webkit' } },
    { name: 'firefox', testDir: 'e2e/engines', use: { engine: 'firefox' } },
    { name: 'record', testMatch: 'releases/record.ts', retries: 0 },
    { name: 'clone', testMatch: 'release.setup.ts', teardown: 'remove clone' },
    { name: 'remove clone', testMatch: 'release.teardown.ts' },
  ],
});
