import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { MenuItem } from '../../services/types/views';
import { useAttempt } from '../../state/useAttempt';
import { clientArchiving } from './archiving';
import type { ShownClient } from './page/shownClient';

export function useClientMenu({ open, client, theirs, show }: ShownClient): MenuItem[] {
  const { t } = useTranslation(['clients', 'exporting']);
  const navigation = useAppNavigation();
  const attempt = useAttempt();
  const archiving = clientArchiving(open, client, theirs);
  return [
    { label: t('form.edit'), icon: 'pencil-outline', onSelect: () => show('details') },
    { label: t('make.existing'), icon: 'albums-outline', onSelect: () => show('belongings') },
    { label: t('merge.action'), icon: 'git-merge-outline', onSelect: () => show('merge') },
    {
      label: t('exporting:title'),
      icon: 'download-outline',
      onSelect: () => navigation.navigate('Export', { clientId: client.id }),
    },
    { label: archiving.label, icon: 'archive-outline', onSelect: () => attempt(archiving.run) },
    {
      label: t('remove.action'),
      icon: 'trash-outline',
      destructive: true,
      onSelect: () => show('delete'),
    },
  ];
}
