import { getSubscription, postPurchase, type Standing } from '@glassine/core/api/contracts/plan';
import { isApiError, isTemporary } from '@glassine/core/api/errors';
import type { Task } from '@glassine/core/background/scheduler';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Billing, Purchase } from '../../services/types/plan';
import { useServices } from '../../services/useServices';
import { useAccount } from '../accounts/useAccount';
import { useProfile, useRefreshProfile } from '../accounts/useProfile';

const KEY = 'subscription';

export function useSubscription(): Standing['subscription'] | undefined {
  const { api } = useAccount();
  const { plan } = useProfile();
  const refreshProfile = useRefreshProfile();
  const agrees = ({ subscription }: Standing): boolean =>
    !subscription || subscription.active === (plan === 'pro');
  const { data } = useQuery({
    queryKey: [KEY, plan],
    async queryFn({ signal }) {
      const standing = await api.call(getSubscription, { signal });
      if (!agrees(standing)) await refreshProfile();
      return standing;
    },
  });
  // The two are fetched apart, and a screen must not say both "Pro ended" and "Pro".
  return data && agrees(data) ? data.subscription : undefined;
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

/** Passes on the purchases that arrive by themselves: renewals, approvals and unfinished ones. */
export function claimPurchases(
  billing: Billing | null,
  claim: (purchase: Purchase) => Promise<unknown>,
): Task<'claimPurchases'> {
  const purchases = new Map<string, Purchase>();
  return {
    name: 'claimPurchases',
    watch(ask) {
      const stop = billing?.onEntitlementChange((purchase) => {
        purchases.set(purchase.id, purchase);
        ask(purchase.id);
      });
      return () => stop?.();
    },
    async run(id) {
      const purchase = purchases.get(id);
      try {
        if (purchase) await claim(purchase);
      } catch (error) {
        // A refused one, such as another account's, stays with the store for that account.
        if (!isApiError(error) || isTemporary(error)) throw error;
      }
    },
  };
}
