import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useNetwork } from '../../services/useNetwork';
import { useServices } from '../../services/useServices';
import { useClaimPurchase } from './useSubscription';

/** Passes on the purchases that arrive by themselves: renewals, approvals and unfinished ones. */
export function PlanProvider({ children }: PropsWithChildren): ReactNode {
  const { billing } = useServices();
  const { online } = useNetwork();
  const claim = useClaimPurchase();

  useEffect(() => {
    if (!online) return;
    // One that fails here stays unfinished, so the store offers it again.
    return billing?.onEntitlementChange((purchase) => void claim(purchase).catch(() => false));
  }, [billing, claim, online]);

  return children;
}
