import { claimLinkOpen, listLinkOpens } from '@glassine/core/api/contracts/activity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/content/Pill';
import { Section } from '../../components/content/Section';
import { Button } from '../../components/controls/Button';
import { toast } from '../../components/feedback/toast';
import { PagedGroup } from '../../components/rows/PagedGroup';
import { Row } from '../../components/rows/Row';
import { formatDateTime } from '../../locales/format';
import { useAnswer } from '../../state/activity/useAnswer';
import type { SentLink } from '../../state/sharing/useLinks';
import { usePagedList } from '../../state/workspaces/useSavedRead';
import { useMayAnswer } from './useMayAnswer';

export function LinkOpens({ link: { id, workspaceId } }: { link: SentLink }): ReactNode {
  const { t } = useTranslation('activity');
  const answer = useAnswer();
  const mayClaim = useMayAnswer(workspaceId);
  const opens = usePagedList(['links', id, 'opens'], async (api, query) => {
    const page = await api.call(listLinkOpens, { params: { id }, query });
    return { rows: page.opens, next: page.next };
  });
  if (opens.rows.length === 0) return null;

  const claim = (openId: string): void =>
    void answer((api) => api.call(claimLinkOpen, { params: { id, openId } })).catch(toast.error);

  return (
    <Section title={t('opens.title')}>
      <PagedGroup
        list={opens}
        renderRow={(open) => (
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
        )}
      />
    </Section>
  );
}
