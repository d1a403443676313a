import { clamp } from '../clamp';
import { DAY } from '../clock';

export const RETENTION_DAYS = 30;

/** Rounded up, so an item deleted a moment ago has 30. At 0 it goes with the next nightly purge. */
export function daysLeft(deletedAt: number, now: number): number {
  const days = Math.ceil(RETENTION_DAYS - (now - deletedAt) / DAY);
  return clamp(days, 0, RETENTION_DAYS);
}
