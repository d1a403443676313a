import { defineConfig } from 'vitest/config';

const TESTS = [
  '{core,server,portal}/src/**/*.test.{ts,tsx}',
  'dev/{releases,run,seed,standIns,testing}/**/*.test.ts',
];
const MOCKING_A_MODULE = ['server/src/uploads/schedules.test.ts'];

const shared = { testTimeout: 60_000, hookTimeout: 60_000, experimental: { fsModuleCache: true } };

export default defineConfig({
  test: {
    globalSetup: 'dev/testing/migratedDatabase.ts',
    projects: [
      // Importing the server afresh for each file would take longer than most files' tests.
      {
        test: {
          ...shared,
          name: 'together',
          include: TESTS,
          exclude: MOCKING_A_MODULE,
          isolate: false,
        },
      },
      { test: { ...shared, name: 'alone', include: MOCKING_A_MODULE } },
    ],
  },
});
