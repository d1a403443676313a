import { MINUTE } from '@glassine/core/clock';
import type { Workspace } from '@glassine/core/workspaces/workspace';
import { keepPreviousData, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';

/** A query for one list made of each workspace's, latest first. Live events keep it fresh. */
export function acrossWorkspaces<Entry extends { workspaceId: string }>(
  key: QueryKey,
  workspaces: readonly Workspace[],
  load: (workspace: Workspace) => Promise<Entry[]>,
  timeOf: (entry: Entry) => number,
): UseQueryOptions<Entry[]> {
  return {
    queryKey: [...key, workspaces.map(({ id, role, keyring }) => [id, role, keyring.keyVersion])],
    staleTime: MINUTE,
    placeholderData: keepPreviousData,
    // The list from before may hold a workspace that has just been lost.
    select: (all) => all.filter((entry) => workspaces.some(({ id }) => id === entry.workspaceId)),
    async queryFn() {
      const lists = await Promise.all(workspaces.map(load));
      return lists.flat().sort((a, b) => timeOf(b) - timeOf(a));
    },
  };
}
