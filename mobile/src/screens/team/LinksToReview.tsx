import { decideLinks } from '@glassine/core/api/contracts/team';
import { onePerChoice } from '@glassine/core/team/memberLinks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { useLinksToReview } from '../../state/team/useTeam';
import { NeedRow } from '../home/needs/NeedRow';
import { LinkReviewSheet, type LinkReview } from './LinkReviewSheet';

/** The links that were stopped without the owner there to decide, as when a member leaves. */
export function LinksToReview({ onHome }: { onHome?: boolean }): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'stopped' });
  const links = useLinksToReview();
  const [review, setReview] = useState<LinkReview>();
  const begin = (): void =>
    setReview({
      title: t('title'),
      message: t('review'),
      confirmLabel: t('confirm'),
      links,
      onConfirm: ({ api }, decisions) => api.call(decideLinks, { body: { decisions } }),
    });
  const notice = {
    tone: 'warning',
    icon: 'link-outline',
    title: t('count', { count: onePerChoice(links).length }),
    action: { label: t('action'), onPress: begin },
  } as const;

  return (
    <>
      {onHome && <NeedRow {...notice} detail={t('why')} />}
      {!onHome && links.length > 0 && <Banner {...notice} message={t('why')} />}
      {review && <LinkReviewSheet review={review} onClosed={() => setReview(undefined)} />}
    </>
  );
}
