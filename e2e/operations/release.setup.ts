import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { repoPath } from '../../dev/run/environment';
import { RELEASE } from './fixtures';

test('a fresh clone installs and builds outside the checkout', () => {
  test.setTimeout(20 * 60_000);
  if (!process.env.RELEASE_DIR) {
    execFileSync('git', ['clone', '--quiet', repoPath('.'), RELEASE]);
    for (const command of [['ci'], ['run', 'build']])
      execFileSync('npm', command, { cwd: RELEASE, stdio: 'pipe' });
  }
  expect(existsSync(`${RELEASE}/server/dist/main.js`)).toBe(true);
});
