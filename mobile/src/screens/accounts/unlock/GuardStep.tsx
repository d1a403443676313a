import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GateStep } from '../GateStep';
import { GuardChoices } from './GuardChoices';

export function GuardStep(): ReactNode {
  const { t } = useTranslation('accounts');
  return (
    <GateStep title={t('guard.title')} message={t('guard.message')}>
      <GuardChoices />
    </GateStep>
  );
}
