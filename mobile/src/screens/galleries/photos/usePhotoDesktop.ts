import type { Item } from '@glassine/core/library/item';
import { PHOTO_SIZES, viewChosen } from '../../../state/library/viewSlice';
import { useAppDispatch, useAppSelector } from '../../../state/store';
import { useGridKeys } from '../../library/desktop/useGridKeys';
import { useItemDrag, type Drag } from '../../library/desktop/useItemDrag';
import { isHeading, type PhotoLine } from './photoLines';
import { NEW_SECTION_TARGET, sectionTarget } from './SectionList';
import { usePhotoActions } from './usePhotoActions';
import type { Photos } from './usePhotos';

export function usePhotoKeys(
  photos: Photos,
  lines: readonly PhotoLine[],
  bringIntoView: (fileId: string) => void,
): void {
  const { editor, review, selection } = photos;
  const { remove, place, chooseSection } = usePhotoActions(photos);
  const dispatch = useAppDispatch();
  const { photoSize } = useAppSelector((state) => state.libraryView);

  function resize(step: -1 | 1): void {
    const next = PHOTO_SIZES[PHOTO_SIZES.indexOf(photoSize) + step];
    if (next) dispatch(viewChosen({ photoSize: next }));
  }

  useGridKeys({
    items: review.files,
    rows: lines.filter((line) => !isHeading(line)),
    selection: editor.canEdit ? selection : undefined,
    bringIntoView,
    shortcutsFor: (chosen) => ({
      '-': () => resize(-1),
      '+': () => resize(1),
      '=': () => resize(1),
      ...(editor.canEdit &&
        chosen.length > 0 && {
          backspace: remove(chosen).onSelect,
          delete: remove(chosen).onSelect,
          m: chooseSection(chosen).onSelect,
          r: place(chosen).onSelect,
        }),
    }),
  });
}

/** Photos are dragged onto another photo's place, or onto the list of sections. */
export function usePhotoDrag(photos: Photos): Drag | undefined {
  const { editor, review, sections, selection, openStep } = photos;
  const { putAt, moveTo, moveToNewSection } = usePhotoActions(photos);

  function drop(items: readonly Item[], targetId: string | null): void {
    const section = sections.find((one) => sectionTarget(one) === targetId);
    if (section) moveTo(items, section.name);
    else if (targetId === NEW_SECTION_TARGET) moveToNewSection(items);
    else if (targetId) putAt(items, targetId);
  }

  return useItemDrag({
    isOn: editor.canEdit && !openStep,
    items: review.files,
    selection,
    // A filtered view does not show the order that a drop among its photos would change.
    targetAt: ({ itemId, folderId }) => folderId ?? (review.isAsArranged ? itemId : undefined),
    onDrop: drop,
  });
}
