import { afterEach, expect, test, vi } from 'vitest';
import { endOfDay } from './expiry';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['Pacific/Auckland', '2027-01-07T12:00:00Z', 0, '2027-01-08T10:59:59.999Z'],
  ['America/Los_Angeles', '2027-01-07T03:00:00Z', 0, '2027-01-07T07:59:59.999Z'],
  ['Europe/London', '2027-03-25T23:30:00Z', 7, '2027-04-01T22:59:59.999Z'],
])('in %s, a link made at %s for %i days lasts to the end of that day', (zone, made, days, end) => {
  vi.stubEnv('TZ', zone);
  expect(new Date(endOfDay(Date.parse(made), days)).toISOString()).toBe(end);
});
