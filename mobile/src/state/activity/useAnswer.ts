import type { Api } from '@glassine/core/api/transport/client';
import { useQueryClient } from '@tanstack/react-query';
import { useAccount } from '../accounts/useAccount';
import { useRefreshRows } from '../workspaces/useRows';
import { ACTIVITY_KEY } from './news';

/** Makes a call that changes activity, and resolves once the screens show the change. */
export function useAnswer(): (call: (api: Api) => Promise<unknown>) => Promise<void> {
  const { api } = useAccount();
  const client = useQueryClient();
  const refreshRows = useRefreshRows();
  return async (call) => {
    await call(api);
    await Promise.all([refreshRows(), client.invalidateQueries({ queryKey: ACTIVITY_KEY })]);
  };
}
