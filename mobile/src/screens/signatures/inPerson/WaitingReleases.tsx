import { unreadableReason } from '@glassine/core/api/contracts/unreadable';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../../components/content/Card';
import { Section } from '../../../components/content/Section';
import { IconButton } from '../../../components/controls/IconButton';
import { toast } from '../../../components/feedback/toast';
import { FieldNote } from '../../../components/form/Field';
import { useSubmit } from '../../../components/form/useSubmit';
import { Row } from '../../../components/rows/Row';
import { UnreadableRow } from '../../../components/rows/UnreadableRow';
import { formatDateTime, joinFacts } from '../../../locales/format';
import {
  releaseSummaryQuery,
  useReleaseStore,
  useShareRelease,
  useWaitingReleaseIds,
} from '../../../state/signatures/inPerson';
import { whoSigns } from '../whoSigns';

function WaitingRow({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('inPerson');
  const store = useReleaseStore();
  const share = useShareRelease();
  const { data: summary, error } = useQuery(releaseSummaryQuery(store, id));
  const sharing = useSubmit(() => store.read(id).then((release) => release && share(release)), {
    resetOnSuccess: true,
    onError: toast.error,
  });

  if (!summary) return error && <UnreadableRow reason={unreadableReason(error) ?? 'damaged'} />;
  const who = whoSigns(summary);
  const signedAt = summary.inPerson?.[0]?.signedAt;
  return (
    <Row
      icon="time-outline"
      tone="warning"
      title={who}
      subtitle={joinFacts(summary.title, signedAt !== undefined && formatDateTime(signedAt))}
      action={
        <IconButton
          icon="share-outline"
          label={t('waiting.share', { who })}
          disabled={sharing.isPending}
          onPress={() => void sharing.submit()}
        />
      }
    />
  );
}

export function WaitingReleases(): ReactNode {
  const { t } = useTranslation('inPerson', { keyPrefix: 'waiting' });
  const ids = useWaitingReleaseIds();
  if (ids.length === 0) return null;
  return (
    <Section title={t('title')}>
      <Group>
        {ids.map((id) => (
          <WaitingRow key={id} id={id} />
        ))}
      </Group>
      <FieldNote hint={t('hint')} />
    </Section>
  );
}
