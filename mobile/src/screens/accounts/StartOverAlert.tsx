import { cancelStartOver } from '@glassine/core/api/contracts/accounts';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { toast } from '../../components/feedback/toast';
import { formatDate } from '../../locales/format';
import { useAccount } from '../../state/accounts/useAccount';
import { useProfile, useRefreshProfile } from '../../state/accounts/useProfile';

/** Warns an unlocked device that the account is about to be emptied, and lets it say no. */
export function StartOverAlert(): ReactNode {
  const { t } = useTranslation('accounts');
  const { api } = useAccount();
  const { startOverAt } = useProfile();
  const refresh = useRefreshProfile();
  const cancel = useMutation({
    mutationFn: () => api.call(cancelStartOver).then(refresh),
    onSuccess: () => toast.success(t('startOver.cancelled')),
    onError: (error) => toast.error(error),
  });

  if (startOverAt === null) return null;
  return (
    <Banner
      tone="danger"
      icon="warning-outline"
      title={t('startOver.alertTitle')}
      message={t('startOver.alertMessage', { date: formatDate(startOverAt) })}
      action={{ label: t('startOver.cancel'), onPress: cancel.mutate }}
    />
  );
}
