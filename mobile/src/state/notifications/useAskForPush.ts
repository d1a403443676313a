import { toast } from '../../components/feedback/toast';
import { useServices } from '../../services/useServices';
import { usePushPermission } from './pushPermission';

/** Shows the system's prompt, unless it has been answered before. */
export function useAskForPush(): () => void {
  const { push } = useServices();
  const { refetch } = usePushPermission();

  async function ask(): Promise<void> {
    if ((await push.permission()) === 'undetermined') await push.register().finally(refetch);
  }

  return () => void ask().catch(toast.error);
}
