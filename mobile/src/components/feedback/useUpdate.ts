import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/useServices';
import { toast } from './toast';

/** For a button beside something that needs a newer app. */
export function useUpdate(): () => Promise<void> {
  const { t } = useTranslation('accounts');
  const { updater } = useServices();
  return () => updater.update().catch(() => toast.error(t('update.noStore')));
}
