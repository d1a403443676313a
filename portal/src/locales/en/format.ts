import { ENGLISH_MONTHS, formatsOf } from '../formats';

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
  locale: 'en-GB',
  thousands: ',',
  percent: '%',
  date: (day, month, year) => `${day} ${ENGLISH_MONTHS[month]} ${year}`,
  size: (english) => english,
});
