import {
  offersPasscode,
  UnlockError,
  type Prompt,
  type UnlockRefusal,
} from '@glassine/core/accounts/keyStore';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useSession, useSessionState } from '../../../state/accounts/useSession';
import { useIsHandedOver } from '../../../state/signatures/inPerson';
import { space } from '../../../theme';
import { GateFrame } from '../GateFrame';
import { GUARD_ICONS } from './guardIcons';
import { unlockMessage } from './unlockMessage';

export function UnlockStep({
  prompt,
  onUsePhrase,
}: {
  prompt: Prompt;
  onUsePhrase(): void;
}): ReactNode {
  const { t } = useTranslation('accounts');
  const session = useSession();
  const { email } = useSessionState();
  const isHandedOver = useIsHandedOver();
  const [refusals, setRefusals] = useState<UnlockRefusal[]>([]);
  const {
    mutate: unlock,
    isPending,
    error,
  } = useMutation({
    mutationFn: (withPasscode: boolean) => session.unlock({ withPasscode }),
    onError(refusal) {
      if (refusal instanceof UnlockError) setRefusals((earlier) => [...earlier, refusal.reason]);
    },
  });
  // Once only: a cancelled prompt must stay cancelled.
  useEffect(() => unlock(false), [unlock]);
  const problem = unlockMessage(error);

  return (
    <GateFrame withArt>
      <Stack gap="sm" style={styles.heading}>
        <Text role="heading" aria-level={1} variant="title" align="center">
          {t('unlock.title')}
        </Text>
        <Text color="muted" align="center">
          {isHandedOver ? t('unlock.byOwner') : email}
        </Text>
      </Stack>
      {problem ? <Banner tone="danger" icon="alert-circle-outline" message={problem} /> : null}
      <Stack gap="sm">
        <Button
          icon={GUARD_ICONS[prompt]}
          label={t(`unlock.${prompt}`)}
          busy={isPending}
          onPress={() => unlock(false)}
        />
        {offersPasscode(refusals) && (
          <Button
            variant="secondary"
            icon={GUARD_ICONS.passcode}
            label={t('unlock.usePasscode')}
            disabled={isPending}
            onPress={() => unlock(true)}
          />
        )}
        <Button variant="plain" label={t('unlock.usePhrase')} onPress={onUsePhrase} />
      </Stack>
    </GateFrame>
  );
}

const styles = StyleSheet.create({ heading: { paddingBottom: space.xl } });
