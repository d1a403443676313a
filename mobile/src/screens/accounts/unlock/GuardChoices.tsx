import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../../components/content/Card';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/rows/Row';
import { useServices } from '../../../services/useServices';
import { useSession, useSessionState } from '../../../state/accounts/useSession';
import { GUARD_ICONS } from './guardIcons';
import { useAfterPrompt } from './useAfterPrompt';

const CHOICES = ['passkey', 'trusted', 'phrase'] as const;

/** The ways in which a browser can keep the key: buttons the first time, and radios in Settings. */
export function GuardChoices(): ReactNode {
  const { t } = useTranslation('accounts');
  const { keyStore } = useServices();
  const session = useSession();
  const { guard, stage } = useSessionState();
  const inSettings = stage === 'unlocked';
  const afterPrompt = useAfterPrompt();
  const offered = useQuery({ queryKey: ['guards'], queryFn: keyStore.guards });

  if (!offered.data)
    return offered.error && <ErrorState error={offered.error} onRetry={() => offered.refetch()} />;
  return (
    <Group role={inSettings ? 'radiogroup' : undefined}>
      {CHOICES.filter((choice) => offered.data.includes(choice)).map((choice) => (
        <Row
          key={choice}
          {...(inSettings && { role: 'radio', 'aria-checked': choice === guard })}
          icon={GUARD_ICONS[choice]}
          title={t(`guard.${choice}`)}
          subtitle={t(`guard.${choice}Hint`)}
          chevron={!inSettings}
          trailing={inSettings && choice === guard && <Icon name="checkmark" color="accent" />}
          disabled={afterPrompt.isPending}
          onPress={() => choice !== guard && afterPrompt.mutate(() => session.chooseGuard(choice))}
        />
      ))}
    </Group>
  );
}
