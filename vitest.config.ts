import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const TESTS = [
  '{core,server,portal}/src/**/*.test.{ts,tsx}',
  'dev/*.test.ts',
  'dev/{releases,run,seed,standIns,testing}/**/*.test.ts',
];
const MOCKING_A_MODULE = ['server/src/uploads/schedules.test.ts'];

const shared = {
  // Only a test that has failed waits this long, so no machine is too slow.
  testTimeout: 300_000,
  hookTimeout: 300_000,
  expect: { poll: { timeout: 60_000 } },
  setupFiles: 'dev/testing/seedProperties.ts',
  env: { AWS_EC2_METADATA_DISABLED: 'true' },
  experimental: { fsModuleCache: true },
};

export default defineConfig({
  test: {
    globalSetup: 'dev/testing/migratedDatabase.ts',
    // A test server takes up to 11 connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(availableParallelism(), 6),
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
