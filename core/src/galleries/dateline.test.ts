import { expect, test } from 'vitest';
import { testFile } from '../../../dev/testing/libraryItems';
import { dayOfShoot } from './dateline';

const shot = (capturedAt?: string) => testFile('a.jpg', { record: { name: 'a.jpg', capturedAt } });

test('the day is the camera’s own, despite a wrong clock and a party past midnight', () => {
  const times = ['2026-09-13T00:40:00', '2000-01-01T00:00:00', '2026-09-12T23:30:00-08:00'];
  expect(dayOfShoot([shot(), ...times.map(shot)])).toBe('12 September 2026');
});

test('undated photos give no day', () => {
  expect(dayOfShoot([shot()])).toBe('');
});
