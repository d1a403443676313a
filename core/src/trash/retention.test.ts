import { expect, it } from 'vitest';
import { DAY, MINUTE } from '../clock';
import { daysLeft } from './retention';

it.each([
  ['a device whose clock is behind', -MINUTE, 30],
  ['a minute', MINUTE, 30],
  ['a day', DAY, 29],
  ['the last hours', 29.9 * DAY, 1],
  ['waiting for the purge', 30.5 * DAY, 0],
])('counts the days left: %s', (_, elapsed, days) => {
  expect(daysLeft(DAY, DAY + elapsed)).toBe(days);
});
