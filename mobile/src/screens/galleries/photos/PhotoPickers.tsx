import { addItems } from '@glassine/core/galleries/addItems';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemPickerSheet } from '../../library/ItemPickerSheet';
import { usePhotoActions } from './usePhotoActions';
import type { Photos } from './usePhotos';

export function PhotoPickers({ photos }: { photos: Photos }): ReactNode {
  const { t } = useTranslation('galleries');
  const { editor, errand, setErrand, change } = photos;
  const { replace } = usePhotoActions(photos);
  const picker = { workspaceId: editor.open.workspace.id, onClose: () => setErrand(null) };
  return (
    <>
      <ItemPickerSheet
        {...picker}
        multiple
        allowFolders
        visible={errand?.kind === 'add'}
        title={t('create.pick')}
        onPick={(items) => change((now, library) => addItems(now, library, items))}
      />
      <ItemPickerSheet
        {...picker}
        visible={errand?.kind === 'replace'}
        title={t('photos.replaceTitle')}
        onPick={([item]) => item && errand?.kind === 'replace' && replace(errand.file.id, item.id)}
      />
    </>
  );
}
