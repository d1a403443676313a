import dayjs from 'dayjs';

/** An expiry date lasts to the end of that day, on this device's clock. */
export const endOfDay = (time: number, daysLater = 0): number =>
  dayjs(time).add(daysLater, 'day').endOf('day').valueOf();
