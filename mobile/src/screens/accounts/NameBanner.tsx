import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { useProfile } from '../../state/accounts/useProfile';
import { useAskForName } from './useAskForName';

/** Heads a form that sends something, for as long as the sender has no name. */
export function NameBanner(): ReactNode {
  const { t } = useTranslation('accounts', { keyPrefix: 'settings' });
  const action = { label: t('addName'), onPress: useAskForName() };
  return useProfile().displayName ? null : (
    <Banner icon="person-circle-outline" message={t('unnamed')} action={action} />
  );
}
