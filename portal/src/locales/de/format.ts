import { formatsOf } from '../formats';

const MONTHS =
  'Januar Februar März April Mai Juni Juli August September Oktober November Dezember'.split(' ');

export const {
  counted,
  formatBytes,
  formatCount,
  formatDate,
  formatDateline,
  formatDateTime,
  formatDay,
  formatList,
  formatPercent,
  formatShare,
  formatShortDay,
  formatZonedTime,
} = formatsOf({
  locale: 'de',
  thousands: '.',
  percent: '\u00a0%',
  date: (day, month, year) => `${day}. ${MONTHS[month]} ${year}`,
  size: (english) => english.replace('.', ','),
});
