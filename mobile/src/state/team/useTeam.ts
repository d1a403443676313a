import type { MemberLink } from '@glassine/core/api/contracts/team';
import { isReadable, isUnreadable, type Unreadable } from '@glassine/core/api/contracts/unreadable';
import type { Account } from '@glassine/core/accounts/account';
import { linksToResend, type LinkToResend } from '@glassine/core/team/finishRemovals';
import { linksToReview } from '@glassine/core/team/memberLinks';
import { loadStudios, type Studio } from '@glassine/core/team/studios';
import { loadTeam, type Team, type Teammate } from '@glassine/core/team/team';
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
import { useRows } from '../workspaces/useRows';
import { useSavedRead } from '../workspaces/useSavedRead';
import { useWorkspaces } from '../workspaces/useWorkspace';

export const teamKey = ['team'];
export const resendKey = [...teamKey, 'toResend'];

function useTeamQuery<Part>(select: (team: Team) => Part): UseQueryResult<Part> {
  const { userId: subjectId } = useAccount();
  const savedRead = useSavedRead();
  return useQuery({
    queryKey: [...teamKey, 'teammates'],
    queryFn: (query) => savedRead(query, { subjectId, name: 'team', read: loadTeam }),
    select,
  });
}

function useStudiosQuery<Part>(
  select: (all: (Studio | Unreadable)[]) => Part,
): UseQueryResult<Part> {
  const { userId: subjectId } = useAccount();
  const savedRead = useSavedRead();
  return useQuery({
    queryKey: [...teamKey, 'studios'],
    queryFn: (query) => savedRead(query, { subjectId, name: 'studios', read: loadStudios }),
    select,
  });
}

export const useTeammates = (): UseQueryResult<Teammate[]> =>
  useTeamQuery(({ teammates }) => teammates);

export const useStudios = (): UseQueryResult<Studio[]> =>
  useStudiosQuery((all) => all.filter(isReadable));

/** The teammates and studios that those two leave out. */
export function useUnreadablePeople(): Unreadable[] {
  const { data: teammates = [] } = useTeamQuery(({ needNewerApp }) => needNewerApp);
  const { data: studios = [] } = useStudiosQuery((all) => all.filter(isUnreadable));
  return [...teammates.map(({ id }): Unreadable => ({ id, unreadable: 'newer' })), ...studios];
}

/** It leaves out any that has been revoked or replaced since. */
export function useLinksToResend(): LinkToResend[] {
  const vault = useVault();
  const { data: links = [] } = useRows('links');
  const { data: saved = [] } = useQuery({
    queryKey: resendKey,
    queryFn: () => linksToResend(vault),
  });
  return saved.filter(
    ({ linkId }) => !links.some(({ id, revokedAt }) => id === linkId && revokedAt !== null),
  );
}

export function useLinksToReview(): MemberLink[] {
  const account = useAccount();
  const { data: hasHadTeam = false } = useTeamQuery(({ rosters }) => rosters.length > 0);
  const { data: links = [] } = useQuery({
    queryKey: [...teamKey, 'toReview'],
    queryFn: () => linksToReview(account),
    enabled: hasHadTeam,
  });
  return links;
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
