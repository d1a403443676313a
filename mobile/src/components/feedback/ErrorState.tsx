import { unreadableReason } from '@glassine/core/api/contracts/unreadable';
import { isAppTooOld } from '@glassine/core/api/errors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { errorMessage, isOffline } from './errorMessage';
import { useUpdate } from './useUpdate';

function NeedsNewerApp(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="arrow-up-circle-outline"
      title={t('unreadable.newer.title')}
      message={t('unreadable.newer.detail')}
      action={{ label: t('update'), onPress: useUpdate() }}
    />
  );
}

/** Stands in for content that failed to load, and says so plainly when the device is offline. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): unknown }): ReactNode {
  const { t } = useTranslation();
  const action = { label: t('tryAgain'), onPress: onRetry };
  if (unreadableReason(error) === 'newer' || isAppTooOld(error)) return <NeedsNewerApp />;
  return isOffline(error) ? (
    <EmptyState
      icon="cloud-offline-outline"
      tone="muted"
      title={t('offline')}
      message={t('offlineDetail')}
      action={action}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      tone="warning"
      title={t('loadFailed')}
      message={errorMessage(error)}
      action={action}
    />
  );
}
