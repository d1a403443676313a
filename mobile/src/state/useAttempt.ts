import { offline } from '@glassine/core/api/errors';
import { useCallback } from 'react';
import { toast } from '../components/feedback/toast';
import { useServices } from '../services/useServices';

/** Starts something that needs the server, and says why if it cannot start or is refused. */
export function useAttempt(): (action: () => unknown) => void {
  const { network } = useServices();
  return useCallback(
    (action) => {
      async function run(): Promise<unknown> {
        if (!network.current().online) throw offline();
        return action();
      }
      run().catch(toast.error);
    },
    [network],
  );
}
