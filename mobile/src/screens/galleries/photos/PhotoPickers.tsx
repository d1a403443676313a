import type { Item } from '@glassine/core/library/item';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../../state/useAttempt';
import { ItemPickerSheet } from '../../library/ItemPickerSheet';
import { VersionsSheet } from '../../review/VersionsSheet';
import { SectionSheet } from './SectionSheet';
import { SwapSheet } from './SwapSheet';
import { AddPhotosSheet } from './AddPhotosSheet';
import { useAddPhotos } from './useAddPhotos';
import { usePhotoActions } from './usePhotoActions';
import type { Photos } from './usePhotos';
import { useReplaceByName } from './useReplaceByName';

export function PhotoPickers({ photos }: { photos: Photos }): ReactNode {
  const { t } = useTranslation('galleries');
  const { editor, errand, setErrand } = photos;
  const { replace, sectionsFor } = usePhotoActions(photos);
  const picker = { workspaceId: editor.open.workspace.id, onClose: () => setErrand(null) };
  const attempt = useAttempt();
  const addPhotos = useAddPhotos(photos);
  const replaceByName = useReplaceByName(photos);
  const retouched = useRef<Item[]>([]);

  // A phone cannot show the pairs while the picker is still leaving.
  function askToReplace(): void {
    const items = retouched.current.splice(0);
    const [first] = items;
    if (first)
      attempt(() =>
        replaceByName(
          items.map(({ id }) => id),
          first.workspaceId,
        ),
      );
  }

  return (
    <>
      <AddPhotosSheet
        {...picker}
        visible={errand?.kind === 'add'}
        onPick={addPhotos}
        onUpload={photos.upload}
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
        anyWorkspace
        visible={errand?.kind === 'replaceByName'}
        title={t('retouched.pick')}
        onPick={(items) => (retouched.current = items)}
        onClosed={askToReplace}
      />
      {errand?.kind === 'versions' && <VersionsSheet photos={photos} photoId={errand.photoId} />}
      {errand?.kind === 'section' && (
        <SectionSheet choices={sectionsFor(errand.items)} onClosed={picker.onClose} />
      )}
      {errand?.kind === 'reviewSwap' && <SwapSheet photos={photos} swap={errand.swap} />}
    </>
  );
}
