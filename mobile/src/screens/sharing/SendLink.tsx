import type { Link } from '@glassine/core/api/contracts/sharing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../locales/format';
import { useOpenAsOwner } from '../../state/activity/useOpenAsOwner';
import { HandOver } from './HandOver';

interface Props {
  title: string;
  link: Pick<Link, 'recipients' | 'expiresAt' | 'hasPasscode'>;
  getUrl(): Promise<string>;
}

/** `HandOver` for files and galleries, with a message that says what the client will be asked. */
export function SendLink({
  title,
  link: { recipients, expiresAt, hasPasscode },
  getUrl,
}: Props): ReactNode {
  const { t } = useTranslation('sharing', { keyPrefix: 'handOver' });
  const notes = [
    recipients.length > 0 && t('needsCode'),
    hasPasscode && t('needsPasscode'),
    expiresAt !== null && t('until', { date: formatDate(expiresAt) }),
  ].filter(Boolean);
  const message = (url: string): string =>
    `${t('message', { title })}\n\n${url}\n\n${notes.join(' ')}`.trim();

  return (
    <HandOver
      getUrl={getUrl}
      recipients={recipients}
      subject={title}
      message={message}
      onOpen={useOpenAsOwner()}
    />
  );
}
