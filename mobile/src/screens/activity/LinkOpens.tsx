import { claimLinkOpen, listLinkOpens } from '@glassine/core/api/contracts/activity';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { Pill } from '../../components/content/Pill';
import { Section } from '../../components/content/Section';
import { Button } from '../../components/controls/Button';
import { toast } from '../../components/feedback/toast';
import { Row } from '../../components/rows/Row';
import { formatDateTime } from '../../locales/format';
import { useAccount } from '../../state/accounts/useAccount';
import { ACTIVITY_KEY } from '../../state/activity/news';
import { useAnswer } from '../../state/activity/useAnswer';
import type { SentLink } from '../../state/sharing/useLinks';
import { useLiveEvent } from '../../state/workspaces/useLiveEvent';
import { useMayAnswer } from './useMayAnswer';

export function LinkOpens({ link: { id, workspaceId } }: { link: SentLink }): ReactNode {
  const { t } = useTranslation('activity');
  const { api } = useAccount();
  const answer = useAnswer();
  const mayClaim = useMayAnswer(workspaceId);
  const { data, refetch } = useQuery({
    queryKey: [...ACTIVITY_KEY, 'opens', id],
    queryFn: () => api.call(listLinkOpens, { params: { id } }),
  });
  useLiveEvent('links', () => refetch());
  if (!data?.opens.length) return null;

  const claim = (openId: string): void =>
    void answer(() => api.call(claimLinkOpen, { params: { id, openId } })).catch(toast.error);

  return (
    <Section title={t('opens.title')}>
      <Group>
        {data.opens.map((open) => (
          <Row
            key={open.id}
            icon="eye-outline"
            tone={open.isOwnerOpen ? 'muted' : 'accent'}
            title={open.isOwnerOpen ? t('opens.own') : open.visitor || t('someone')}
            subtitle={formatDateTime(open.openedAt)}
            trailing={open.isOwnerOpen && <Pill label={t('opens.notCounted')} />}
            action={
              mayClaim &&
              !open.isOwnerOpen && (
                <Button
                  small
                  variant="plain"
                  label={t('opens.claim')}
                  onPress={() => claim(open.id)}
                />
              )
            }
          />
        ))}
      </Group>
    </Section>
  );
}
