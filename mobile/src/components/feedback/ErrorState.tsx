import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { errorMessage, isOffline } from './errorMessage';

/** Stands in for content that failed to load, and says so plainly when the device is offline. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): unknown }): ReactNode {
  const { t } = useTranslation();
  const action = { label: t('tryAgain'), onPress: onRetry };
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
