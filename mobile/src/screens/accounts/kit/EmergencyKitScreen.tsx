import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Page } from '../../../components/screen/Page';
import { useSessionState } from '../../../state/accounts/useSession';
import { useAfterPrompt } from '../unlock/useAfterPrompt';
import { KitContents } from './KitContents';

export function EmergencyKitScreen(): ReactNode {
  const { t } = useTranslation('accounts');
  const [shown, setShown] = useState(false);
  const afterPrompt = useAfterPrompt();
  const { stage } = useSessionState();
  // The words must not wait beneath the lock screen.
  if (shown && stage !== 'unlocked') setShown(false);

  return (
    <Page title={t('kit.name')}>
      {shown ? (
        <KitContents />
      ) : (
        <EmptyState
          icon="eye-off-outline"
          title={t('kit.hiddenTitle')}
          message={t('kit.hiddenMessage')}
          action={{ label: t('kit.show'), onPress: () => afterPrompt.mutate(() => setShown(true)) }}
        />
      )}
    </Page>
  );
}
