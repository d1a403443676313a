import { expiryWarning } from '@glassine/core/sharing/expiry';
import { recentGuessing } from '@glassine/core/sharing/linkStatus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { formatDate } from '../../../locales/format';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { SentLink } from '../../../state/sharing/useLinks';
import type { LinkTarget } from '../../../state/sharing/useLinkTarget';
import { PausedLinkBanner } from '../../restoring/PauseNotices';
import { ExpiredBanner } from '../ExpiredBanner';

interface Props {
  link: SentLink;
  target: LinkTarget;
  /** Left out for a viewer. */
  remedies?: { change(): void; extend(): void; replace(): void };
}

/** Why a link does not work, or should not be trusted, with what to do about it. */
export function LinkNotice({ link, target, remedies }: Props): ReactNode {
  const { t } = useTranslation('sharing', { keyPrefix: 'link' });
  const navigation = useAppNavigation();
  const { revokedAt, replacedById, expiresAt, exposedAt } = link;
  const warning = expiryWarning(link, Date.now());
  const extend = remedies && { label: t('extend'), onPress: remedies.extend };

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
    return (
      <ExpiredBanner
        expiresAt={expiresAt}
        isWanted={warning !== null}
        onExtend={remedies?.extend}
      />
    );
  }
  if (link.isPaused) return <PausedLinkBanner workspaceId={link.workspaceId} />;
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
  if (recentGuessing(link, Date.now())) {
    return (
      <Banner
        tone="warning"
        icon="key-outline"
        title={t('guessingTitle')}
        message={t('guessing')}
        action={remedies && { label: t('guessingAction'), onPress: remedies.change }}
      />
    );
  }
  if (target.gallery?.publishedAt === null)
    return <Banner tone="muted" icon="pause-circle-outline" message={t('paused')} />;
  return (
    warning && (
      <Banner
        tone="warning"
        icon="time-outline"
        title={t('endsOn', { date: formatDate(warning.expiresAt) })}
        message={t('endsSoon')}
        action={extend}
      />
    )
  );
}
