import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { repoPath } from './run/environment';

test('the dev entry refuses production’s settings', () => {
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', repoPath('dev/main.ts')],
    {
      env: { ...process.env, SERVER_SECRET: 'set' },
      encoding: 'utf8',
      timeout: 240_000,
    },
  );
  expect([status, stderr]).toEqual([1, expect.stringContaining('SERVER_SECRET is set')]);
});
