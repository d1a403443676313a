import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { formatDate } from '../../locales/format';

interface Props {
  expiresAt: number;
  /** A client has asked for more time. */
  isWanted: boolean;
  onExtend?(): void;
}

export function ExpiredBanner({ expiresAt, isWanted, onExtend }: Props): ReactNode {
  const { t } = useTranslation('sharing', { keyPrefix: 'link' });
  return (
    <Banner
      tone={isWanted ? 'warning' : 'muted'}
      icon="time-outline"
      title={isWanted ? t('moreTimeAsked') : undefined}
      message={t('expiredOn', { date: formatDate(expiresAt) })}
      action={onExtend && { label: t('extend'), onPress: onExtend }}
    />
  );
}
