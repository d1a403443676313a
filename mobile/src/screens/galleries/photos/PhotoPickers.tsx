import type { Item } from '@glassine/core/library/item';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUploadToGallery } from '../../../state/galleries/useGalleryUpload';
import { useAttempt } from '../../../state/useAttempt';
import { ItemPickerSheet } from '../../library/ItemPickerSheet';
import { VersionsSheet } from '../../review/VersionsSheet';
import { LeftOutSheet } from './LeftOut';
import { LineUpSheet } from './LineUpSheet';
import { SectionSheet } from './SectionSheet';
import { SwapSheet } from './SwapSheet';
import { AddPhotosSheet } from './AddPhotosSheet';
import { useAddPhotos } from './useAddPhotos';
import { usePhotoActions } from './usePhotoActions';
import type { Photos } from './usePhotos';
import { useReplaceByName } from './useReplaceByName';

export function PhotoPickers({ photos }: { photos: Photos }): ReactNode {
  const { t } = useTranslation('galleries');
  const { editor, openStep, setOpenStep } = photos;
  const { replace, sectionsFor } = usePhotoActions(photos);
  const picker = { workspaceId: editor.open.workspace.id, onClose: () => setOpenStep(null) };
  const attempt = useAttempt();
  const addPhotos = useAddPhotos(photos);
  const replaceByName = useReplaceByName(photos);
  const uploadVersions = useUploadToGallery(editor.open, photos.gallery, { onlyVersions: true });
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
        visible={openStep?.kind === 'add'}
        onPick={addPhotos}
        onUpload={photos.upload}
      />
      <ItemPickerSheet
        {...picker}
        visible={openStep?.kind === 'replace'}
        title={t('photos.replaceTitle')}
        onPick={([item]) =>
          item && openStep?.kind === 'replace' && replace(openStep.file.id, item.id)
        }
      />
      <AddPhotosSheet
        {...picker}
        retouched
        visible={openStep?.kind === 'replaceByName'}
        onUpload={uploadVersions}
        onPick={(items) => (retouched.current = items)}
        onClosed={askToReplace}
      />
      {openStep?.kind === 'versions' && (
        <VersionsSheet photos={photos} photoId={openStep.photoId} />
      )}
      {openStep?.kind === 'section' && (
        <SectionSheet choices={sectionsFor(openStep.items)} onClosed={picker.onClose} />
      )}
      {openStep?.kind === 'lineUp' && <LineUpSheet photos={photos} />}
      {openStep?.kind === 'leftOut' && <LeftOutSheet photos={photos} />}
      {openStep?.kind === 'reviewSwap' && <SwapSheet photos={photos} swap={openStep.swap} />}
    </>
  );
}
