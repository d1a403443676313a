import { refile } from '@glassine/core/clients/editClients';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { formatDate } from '../../../locales/format';
import { useSuggestions } from '../../../state/clients/useClientIndex';
import { useAttempt } from '../../../state/useAttempt';
import { clientArchiving } from '../archiving';
import type { ShownClient } from './shownClient';

export function ClientNotices({ open, client, theirs, show }: ShownClient): ReactNode {
  const { t } = useTranslation('clients');
  const attempt = useAttempt();
  const suggestedIds = useSuggestions(client);

  if (client.archivedAt) {
    const { label, run } = clientArchiving(open, client, theirs);
    return (
      <Banner
        tone="muted"
        icon="archive-outline"
        title={t('archive.notice', { date: formatDate(client.archivedAt) })}
        action={{ label, onPress: () => attempt(run) }}
      />
    );
  }
  if (suggestedIds.length === 0) return null;
  return (
    <Banner
      icon="albums-outline"
      title={t('suggested.title', { count: suggestedIds.length })}
      message={t('suggested.message')}
      action={{ label: t('suggested.review'), onPress: () => show('suggested') }}
      otherAction={{
        label: t('suggested.decline'),
        onPress: () => attempt(() => refile(open, client.id, [], suggestedIds)),
      }}
    />
  );
}
