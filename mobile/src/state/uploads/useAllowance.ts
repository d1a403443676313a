import { getAllowance } from '@glassine/core/api/contracts/uploads';
import { SECOND, systemClock } from '@glassine/core/clock';
import type { Allowance } from '@glassine/core/uploads/picking/limits';
import type { Workspace } from '@glassine/core/workspaces/workspace';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAccount } from '../accounts/useAccount';
import { useProfile } from '../accounts/useProfile';

/** On a poor link, files are queued on the last known figures rather than kept waiting. */
const LONGEST_WAIT_MS = 3 * SECOND;

/** Gives the function that finds out how much room a workspace's owner has left. */
export function useAllowance(): (workspace: Workspace) => Promise<Allowance | undefined> {
  const { api } = useAccount();
  const { plan, storageUsed } = useProfile();
  const client = useQueryClient();

  return useCallback(
    async ({ id, role }) => {
      const queryKey = ['allowance', id];
      const controller = new AbortController();
      const stopTimer = systemClock.after(LONGEST_WAIT_MS, () => controller.abort());
      const queryFn = (): Promise<Allowance> =>
        api.call(getAllowance, { params: { id }, signal: controller.signal });
      try {
        return await client.fetchQuery({ queryKey, queryFn, gcTime: Infinity });
      } catch {
        return role === 'owner' ? { plan, storageUsed } : client.getQueryData<Allowance>(queryKey);
      } finally {
        stopTimer();
      }
    },
    [api, client, plan, storageUsed],
  );
}
