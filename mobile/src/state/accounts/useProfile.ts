import { CACHED_PROFILE } from '@glassine/core/accounts/DeviceSession';
import { getProfile, type Profile } from '@glassine/core/api/contracts/accounts';
import { SECOND } from '@glassine/core/clock';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useOpenAccount } from './useAccount';

const queryKey = ['profile'];

/** The last profile that this device saw, so it is there offline too. */
export function useProfile(): Profile {
  const { account, vault, profile } = useOpenAccount();
  return useQuery({
    queryKey,
    async queryFn({ signal }) {
      const fresh = await account.api.call(getProfile, { signal });
      await vault.setJson(CACHED_PROFILE, fresh);
      return fresh;
    },
    initialData: profile,
    initialDataUpdatedAt: 0,
    staleTime: 2 * SECOND,
  }).data;
}

export function useRefreshProfile(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(() => queryClient.invalidateQueries({ queryKey }), [queryClient]);
}
