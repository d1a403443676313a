import { claimInvitation } from '@glassine/core/api/contracts/team';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { useAccount } from '../../state/accounts/useAccount';
import { AbsentPersonPage } from './PersonPage';
import { StudioScreen } from './StudioScreen';

/** Where an invitation's email leads. */
export function JoinScreen({ route }: ScreenProps<{ token?: string } | undefined>): ReactNode {
  const { api } = useAccount();
  const token = route.params?.token ?? '';
  const claim = useQuery({
    queryKey: ['invitation', token],
    queryFn: () => api.call(claimInvitation, { body: { token } }),
    staleTime: Infinity,
  });
  return claim.data ? (
    <StudioScreen route={{ params: claim.data }} />
  ) : (
    <AbsentPersonPage query={claim} />
  );
}
