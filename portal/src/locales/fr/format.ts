import { formatsOf } from '../formats';

const MONTHS =
  'janvier février mars avril mai juin juillet août septembre octobre novembre décembre'.split(' ');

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
  locale: 'fr',
  thousands: '\u202f',
  percent: '\u00a0%',
  isZeroSingular: true,
  date: (day, month, year) => `${day === 1 ? '1er' : day} ${MONTHS[month]} ${year}`,
  size: (english) => english.replace('.', ',').replace('B', 'o'),
});
