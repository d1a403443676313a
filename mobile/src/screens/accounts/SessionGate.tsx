import { offline } from '@glassine/core/api/errors';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/useServices';
import { OpenAccountContext } from '../../state/accounts/useAccount';
import { useAutoLock } from '../../state/accounts/useAutoLock';
import {
  SessionContext,
  useSessionState,
  useStartedSession,
} from '../../state/accounts/useSession';
import { FirstKitStep } from './kit/FirstKitStep';
import { SignInSteps } from './signIn/SignInSteps';
import { GuardStep } from './unlock/GuardStep';
import { InterruptedStep } from './unlock/InterruptedStep';
import { LockedSteps } from './unlock/LockedSteps';

const STEPS = {
  starting: null,
  offline: <InterruptedStep error={offline()} />,
  failed: <InterruptedStep />,
  signedOut: <SignInSteps />,
  locked: <LockedSteps />,
  kit: <FirstKitStep />,
  guard: <GuardStep />,
  unlocked: null,
};

/** Shows its children to an unlocked account, and the way there to everyone else. */
export function SessionGate({ children }: PropsWithChildren): ReactNode {
  const { Cover } = useServices();
  const session = useStartedSession();
  const { stage, running } = useSessionState();
  useAutoLock(session);
  const step = STEPS[stage];

  return (
    <SessionContext value={session}>
      <OpenAccountContext value={session.open}>
        {running && (
          <View
            collapsable={false}
            aria-hidden={step !== null}
            style={[styles.app, step !== null && styles.hidden]}
          >
            {children}
          </View>
        )}
        {running && step ? <Cover>{step}</Cover> : step}
      </OpenAccountContext>
    </SessionContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 }, hidden: { opacity: 0 } });
