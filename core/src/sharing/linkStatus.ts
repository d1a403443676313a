import type { Link } from '../api/contracts/sharing';

export type LinkStatus = 'unopened' | 'opened' | 'expired' | 'revoked';

export function linkStatus({ revokedAt, expiresAt, lastOpenedAt }: Link, now: number): LinkStatus {
  if (revokedAt !== null) return 'revoked';
  if (expiresAt !== null && expiresAt <= now) return 'expired';
  return lastOpenedAt === null ? 'unopened' : 'opened';
}

export const isWorking = (link: Link, now: number): boolean =>
  !['expired', 'revoked'].includes(linkStatus(link, now));
