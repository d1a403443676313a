import { formatAgo, formatDay, joinFacts } from './format';

const now = new Date(2027, 0, 7, 15, 0);

test.each([
  [new Date(2027, 0, 7, 15, 2), 'just now', 'Today'],
  [new Date(2027, 0, 7, 14, 56), '4 min ago', 'Today'],
  [new Date(2027, 0, 7, 0, 10), '14 h ago', 'Today'],
  [new Date(2027, 0, 6, 23, 50), 'yesterday', 'Yesterday'],
  [new Date(2027, 0, 4, 20, 0), '3 days ago', '4 Jan'],
  [new Date(2026, 11, 24), '24 Dec 2026', '24 Dec 2026'],
])('%s reads as "%s" under the heading "%s"', (moment, ago, day) => {
  expect([formatAgo(moment, now), formatDay(moment, now)]).toEqual([ago, day]);
});

test('a right-to-left name does not draw the next fact’s number into itself', () => {
  expect(joinFacts('In حفل', false, '5.4 MB')).toBe('\u2068In حفل\u2069 · 5.4 MB');
});
