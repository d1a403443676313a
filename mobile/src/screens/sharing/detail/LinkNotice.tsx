import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { formatDate } from '../../../locales/format';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { SentLink } from '../../../state/sharing/useLinks';
import type { LinkTarget } from '../../../state/sharing/useLinkTarget';

interface Props {
  link: SentLink;
  target: LinkTarget;
  /** Left out for a viewer. */
  remedies?: { change(): void; replace(): void };
}

/** Why a link does not work, or should not be trusted, with what to do about it. */
export function LinkNotice({ link, target, remedies }: Props): ReactNode {
  const { t } = useTranslation('sharing', { keyPrefix: 'link' });
  const navigation = useAppNavigation();
  const { revokedAt, replacedById, expiresAt, exposedAt } = link;

  if (revokedAt !== null) {
    const action = replacedById
      ? {
          label: t('seeReplacement'),
          onPress: () => navigation.navigate('Link', { id: replacedById }),
        }
      : undefined;
    return (
      <Banner
        tone="muted"
        icon="close-circle-outline"
        message={t('revokedOn', { date: formatDate(revokedAt) })}
        action={action}
      />
    );
  }
  if (link.isEnded) return <Banner tone="muted" icon="trash-outline" message={t('ended')} />;
  if (expiresAt !== null && expiresAt <= Date.now()) {
    const action = remedies && { label: t('extend'), onPress: remedies.change };
    return (
      <Banner
        tone="muted"
        icon="time-outline"
        message={t('expiredOn', { date: formatDate(expiresAt) })}
        action={action}
      />
    );
  }
  if (exposedAt !== null) {
    const action = remedies && { label: t('replaceConfirm'), onPress: remedies.replace };
    return (
      <Banner
        tone="warning"
        icon="warning-outline"
        title={t('exposedTitle')}
        message={t('exposed')}
        action={action}
      />
    );
  }
  return (
    target.gallery?.publishedAt === null && (
      <Banner tone="muted" icon="pause-circle-outline" message={t('paused')} />
    )
  );
}
