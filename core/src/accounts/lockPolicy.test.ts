import { expect, test, vi } from 'vitest';
import { HOUR, MINUTE, SECOND } from '../clock';
import { watchAbsence } from './lockPolicy';

test.each([
  ['quarterHour', 'background', 15 * MINUTE, 1],
  ['quarterHour', 'background', 14 * MINUTE, 0],
  ['quarterHour', 'background', -HOUR, 1],
  ['immediately', 'background', 10 * SECOND, 1],
  ['immediately', 'background', 3 * SECOND, 0],
  ['immediately', 'inactive', HOUR, 0],
] as const)('set to %s, being %s for %i ms locks %i times', (delay, state, awayMs, locks) => {
  let now = 0;
  const lock = vi.fn();
  const follow = watchAbsence({ now: () => now }, delay, lock);
  follow(state);
  now += awayMs;
  follow('inactive');
  follow('active');
  now += HOUR;
  follow('active');
  expect(lock).toHaveBeenCalledTimes(locks);
});
