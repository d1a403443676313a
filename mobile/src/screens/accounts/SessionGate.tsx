import { useEffect, useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { toast } from '../../components/feedback/toast';
import { Concealable, locks } from '../../components/lock';
import { cancelQuestions } from '../../components/sheet/ask';
import { useServices } from '../../services/useServices';
import { OpenAccountContext } from '../../state/accounts/useAccount';
import { useAutoLock } from '../../state/accounts/useAutoLock';
import {
  SessionContext,
  useSessionState,
  useStartedSession,
} from '../../state/accounts/useSession';
import { useUniversalLinks } from '../../state/activity/useUniversalLinks';
import { useTellOfDropped } from '../../state/uploads/droppedPicks';
import { FirstKitStep } from './kit/FirstKitStep';
import { SignInSteps } from './signIn/SignInSteps';
import { GuardStep } from './unlock/GuardStep';
import { InterruptedStep } from './unlock/InterruptedStep';
import { LockedSteps } from './unlock/LockedSteps';
import { useUpdateStep } from './UpdateStep';

const STEPS = {
  starting: null,
  failed: <InterruptedStep />,
  signedOut: <SignInSteps />,
  locked: <LockedSteps />,
  kit: <FirstKitStep />,
  guard: <GuardStep />,
  unlocked: null,
};

/** The app runs on behind the lock screen. What it has to say waits, and ends with its account. */
function useLockedOverlays(running: boolean, isCovered: boolean): void {
  useLayoutEffect(() => {
    if (!isCovered) return undefined;
    toast.dismissAll();
    return locks.add('session');
  }, [isCovered]);

  useEffect(() => {
    if (running && !isCovered) toast.showErrorsWhileLocked();
  }, [running, isCovered]);

  useLayoutEffect(() => {
    if (!running) return undefined;
    return () => {
      toast.dismissAll();
      cancelQuestions();
    };
  }, [running]);
}

/** Shows its children to an unlocked account, and the way there to everyone else. */
export function SessionGate({ children }: PropsWithChildren): ReactNode {
  const { Cover } = useServices();
  const session = useStartedSession();
  const { stage, running } = useSessionState();
  useAutoLock(session);
  useUniversalLinks();
  const step = useUpdateStep() ?? STEPS[stage];
  const isCovered = running && step !== null;
  useLockedOverlays(running, isCovered);
  useTellOfDropped(running && !isCovered);

  return (
    <SessionContext value={session}>
      <OpenAccountContext value={session.open}>
        {running && <Concealable isConcealed={isCovered}>{children}</Concealable>}
        {isCovered ? <Cover>{step}</Cover> : step}
      </OpenAccountContext>
    </SessionContext>
  );
}
