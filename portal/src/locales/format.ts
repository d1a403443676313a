export { joinFacts } from '@glassine/core/joinFacts';

const LOCALE = 'en-GB';

// Counts and dates are on the first screen, where starting Intl costs a phone a tenth of a second.
const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

export const formatCount = (count: number): string =>
  String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** "1 photo", "1,200 photos". */
export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${formatCount(count)} ${count === 1 ? one : many}`;

/** "4 January 2027", where the visitor is. */
export function formatDate(time: number): string {
  const date = new Date(time);
  return `${date.getDate()} ${MONTHS[date.getMonth()]} ${date.getFullYear()}`;
}

/** "4 Jan 2027, 14:05", where the visitor is. */
export const formatDateTime = (time: number): string =>
  new Date(time).toLocaleString(LOCALE, { dateStyle: 'medium', timeStyle: 'short' });
