import dayjs from 'dayjs';
import type { Link } from '../api/contracts/sharing';
import { DAY } from '../clock';

export const YEAR_DAYS = 365;

/** How many days a new link lasts, unless the studio has saved another lifetime. */
export const USUAL_LINK_DAYS = { gallery: YEAR_DAYS, other: 30 } as const;

/** What Extend adds. */
export const EXTENSION_DAYS = 30;

/** How long before its end the studio is warned of a link that nobody has downloaded through. */
export const EXPIRY_WARNING_MS = 7 * DAY;

/** An expiry date lasts to the end of that day, on this device's clock. */
export const endOfDay = (time: number, daysLater = 0): number =>
  dayjs(time).add(daysLater, 'day').endOf('day').valueOf();

/** A link that has already expired is given its days from now. */
export const extendedExpiry = (expiresAt: number, now: number): number =>
  endOfDay(Math.max(expiresAt, now), EXTENSION_DAYS);

export interface ExpiryWarning {
  reason: 'endsSoon' | 'moreTimeAsked';
  /** When it began to wait for the studio. */
  since: number;
  expiresAt: number;
}

type Standing = Pick<
  Link,
  'expiresAt' | 'revokedAt' | 'isEnded' | 'downloadCount' | 'moreTimeAskedAt'
>;

/** Why the studio may want to extend a link, or null. */
export function expiryWarning(link: Standing, now: number): ExpiryWarning | null {
  const { expiresAt, moreTimeAskedAt: askedAt } = link;
  if (expiresAt === null || link.revokedAt !== null || link.isEnded) return null;
  // Extending moves the end past the asking, which answers it.
  if (askedAt && askedAt >= expiresAt)
    return { reason: 'moreTimeAsked', since: askedAt, expiresAt };
  const since = expiresAt - EXPIRY_WARNING_MS;
  const isNear = since <= now && now < expiresAt;
  return isNear && link.downloadCount === 0 ? { reason: 'endsSoon', since, expiresAt } : null;
}
