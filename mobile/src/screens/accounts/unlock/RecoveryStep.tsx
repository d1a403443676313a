import { typedWords } from '@glassine/core/accounts/phrase';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { TextField } from '../../../components/form/TextField';
import { useServices } from '../../../services/useServices';
import { useSession, useSessionState } from '../../../state/accounts/useSession';
import { useIsHandedOver } from '../../../state/signatures/inPerson';
import { GateStep } from '../GateStep';
import { SignOutLink } from '../SignOutLink';
import { unlockMessage } from './unlockMessage';

/** Room for the whole text of a kit. */
const MAX_LENGTH = 4000;

interface Props {
  phrase: string;
  onChange(phrase: string): void;
  onLost(): void;
  onBack?(): void;
}

export function RecoveryStep({ phrase, onChange, onLost, onBack }: Props): ReactNode {
  const { t } = useTranslation('accounts');
  const session = useSession();
  const { email } = useSessionState();
  const isHandedOver = useIsHandedOver();
  const recover = useMutation({ mutationFn: () => session.recover(phrase), gcTime: 0 });
  const { blockScreenshots } = useServices();
  useEffect(() => blockScreenshots(), [blockScreenshots]);

  function edit(text: string): void {
    if (recover.isError) recover.reset();
    onChange(text);
  }

  return (
    <GateStep
      title={t('recovery.title')}
      message={isHandedOver ? t('unlock.byOwner') : t('recovery.message', { email })}
      onBack={onBack}
      corner={<SignOutLink />}
      footer={
        <>
          <Banner tone="muted" icon="key-outline" message={t('recovery.warning')} />
          {!isHandedOver && <Button variant="plain" label={t('recovery.lost')} onPress={onLost} />}
        </>
      }
    >
      <TextField
        label={t('recovery.label')}
        hint={t('recovery.count', { count: typedWords(phrase).length })}
        error={unlockMessage(recover.error)}
        value={phrase}
        onChangeText={edit}
        maxLength={MAX_LENGTH}
        multiline
        numberOfLines={6}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
      />
      <Button label={t('recovery.unlock')} busy={recover.isPending} onPress={recover.mutate} />
    </GateStep>
  );
}
