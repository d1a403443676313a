import { SENDER_SEAT } from '@glassine/core/rules/signatureLimits';
import { requestIdOf, type Release } from '@glassine/core/signatures/inPerson/release';
import type { Run } from '@glassine/core/signatures/inPerson/run';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Card } from '../../../components/content/Card';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Concealable } from '../../../components/lock';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { joinFacts } from '../../../locales/format';
import { useProfile } from '../../../state/accounts/useProfile';
import { useSession, useSessionState } from '../../../state/accounts/useSession';
import {
  useOpenCopy,
  useSetRun,
  useShareRelease,
  type OpenCopy,
} from '../../../state/signatures/inPerson';
import { useRow } from '../../../state/workspaces/useRows';
import { makeStyles, size, space } from '../../../theme';
import { useAfterPrompt } from '../../accounts/unlock/useAfterPrompt';
import { nameOfSeat } from '../whoSigns';
import { PersonStep } from './PersonStep';
import { SigningFrame } from './SigningFrame';
import { useConfinement } from './useConfinement';
import { useTurns, type Turns } from './useTurns';

function LeaveButton(): ReactNode {
  const { t } = useTranslation('inPerson');
  const session = useSession();
  const { guard } = useSessionState();
  const setRun = useSetRun();
  const afterPrompt = useAfterPrompt();

  function leave(): Promise<void> {
    // Such a browser has no prompt, and its unlock is the lock screen.
    if (guard === 'phrase') session.lock();
    return setRun(null);
  }

  return (
    <Button
      small
      variant="secondary"
      icon="lock-closed-outline"
      label={t('leave')}
      busy={afterPrompt.isPending}
      onPress={() => afterPrompt.mutate(leave)}
    />
  );
}

function SignedStep({ release, onNext }: { release: Release; onNext(): void }): ReactNode {
  const { t } = useTranslation('inPerson', { keyPrefix: 'signed' });
  const request = useRow('signatures', requestIdOf(release));
  const share = useShareRelease();
  // The share sheet leads to the owner's contacts and apps.
  const afterPrompt = useAfterPrompt();
  return (
    <>
      <Card>
        <EmptyState
          icon="checkmark-circle-outline"
          tone="success"
          title={t('title')}
          message={t(request ? 'uploaded' : 'kept')}
        />
      </Card>
      <Stack gap="xxs">
        <Button label={t('next')} onPress={onNext} />
        <Button
          variant="plain"
          label={t(request?.signedFileId ? 'share' : 'shareProvisional')}
          busy={afterPrompt.isPending}
          onPress={() => afterPrompt.mutate(() => share(release, request))}
        />
      </Stack>
    </>
  );
}

/** Only the owner leaves someone out, throws a signature away, or signs in the sender's place. */
function NextSignerStep({ who, turns }: { who: string; turns: Turns }): ReactNode {
  const { t } = useTranslation('inPerson', { keyPrefix: 'between' });
  const afterPrompt = useAfterPrompt();
  const asOwner = (action: () => unknown) => (): void => afterPrompt.mutate(() => action());
  const hasDeclined = turns.step === 'declined';
  const isSenders = turns.signer?.seat === SENDER_SEAT;
  return (
    <>
      <Card>
        <EmptyState
          icon="people-outline"
          title={t(hasDeclined ? 'declined' : 'title', { who })}
          message={t(hasDeclined ? 'declinedMessage' : 'message')}
        />
      </Card>
      <Stack gap="xxs">
        <Button
          variant={hasDeclined ? 'secondary' : 'primary'}
          label={t('carryOn', { who })}
          disabled={afterPrompt.isPending}
          onPress={isSenders ? asOwner(turns.showDetails) : turns.showDetails}
        />
        <Button
          variant="plain"
          label={t('skip', { who })}
          disabled={afterPrompt.isPending}
          onPress={asOwner(turns.skip)}
        />
        {hasDeclined && (
          <Button
            variant="plain"
            label={t('discard')}
            disabled={afterPrompt.isPending}
            onPress={asOwner(turns.discard)}
          />
        )}
      </Stack>
    </>
  );
}

/** Hidden rather than removed, so that going between the details and the document loses neither. */
function Layer({ isShown, children }: PropsWithChildren<{ isShown: boolean }>): ReactNode {
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        { pointerEvents: isShown ? 'auto' : 'none', zIndex: Number(isShown) },
      ]}
    >
      <Concealable isConcealed={!isShown}>{children}</Concealable>
    </View>
  );
}

function Steps({ run, openCopy }: { run: Run; openCopy: OpenCopy | null }): ReactNode {
  const { t } = useTranslation('inPerson');
  const styles = useStyles();
  const { displayName, email } = useProfile();
  const turns = useTurns(run, openCopy);
  const { step, signer, release } = turns;
  const isBetween = step === 'between' || step === 'declined';

  const sender = displayName || email;
  const { seat = 0, role } = signer ?? {};
  const who = nameOfSeat(seat, role?.text, sender);
  const subtitle = joinFacts((role ?? seat > 0) && t('signingAs', { who }), t('from', { sender }));

  return (
    <SafeAreaView role="main" style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Stack row style={styles.bar}>
          {step === 'document' && (
            <IconButton
              variant="glass"
              icon="chevron-back"
              label={t('person.change')}
              onPress={turns.showDetails}
            />
          )}
          <View style={styles.fill} />
          <LeaveButton />
        </Stack>
        <View style={styles.fill}>
          <Layer isShown={step === 'document'}>
            <SigningFrame run={run} turns={turns} subtitle={subtitle} />
          </Layer>
          <Layer isShown={step !== 'document'}>
            <ScrollView
              key={turns.turn}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.column}
            >
              <Stack gap="xs" style={styles.heading}>
                <Text role="heading" aria-level={1} variant="title">
                  {run.terms.title.text}
                </Text>
                <Text color="muted">{subtitle}</Text>
              </Stack>
              {!isBetween && <PersonStep onDone={turns.showDocument} />}
              {isBetween && signer && <NextSignerStep who={who} turns={turns} />}
              {!signer && release && <SignedStep release={release} onNext={turns.nextPerson} />}
            </ScrollView>
          </Layer>
        </View>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

/** All that the device shows while someone else holds it. */
export function HandedOver({ run }: { run: Run }): ReactNode {
  const styles = useStyles();
  const { data: openCopy = null, isPending } = useOpenCopy();
  useConfinement();
  return isPending ? <View style={styles.page} /> : <Steps run={run} openCopy={openCopy} />;
}

const useStyles = makeStyles(({ colors }) => ({
  page: { position: 'absolute', inset: 0, backgroundColor: colors.page },
  fill: { flex: 1 },
  bar: { minHeight: size.touch, marginHorizontal: space.lg, marginVertical: space.sm },
  column: {
    width: '100%',
    maxWidth: size.wide / 2,
    alignSelf: 'center',
    gap: space.lg,
    padding: space.lg,
  },
  heading: { paddingHorizontal: space.xs, paddingBottom: space.sm },
}));
