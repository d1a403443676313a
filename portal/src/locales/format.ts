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

/** "0:07", "3:07", "1:02:09". */
export function formatDuration(seconds: number): string {
  const whole = Math.round(seconds);
  const units = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60, whole % 60];
  return units
    .map((unit) => String(unit).padStart(2, '0'))
    .join(':')
    .replace(/^(00:)?0?/, '');
}
