import type { Api } from '@glassine/core/api/transport/client';
import { useQueryClient } from '@tanstack/react-query';
import { useAccount } from '../accounts/useAccount';
import { ACTIVITY_KEY } from './news';

/** Makes a call that changes activity, and resolves once the screens show the change. */
export function useAnswer(): (call: (api: Api) => Promise<unknown>) => Promise<void> {
  const { api } = useAccount();
  const client = useQueryClient();
  return async (call) => {
    await call(api);
    await client.invalidateQueries({ queryKey: ACTIVITY_KEY });
  };
}
