import { formatsOf } from '../formats';

const MONTHS =
  'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre'.split(
    ' ',
  );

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
  locale: 'es',
  thousands: '.',
  groupsFrom: 10_000,
  percent: '\u00a0%',
  date: (day, month, year) => `${day} de ${MONTHS[month]} de ${year}`,
  size: (english) => english.replace('.', ','),
});
