import type { Link } from '@glassine/core/api/contracts/sharing';
import { formatAgo, joinFacts } from '../../locales/format';
import { i18n } from '../../locales/i18n';

export function recipientsOf({ recipients }: Link): string {
  const [first = i18n.t('sharing:recipients.anyone'), second] = recipients;
  return second ? i18n.t('sharing:recipients.several', { count: recipients.length }) : first;
}

export const downloadsFact = (count: number): string | false =>
  count > 0 && i18n.t('sharing:downloads.count', { count });

/** "Anna · 2 h ago · 12 downloads", or nothing before a client has opened the link. */
export function lastUseOf({ lastOpenedBy, lastOpenedAt, downloadCount }: Link): string {
  return joinFacts(
    lastOpenedBy,
    lastOpenedAt !== null && formatAgo(lastOpenedAt),
    downloadsFact(downloadCount),
  );
}
