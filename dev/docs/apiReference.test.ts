import { format } from 'prettier';
import { expect, test } from 'vitest';
import { writeApiReference } from './apiReference';

test('docs/api.md follows the contracts (npm run docs:api rewrites it)', async () => {
  const page = await format(writeApiReference(), { parser: 'markdown' });
  await expect(page).toMatchFileSnapshot('../../docs/api.md');
});
