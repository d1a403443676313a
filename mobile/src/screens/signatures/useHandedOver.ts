import { recordHandOver } from '@glassine/core/api/contracts/signatures';
import { useAccount } from '../../state/accounts/useAccount';
import { useRefreshRows } from '../../state/workspaces/useRows';

/** Tells the server that a signer has their link, which starts their reminders. */
export function useHandedOver(): (id: string, seat: number) => Promise<void> {
  const { api } = useAccount();
  const refresh = useRefreshRows();
  return (id, seat) => api.call(recordHandOver, { params: { id, seat } }).then(refresh);
}
