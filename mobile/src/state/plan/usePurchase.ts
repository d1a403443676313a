import { isApiError, isTemporary, offline } from '@glassine/core/api/errors';
import { useMutation } from '@tanstack/react-query';
import { i18n } from '../../locales/i18n';
import type { Billing } from '../../services/types/plan';
import { useServices } from '../../services/useServices';
import { useAccount } from '../accounts/useAccount';
import { useClaimPurchase } from './useSubscription';

type Request = { kind: 'buy'; productId: string } | { kind: 'restore' };
type Outcome = 'pro' | 'cancelled' | 'pending' | 'unconfirmed' | 'nothingToRestore';

interface Purchasing {
  start(request: Request): void;
  underWay: Request['kind'] | undefined;
  /** Why the plan is still Free after the last attempt. */
  notice: { message: string; isFailure: boolean } | undefined;
}

export function usePurchase(billing: Billing, onPro: () => void): Purchasing {
  const { userId } = useAccount();
  const { network } = useServices();
  const claim = useClaimPurchase();

  async function buy(productId: string): Promise<Outcome> {
    const result = await billing.purchase(productId, userId);
    if (result.status !== 'purchased') return result.status;
    try {
      return (await claim(result.purchase)) ? 'pro' : 'unconfirmed';
    } catch (error) {
      // The money is taken by now, so this must not read as a failed payment.
      if (isTemporary(error)) return 'unconfirmed';
      throw error;
    }
  }

  async function restore(): Promise<Outcome> {
    const claimed = await Promise.all((await billing.restore()).map(claim));
    return claimed.includes(true) ? 'pro' : 'nothingToRestore';
  }

  const { mutate, isPending, variables, data, error } = useMutation({
    async mutationFn(request: Request) {
      if (!network.current().online) throw offline();
      return request.kind === 'buy' ? buy(request.productId) : restore();
    },
    onSuccess: (outcome) => outcome === 'pro' && onPro(),
  });

  function describe(): Purchasing['notice'] {
    if (isApiError(error)) return { message: error.message, isFailure: true };
    if (error)
      return {
        message: i18n.t(variables.kind === 'buy' ? 'plan:failed' : 'plan:restoreFailed'),
        isFailure: true,
      };
    if (!data || data === 'pro' || data === 'cancelled') return undefined;
    return { message: i18n.t(`plan:${data}`), isFailure: false };
  }

  return { start: mutate, underWay: isPending ? variables.kind : undefined, notice: describe() };
}
