import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../../state/useAttempt';
import { ItemPickerSheet } from '../../library/ItemPickerSheet';
import { useAddPhotos } from './useAddPhotos';
import { usePhotoActions } from './usePhotoActions';
import type { Photos } from './usePhotos';
import { useReplaceByName } from './useReplaceByName';

export function PhotoPickers({ photos }: { photos: Photos }): ReactNode {
  const { t } = useTranslation('galleries');
  const { editor, errand, setErrand } = photos;
  const { replace } = usePhotoActions(photos);
  const picker = { workspaceId: editor.open.workspace.id, onClose: () => setErrand(null) };
  const attempt = useAttempt();
  const addPhotos = useAddPhotos(photos);
  const replaceByName = useReplaceByName(photos);
  const retouchedIds = useRef<string[]>([]);

  // A phone cannot show the question while the picker is still leaving.
  function askToReplace(): void {
    const ids = retouchedIds.current.splice(0);
    if (ids.length > 0) attempt(() => replaceByName(ids));
  }

  return (
    <>
      <ItemPickerSheet
        {...picker}
        multiple
        allowFolders
        visible={errand?.kind === 'add'}
        title={t('create.pick')}
        onPick={addPhotos}
      />
      <ItemPickerSheet
        {...picker}
        visible={errand?.kind === 'replace'}
        title={t('photos.replaceTitle')}
        onPick={([item]) => item && errand?.kind === 'replace' && replace(errand.file.id, item.id)}
      />
      <ItemPickerSheet
        {...picker}
        multiple
        allowFolders
        visible={errand?.kind === 'replaceByName'}
        title={t('retouched.pick')}
        onPick={(items) => (retouchedIds.current = items.map(({ id }) => id))}
        onClosed={askToReplace}
      />
    </>
  );
}
