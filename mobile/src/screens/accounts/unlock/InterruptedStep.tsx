import type { ReactNode } from 'react';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { Stack } from '../../../components/Stack';
import { useSession } from '../../../state/accounts/useSession';
import { GateFrame } from '../GateFrame';
import { SignOutLink } from '../SignOutLink';

/** For a device that has signed in, but could not finish setting itself up. */
export function InterruptedStep({ error }: { error?: Error }): ReactNode {
  const session = useSession();
  return (
    <GateFrame>
      <ErrorState error={error} onRetry={() => session.start()} />
      <Stack center>
        <SignOutLink />
      </Stack>
    </GateFrame>
  );
}
