import { existsSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { buildRelease, RELEASE } from './releases';

test('a fresh clone installs and builds outside the checkout', async () => {
  test.setTimeout(20 * 60_000);
  await buildRelease();
  expect(existsSync(`${RELEASE}/server/dist/main.js`)).toBe(true);
});
