import { existsSync, rmSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { CLONE } from './fixtures';

test('the clone is removed', () => {
  rmSync(CLONE, { recursive: true, force: true });
  expect(existsSync(CLONE)).toBe(false);
});
