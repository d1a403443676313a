import { displayName as nameRule, updateProfile } from '@glassine/core/api/contracts/accounts';
import { useTranslation } from 'react-i18next';
import { prompt } from '../../components/sheet/ask';
import { useAccount } from '../../state/accounts/useAccount';
import { useProfile, useRefreshProfile } from '../../state/accounts/useProfile';

export function useAskForName(): () => Promise<unknown> {
  const { t } = useTranslation(['accounts', 'common']);
  const { api } = useAccount();
  const { displayName } = useProfile();
  const refresh = useRefreshProfile();

  return () =>
    prompt({
      title: t('settings.nameTitle'),
      message: t('settings.nameMessage'),
      label: t('settings.nameLabel'),
      confirmLabel: t('common:save'),
      initialValue: displayName,
      schema: nameRule,
      input: { autoComplete: 'name', autoCapitalize: 'words' },
      onSubmit: (name) => api.call(updateProfile, { body: { displayName: name } }).then(refresh),
    });
}
