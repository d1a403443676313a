import { formatBytes, formatShare } from '@glassine/core/rules/sizes';

export const ENGLISH_MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

/** Written out for what is on the first screen, where starting Intl costs a phone a tenth of a second. */
interface Conventions {
  locale: string;
  thousands: string;
  /** The least number whose thousands are set apart. */
  groupsFrom?: number;
  percent: string;
  isZeroSingular?: boolean;
  date(day: number, month: number, year: number): string;
  /** Given "12.1 MB". */
  size(english: string): string;
}

/** The examples are English. Times are given where the visitor is. */
interface Formats {
  /** "1 photo", "1,200 photos" */
  counted: (count: number, one: string, many?: string) => string;
  formatCount: (count: number) => string;
  formatPercent: (percent: number) => string;
  formatBytes: typeof formatBytes;
  formatShare: typeof formatShare;
  /** "Ana, Ben and you" */
  formatList: (names: string[]) => string;
  /** "4 January 2027" */
  formatDate: (time: number) => string;
  /** The same, given "2027-01-04". */
  formatDay: (day: string) => string;
  /** "4 Jan", on one line. */
  formatShortDay: (day: string) => string;
  /** The app suggests a date in English as a gallery's dateline. Any other is the studio's own words. */
  formatDateline: (dateline?: string) => string | undefined;
  /** "4 Jan 2027, 14:05" */
  formatDateTime: (time: number) => string;
  /** "4 January 2027 at 14:05:09 GMT+1". Whoever checks a PDF may be far from where it was signed. */
  formatZonedTime: (time: number) => string;
}

const noonOf = (day: string): number => new Date(`${day}T12:00`).getTime();

export function formatsOf(conventions: Conventions): Formats {
  const { locale, thousands, groupsFrom = 0, percent, isZeroSingular, date, size } = conventions;

  const formatCount = (count: number): string =>
    String(count).replace(/\B(?=(\d{3})+$)/g, count < groupsFrom ? '' : thousands);

  const byIntl = (time: number, options: Intl.DateTimeFormatOptions): string =>
    new Date(time).toLocaleString(locale, options);

  function formatDate(time: number): string {
    const local = new Date(time);
    return date(local.getDate(), local.getMonth(), local.getFullYear());
  }

  return {
    counted: (count, one, many = `${one}s`) =>
      `${formatCount(count)} ${count === 1 || (count === 0 && isZeroSingular) ? one : many}`,
    formatCount,
    formatPercent: (value) => value + percent,
    formatBytes: (bytes) => size(formatBytes(bytes)),
    formatShare(...bytes) {
      const { part, whole } = formatShare(...bytes);
      return { part: size(part), whole: size(whole) };
    },
    formatList: (names) => new Intl.ListFormat(locale).format(names),
    formatDate,
    formatDay: (day) => formatDate(noonOf(day)),
    formatShortDay: (day) =>
      byIntl(noonOf(day), { day: 'numeric', month: 'short' }).replaceAll(' ', '\u00a0'),
    formatDateline(dateline) {
      const [, day, name = '', year] = /^(\d\d?) (\w+) (\d{4})$/.exec(dateline ?? '') ?? [];
      const month = ENGLISH_MONTHS.indexOf(name);
      return month < 0 ? dateline : date(Number(day), month, Number(year));
    },
    formatDateTime: (time) => byIntl(time, { dateStyle: 'medium', timeStyle: 'short' }),
    formatZonedTime: (time) => byIntl(time, { dateStyle: 'long', timeStyle: 'long' }),
  };
}
