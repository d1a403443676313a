import { isApiError } from '@glassine/core/api/errors';
import { loadInvitation } from '@glassine/core/team/studios';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { useAccount } from '../../state/accounts/useAccount';
import { teamKey } from '../../state/team/useTeam';
import { AbsentPersonPage } from './PersonPage';
import { StudioPage } from './StudioScreen';

function nullIfEnded(error: unknown): null {
  if (isApiError(error, 'not_found')) return null;
  throw error;
}

/** Where an invitation's email leads. */
export function JoinScreen({ route }: ScreenProps<{ token?: string } | undefined>): ReactNode {
  const account = useAccount();
  const token = route.params?.token ?? '';
  const invitation = useQuery({
    queryKey: [...teamKey, 'invitation', token],
    queryFn: () => loadInvitation(account, token).catch(nullIfEnded),
  });
  return invitation.data ? (
    <StudioPage studio={invitation.data} />
  ) : (
    <AbsentPersonPage query={invitation} />
  );
}
