import { existsSync, rmSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { BUILDS } from './releases';

test('the clones are removed', () => {
  rmSync(BUILDS, { recursive: true, force: true });
  expect(existsSync(BUILDS)).toBe(false);
});
