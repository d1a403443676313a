import type { Account } from '@glassine/core/accounts/account';
import { linksToResend, type LinkToResend } from '@glassine/core/team/finishRemovals';
import { loadStudios, type Studio } from '@glassine/core/team/studios';
import { loadTeam, type Teammate } from '@glassine/core/team/team';
import type { Workspace } from '@glassine/core/workspaces/workspace';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { toast } from '../../components/feedback/toast';
import { useAccount, useVault } from '../accounts/useAccount';
import { useWorkspaces } from '../workspaces/useWorkspace';

export const teamKey = ['team'];
export const resendKey = [...teamKey, 'toResend'];

export function useTeammates(): UseQueryResult<Teammate[]> {
  const account = useAccount();
  return useQuery({
    queryKey: [...teamKey, 'teammates'],
    queryFn: async () => (await loadTeam(account)).teammates,
  });
}

export function useStudios(): UseQueryResult<Studio[]> {
  const account = useAccount();
  return useQuery({ queryKey: [...teamKey, 'studios'], queryFn: () => loadStudios(account) });
}

export function useLinksToResend(): LinkToResend[] {
  const vault = useVault();
  return useQuery({ queryKey: resendKey, queryFn: () => linksToResend(vault) }).data ?? [];
}

export const useOwnWorkspaces = (): Workspace[] =>
  useWorkspaces().filter(({ role }) => role === 'owner');

/** Runs any change to a team, then fetches the result. A refusal is shown in a toast. */
export function useTeamChange(): UseMutationResult<
  unknown,
  Error,
  (account: Account) => Promise<unknown>
> {
  const account = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (change) => change(account),
    onError: (error) => toast.error(error),
    onSettled: () => queryClient.invalidateQueries({ queryKey: teamKey }),
    scope: { id: 'team' },
  });
}
