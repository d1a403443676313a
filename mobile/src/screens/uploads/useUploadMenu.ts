import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../../services/types/views';
import { useUploads, type Destination } from '../../state/uploads/useUploads';

export const PICKERS = [
  { kind: 'photos', icon: 'images-outline' },
  { kind: 'files', icon: 'document-outline' },
  { kind: 'folder', icon: 'folder-open-outline' },
] as const;

/** The ways to add files to a folder, as rows for a menu. */
export function useUploadMenu(destination: Destination): MenuItem[] {
  const { t } = useTranslation('uploads');
  const { pick } = useUploads();
  return PICKERS.map(({ kind, icon }) => ({
    label: t(`pick.${kind}`),
    icon,
    onSelect: () => void pick(kind, destination),
  }));
}
