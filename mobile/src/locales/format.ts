import dayjs from 'dayjs';
import { i18n } from './i18n';

export { isolated, joinFacts } from '@glassine/core/joinFacts';

type Moment = string | number | Date;

/** "21 Jan", with the year when it is not this one. */
export function formatDate(moment: Moment, now: Moment = Date.now()): string {
  return dayjs(moment).format(dayjs(moment).isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** "16:42" */
export function formatTime(moment: Moment): string {
  return dayjs(moment).format('HH:mm');
}

/** "4 Jan, 09:12" */
export function formatDateTime(moment: Moment): string {
  return `${formatDate(moment)}, ${formatTime(moment)}`;
}

function calendarDaysAgo(moment: Moment, now: Moment): number {
  return dayjs(now).startOf('day').diff(dayjs(moment).startOf('day'), 'day');
}

/** A heading for a day: "Today", "Yesterday" or its date. */
export function formatDay(moment: Moment, now: Moment = Date.now()): string {
  const days = calendarDaysAgo(moment, now);
  if (days === 0) return i18n.t('time.today');
  return days === 1 ? i18n.t('time.yesterday') : formatDate(moment, now);
}

/** "just now", "4 min ago", "2 h ago", "yesterday", "3 days ago", and after a week the date. */
export function formatAgo(moment: Moment, now: Moment = Date.now()): string {
  const minutes = dayjs(now).diff(moment, 'minute');
  if (minutes < 1) return i18n.t('time.now');
  if (minutes < 60) return i18n.t('time.minutesAgo', { count: minutes });
  const days = calendarDaysAgo(moment, now);
  if (days === 0) return i18n.t('time.hoursAgo', { count: Math.floor(minutes / 60) });
  if (days === 1) return i18n.t('time.dayAgo');
  return days < 7 ? i18n.t('time.daysAgo', { count: days }) : formatDate(moment, now);
}

/** The spoken name of a control that wears an unread badge. */
export function withUnread(place: string, count: number): string {
  return count > 0 ? i18n.t('places.unread', { place, count }) : place;
}
