import { decideLinks } from '@glassine/core/api/contracts/team';
import { onePerChoice } from '@glassine/core/team/memberLinks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { useLinksToReview } from '../../state/team/useTeam';
import { LinkReviewSheet, type LinkReview } from './LinkReviewSheet';

/** The links that were stopped without the owner there to decide, as when a member leaves. */
export function LinksToReview(): ReactNode {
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

  return (
    <>
      {links.length > 0 && (
        <Banner
          tone="warning"
          icon="link-outline"
          title={t('count', { count: onePerChoice(links).length })}
          message={t('why')}
          action={{ label: t('action'), onPress: begin }}
        />
      )}
      {review && <LinkReviewSheet review={review} onClosed={() => setReview(undefined)} />}
    </>
  );
}
