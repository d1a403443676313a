import { ApiError } from '@glassine/core/api/errors';
import type { ReactNode } from 'react';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { Stack } from '../../../components/Stack';
import { useSession, useSessionState } from '../../../state/accounts/useSession';
import { GateFrame } from '../GateFrame';
import { SignOutLink } from '../SignOutLink';

/** For a device that has signed in, but could not finish setting itself up. */
export function InterruptedStep(): ReactNode {
  const session = useSession();
  const { failure } = useSessionState();
  const error = failure && new ApiError(failure.status, failure.code, failure.message);
  return (
    <GateFrame>
      <ErrorState error={error} onRetry={() => session.start()} />
      <Stack center>
        <SignOutLink />
      </Stack>
    </GateFrame>
  );
}
