import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      '{core,server,portal}/src/**/*.test.{ts,tsx}',
      'dev/{docs,releases,run,seed,standIns,testing}/**/*.test.ts',
    ],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
