import {
  NO_SECTION,
  moveOnto,
  moveToSection,
  removeFiles,
  sectionName,
} from '@glassine/core/galleries/arrangement';
import { CENTRE } from '@glassine/core/galleries/cover';
import { isFile, type FileItem, type Item } from '@glassine/core/library/item';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../components/feedback/toast';
import { prompt } from '../../../components/sheet/ask';
import type { MenuItem } from '../../../services/types/views';
import { useUploads } from '../../../state/uploads/useUploads';
import { useAttempt } from '../../../state/useAttempt';
import type { ViewerAction } from '../../../state/viewer/useViewer';
import { selectionOf } from '../../library/selection';
import { countAndName, shortened } from '../../library/shortened';
import type { Photos } from './usePhotos';
import { useReplaceByName } from './useReplaceByName';

interface PhotoActions {
  place(items: readonly Item[]): ViewerAction;
  remove(items: readonly Item[]): ViewerAction;
  chooseSection(items: readonly Item[]): ViewerAction;
  moveTo(items: readonly Item[], sectionName: string): void;
  moveToNewSection(items: readonly Item[]): void;
  /** Puts these photos where another is. */
  putAt(items: readonly Item[], targetId: string): void;
  /** Everything that can be done to these photos. */
  menuFor(items: readonly Item[]): ViewerAction[];
  sectionsFor(items: readonly Item[]): MenuItem[];
  replace(oldFileId: string, newFileId: string): void;
}

const idsOf = (items: readonly Item[]): string[] => items.map(({ id }) => id);

export function usePhotoActions(photos: Photos): PhotoActions {
  const { editor, sections, selection, hiding, review, setOpenStep, stopSelecting, change } =
    photos;
  const { t } = useTranslation(['galleries', 'common', 'catalogue', 'review']);
  const attempt = useAttempt();
  const uploads = useUploads();
  const replaceByName = useReplaceByName(photos);

  const announce = (message: string, edit: () => Promise<unknown>): void => {
    stopSelecting();
    attempt(() => edit().then(() => toast.success(message)));
  };

  const replace = (oldFileId: string, newFileId: string): void =>
    attempt(() => photos.swap([{ oldFileId, newFileId }], t('photos.replaced')));

  async function uploadReplacement({ id, workspaceId, parentId }: FileItem): Promise<void> {
    const { picked, fileIds } = await uploads.pick('photos', { workspaceId, folderId: parentId });
    if (!fileIds[0]) return;
    if (picked > 1) await replaceByName(fileIds, workspaceId);
    else replace(id, fileIds[0]);
  }

  const place = (items: readonly Item[]): ViewerAction => ({
    label: t('photos.place'),
    icon: 'move-outline',
    onSelect() {
      selection.set(selectionOf(items));
      setOpenStep({ kind: 'place' });
    },
  });

  const putAt = (items: readonly Item[], targetId: string): void =>
    change((now) => moveOnto(now, idsOf(items), targetId));

  const remove = (items: readonly Item[]): ViewerAction => ({
    label: t('photos.remove'),
    icon: 'remove-circle-outline',
    destructive: true,
    onSelect: () =>
      change((now) => removeFiles(now, idsOf(items)), t('photos.removed', countAndName(items))),
  });

  function forOne(file: FileItem): ViewerAction[] {
    const cover: ViewerAction = {
      label: t('photos.useAsCover'),
      icon: 'image-outline',
      onSelect: () =>
        announce(t('photos.coverSet'), () =>
          editor.restyle({ coverFileId: file.id, focalPoint: CENTRE }),
        ),
    };
    const versions: ViewerAction = {
      label: t('review:versions.title'),
      icon: 'layers-outline',
      onSelect: () => setOpenStep({ kind: 'versions', photoId: review.photoIdOf(file.id) }),
    };
    return [
      ...(file.pictures.preview ? [cover] : []),
      ...((review.tallyOf(file.id)?.versions ?? 1) > 1 ? [versions] : []),
      {
        label: t('photos.replace'),
        icon: 'swap-horizontal-outline',
        onSelect: () => setOpenStep({ kind: 'replace', file }),
      },
      {
        label: t('photos.replaceByUpload'),
        icon: 'cloud-upload-outline',
        onSelect: () => attempt(() => uploadReplacement(file)),
      },
    ];
  }

  const saveMove = (items: readonly Item[], name: string): Promise<void> =>
    photos.save(
      (now, library) => moveToSection(now, library, idsOf(items), name),
      t('catalogue:sections.moved', {
        ...countAndName(items),
        section: shortened(name) || t('sections.none'),
      }),
    );

  const moveTo = (items: readonly Item[], name: string): void =>
    attempt(() => saveMove(items, name));

  const moveToNewSection = (items: readonly Item[]): void =>
    void prompt({
      title: t('sections.create'),
      label: t('sections.name'),
      schema: sectionName,
      confirmLabel: t('common:save'),
      onSubmit: (name) => saveMove(items, name),
    });

  const chooseSection = (items: readonly Item[]): ViewerAction => ({
    label: t('sections.moveTo'),
    icon: 'list-outline',
    onSelect: () => setOpenStep({ kind: 'section', items }),
  });

  function sectionsFor(items: readonly Item[]): MenuItem[] {
    const names = new Set([NO_SECTION, ...sections.map(({ name }) => name)]);
    return [
      { label: t('sections.create'), icon: 'add', onSelect: () => moveToNewSection(items) },
      ...Array.from(names, (name) => ({
        label: name || t('sections.none'),
        onSelect: () => moveTo(items, name),
      })),
    ];
  }

  function menuFor(items: readonly Item[]): ViewerAction[] {
    const [first, second] = items;
    return [
      ...(isFile(first) && !second ? forOne(first) : []),
      hiding.toggle(items.map(hiding.asPhoto)),
      chooseSection(items),
      place(items),
      remove(items),
    ];
  }

  return {
    place,
    remove,
    chooseSection,
    moveTo,
    moveToNewSection,
    putAt,
    menuFor,
    sectionsFor,
    replace,
  };
}
