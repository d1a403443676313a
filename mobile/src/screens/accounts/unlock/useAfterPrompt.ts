import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { toast } from '../../../components/feedback/toast';
import { useSession } from '../../../state/accounts/useSession';
import { unlockMessage } from './unlockMessage';

/** Runs an action once the owner has passed Face ID, or whatever else guards this device. */
export function useAfterPrompt(): UseMutationResult<unknown, Error, () => unknown> {
  const session = useSession();
  return useMutation({
    mutationFn: (action) => session.checkPresence().then(action),
    onError(error) {
      const message = unlockMessage(error);
      if (message) toast.errorOnLock(message);
    },
  });
}
