import { DAY } from '@glassine/core/clock';
import { describeResult } from './describeResult';

it.each([
  ['Waiting', DAY],
  ['Expired', -DAY],
])('goes by a file request’s closing date to call it %s', (word, msLeft) => {
  const request = { status: 'waiting', expiresAt: Date.now() + msLeft, receivedCount: 0 };
  expect(describeResult({ kind: 'requests', request }, {}).facts[0]).toBe(word);
});
