import { expect, test } from 'vitest';
import { CODE_VALID_MS, formatAwaitedCode, parseAwaitedCode } from './awaitedCode';

test('a code is awaited for as long as it works, and a damaged note awaits none', () => {
  const awaited = { email: 'ana@example.com', linkToken: 'from Apple' };
  const text = formatAwaitedCode(awaited, 5);

  expect(parseAwaitedCode(text, 4 + CODE_VALID_MS)).toEqual(awaited);
  expect(parseAwaitedCode(text, 5 + CODE_VALID_MS)).toBeNull();
  for (const damaged of [null, '', '{}', text.slice(1)]) {
    expect(parseAwaitedCode(damaged, 5)).toBeNull();
  }
});
