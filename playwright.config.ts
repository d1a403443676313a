import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions, headlessShell } from './dev/testing/chromium';

const OTHER_PROJECTS = /e2e.(screens|samples|operations|engines)./;

/** These lean on what the headless shell lacks: installing, passkeys, history, and pickers. */
const NEED_WHOLE_CHROMIUM = [
  'accounts/settings.spec.ts',
  'catalogue/*.spec.ts',
  'clients/export.spec.ts',
  'delivery/signIn.spec.ts',
  'desktop/{history,unsavedWork,window}.spec.ts',
  'library/downloads.spec.ts',
  'sharing/portalDownloads.spec.ts',
  'uploads/*.spec.ts',
];

const launchOptions = {
  ...chromiumOptions,
  // A test's pages close too soon to repay this compiler's work.
  args: [...chromiumOptions.args, '--js-flags=--no-maglev --invocation-count-for-turbofan=20000'],
};

const inHeadlessShell = headlessShell && {
  launchOptions: { ...launchOptions, executablePath: headlessShell },
  // The whole browser grants these unasked.
  permissions: ['clipboard-write', 'screen-wake-lock'],
};

export default defineConfig<object, { engine: string }>({
  testDir: 'e2e',
  globalSetup: './dev/testing/migratedDatabase.ts',
  // Only a test that has failed waits this long.
  timeout: 240_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  // A test waits for a fifth of its time, so one more than the cores keeps them busy. Its server
  // takes up to 11 connections, and PostgreSQL allows 100 by default.
  workers: Math.min(availableParallelism() + 1, 6),
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  reporter: 'list',
  use: {
    launchOptions,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    navigationTimeout: 90_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'samples', testDir: 'e2e/samples', timeout: 600_000 },
    {
      name: 'product',
      testIgnore: [OTHER_PROJECTS, ...NEED_WHOLE_CHROMIUM],
      use: { ...inHeadlessShell },
    },
    { name: 'product', testMatch: NEED_WHOLE_CHROMIUM, testIgnore: OTHER_PROJECTS },
    { name: 'screens', testDir: 'e2e/screens', timeout: 400_000 },
    { name: 'operations', testDir: 'e2e/operations', timeout: 400_000, dependencies: ['clone'] },
    { name: 'webkit', testDir: 'e2e/engines', use: { engine: 'webkit' } },
    { name: 'firefox', testDir: 'e2e/engines', use: { engine: 'firefox' } },
    { name: 'record', testMatch: 'releases/record.ts' },
    { name: 'clone', testMatch: 'release.setup.ts', teardown: 'remove clone' },
    { name: 'remove clone', testMatch: 'release.teardown.ts' },
  ],
});
