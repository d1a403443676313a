import dayjs, { type ConfigType } from 'dayjs';

/** A day as it is stored, such as 2026-06-13, which is the same in every time zone. By default, today. */
export const isoDay = (moment?: ConfigType): string => dayjs(moment).format('YYYY-MM-DD');

export const dayInFull = (moment: ConfigType): string => dayjs(moment).format('D MMMM YYYY');
