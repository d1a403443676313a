import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { useChangePreferences, usePreferences } from '../../state/notifications/usePreferences';

export function GalleryNotificationsRow({ galleryId }: { galleryId: string }): ReactNode {
  const { t } = useTranslation('notifications');
  const muted = usePreferences().data?.mutedGalleryIds;
  const change = useChangePreferences();
  if (!muted) return null;
  return (
    <SwitchRow
      icon="notifications-outline"
      label={t('thisGallery')}
      value={!muted.includes(galleryId)}
      onChange={(on) =>
        change({
          mutedGalleryIds: on ? muted.filter((id) => id !== galleryId) : [...muted, galleryId],
        })
      }
    />
  );
}
