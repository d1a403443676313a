import { getSubscription, postPurchase, type Standing } from '@glassine/core/api/contracts/plan';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Purchase } from '../../services/types/plan';
import { useServices } from '../../services/useServices';
import { useAccount } from '../accounts/useAccount';
import { useProfile, useRefreshProfile } from '../accounts/useProfile';

const KEY = 'subscription';

export function useSubscription(): Standing['subscription'] | undefined {
  const { api } = useAccount();
  const { plan } = useProfile();
  return useQuery({
    queryKey: [KEY, plan],
    queryFn: ({ signal }) => api.call(getSubscription, { signal }),
  }).data?.subscription;
}

/** Hands a purchase to the server, and only then lets the store forget it. True if Pro is on. */
export function useClaimPurchase(): (purchase: Purchase) => Promise<boolean> {
  const { api } = useAccount();
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const refreshProfile = useRefreshProfile();
  return useCallback(
    async (purchase) => {
      const { subscription } = await api.call(postPurchase, {
        body: { store: purchase.store, proof: purchase.proof },
      });
      await billing?.finish(purchase);
      await Promise.all([refreshProfile(), queryClient.invalidateQueries({ queryKey: [KEY] })]);
      return subscription?.active ?? false;
    },
    [api, billing, queryClient, refreshProfile],
  );
}
