import { registerDevice, unregisterDevice } from '@glassine/core/api/contracts/notifications';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PushPermission } from '../../services/types/notifications';
import { useServices } from '../../services/useServices';
import { useAccount } from '../accounts/useAccount';

/** Read again whenever the app returns to the front, as from the system's Settings. */
export function usePushPermission(): UseQueryResult<PushPermission> {
  const { push } = useServices();
  return useQuery({ queryKey: ['pushPermission'], queryFn: () => push.permission() });
}

/** Keeps the server's token for this session in step with the permission. */
export function useDeviceRegistration(): void {
  const { push } = useServices();
  const { api } = useAccount();
  const { data: permission } = usePushPermission();
  useQuery({
    queryKey: ['pushRegistration', permission],
    enabled: permission === 'granted' || permission === 'denied',
    // Run again on each return to the front, since tokens change and sessions are renewed.
    async queryFn() {
      const device = permission === 'granted' ? await push.register() : null;
      return device ? api.call(registerDevice, { body: device }) : api.call(unregisterDevice);
    },
  });
}
