import type { Gallery } from '@glassine/core/galleries/gallery';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { MenuItem } from '../../services/types/views';
import { useLinks } from '../../state/sharing/useLinks';
import { useAttempt } from '../../state/useAttempt';
import { galleryArchiving } from './archiving';
import { useClientOffer } from './ClientOffer';

/** The entries of a gallery's menu that lead to its client, and into or out of the archive. */
export function useGalleryClientMenu(
  open: OpenWorkspace,
  gallery: Gallery,
): Record<'toClient' | 'archive', MenuItem> {
  const { t } = useTranslation('clients');
  const { navigate } = useAppNavigation();
  const attempt = useAttempt();
  const { client, label, accept } = useClientOffer(open, gallery);
  const links = useLinks().data?.filter(({ firstTargetId }) => firstTargetId === gallery.id);
  const archiving = galleryArchiving(open, gallery, links ?? []);
  return {
    toClient: {
      icon: 'person-outline',
      label: client ? t('offer.open', { name: client.name }) : label,
      onSelect: client ? () => navigate('Client', { id: client.id }) : accept,
    },
    archive: {
      icon: 'archive-outline',
      label: archiving.label,
      onSelect: () => attempt(archiving.run),
    },
  };
}
