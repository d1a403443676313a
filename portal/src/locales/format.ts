const LOCALE = 'en-GB';

export const formatCount = (count: number): string => count.toLocaleString(LOCALE);

/** "1 photo", "1,200 photos". */
export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${formatCount(count)} ${count === 1 ? one : many}`;

/** "4 January 2027", where the visitor is. */
export const formatDate = (time: number): string =>
  new Date(time).toLocaleDateString(LOCALE, { dateStyle: 'long' });

/** "4 Jan 2027, 14:05", where the visitor is. */
export const formatDateTime = (time: number): string =>
  new Date(time).toLocaleString(LOCALE, { dateStyle: 'medium', timeStyle: 'short' });

/** "12.1 MB · 6000 × 4000", leaving out what is not known. */
export const joinFacts = (...facts: (string | 0 | false | null | undefined)[]): string =>
  facts.filter(Boolean).join(' · ');
