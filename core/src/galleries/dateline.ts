import dayjs from 'dayjs';
import { dayInFull } from '../days';
import type { Item } from '../library/item';
import { cameraTime } from '../library/sortItems';

/** The day of the middle photo, which a camera with its clock unset cannot move. */
export function shootDay(files: readonly Item[]): Date | undefined {
  const times = files.flatMap((file) => cameraTime(file) ?? []).sort();
  const day = dayjs(times[times.length >> 1] ?? null);
  return day.isValid() ? day.toDate() : undefined;
}

export function dayOfShoot(files: readonly Item[]): string {
  const day = shootDay(files);
  return day ? dayInFull(day) : '';
}
