import { MINUTE } from '@glassine/core/clock';
import {
  changePresets,
  loadPresets,
  STANDARD_PRESETS,
  type Presets,
} from '@glassine/core/presets/presets';
import { isAtLeast } from '@glassine/core/rules/roles';
import type { Member } from '@glassine/core/workspaces/openWorkspace';
import {
  useQuery,
  useQueryClient,
  type FetchQueryOptions,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from '../accounts/useAccount';
import { useWorkspace, useWorkspaces } from '../workspaces/useWorkspace';

export const PRESETS_KEY = ['presets'];

const presetsQuery = (member: Member): FetchQueryOptions<Presets> => ({
  queryKey: [...PRESETS_KEY, member.workspace.ownerId],
  queryFn: () => loadPresets(member),
  staleTime: MINUTE,
});

/** Those of the workspace's owner. */
export const usePresets = (member: Member): UseQueryResult<Presets> =>
  useQuery({ ...presetsQuery(member), enabled: isAtLeast(member.workspace.role, 'editor') });

/** For starting something that the person sees before it goes, and which must open whatever happens. */
export const presetsOrStandard = (client: QueryClient, member: Member): Promise<Presets> =>
  client
    .ensureQueryData({ ...presetsQuery(member), revalidateIfStale: true })
    .catch(() => STANDARD_PRESETS);

/** Settings are one's own, whoever's workspace is open. Every account owns one. */
export function useOwnStudio(): Member {
  const current = useWorkspace();
  const workspace = useWorkspaces().find(({ role }) => role === 'owner') ?? current;
  return { account: useAccount(), workspace };
}

export function useChangePresets(
  owner: Member,
): (change: (saved: Presets) => Presets) => Promise<void> {
  const client = useQueryClient();
  return async (change) =>
    void client.setQueryData(presetsQuery(owner).queryKey, await changePresets(owner, change));
}
