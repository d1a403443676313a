import { restore, type Arrangement, type Replacement } from '@glassine/core/galleries/arrangement';
import type { Rearrange } from '@glassine/core/galleries/editGallery';
import type { Gallery } from '@glassine/core/galleries/gallery';
import type { SourceFile } from '@glassine/core/uploads/picking/source';
import { hasFilesFor } from '@glassine/core/uploads/queue/snapshot';
import { isFile, type FileItem, type Item } from '@glassine/core/library/item';
import type { PlannedCopy } from '@glassine/core/team/copyPlan';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../components/feedback/toast';
import { useArrangement } from '../../../state/galleries/useGalleries';
import type { GalleryEditor } from '../../../state/galleries/useGalleryEditor';
import { useUploadToGallery } from '../../../state/galleries/useGalleryUpload';
import { useAppSelector } from '../../../state/store';
import { useLibrary } from '../../../state/library/useLibrary';
import { useAttempt } from '../../../state/useAttempt';
import { useSelection, type FolderSelection } from '../../library/useSelection';
import { useReview, type Review } from '../../review/useReview';
import { rearrangeOnceAgreed } from './rearrangeOnceAgreed';
import { useHiding, type Hiding } from './useHiding';

export interface ShownSection {
  /** Empty until a new section has been saved. */
  id: string;
  name: string;
  files: FileItem[];
}

/** A photo, and the file that is offered for its place. */
export interface SwapPair {
  old: FileItem;
  offered: PlannedCopy;
}

export interface ProposedSwap {
  pairs: SwapPair[];
  unmatched: FileItem[];
  /** The files are in another workspace. */
  needsCopying: boolean;
}

/** What the editor is waiting for a choice about. */
type OpenStep =
  | { kind: 'add' | 'place' | 'replaceByName' | 'lineUp' | 'leftOut' | 'keepInStep' | 'arrivals' }
  | { kind: 'section'; items: readonly Item[] }
  | { kind: 'replace'; file: FileItem }
  | { kind: 'versions'; photoId: string }
  | { kind: 'reviewSwap'; swap: ProposedSwap };

/** The state of the Photos tab, which its grid, its bar and its pickers share. */
export interface Photos {
  gallery: Gallery;
  editor: GalleryEditor;
  query: UseQueryResult<Arrangement>;
  isLoaded: boolean;
  sections: ShownSection[];
  files: FileItem[];
  selection: FolderSelection;
  hiding: Hiding;
  review: Review;
  openStep: OpenStep | null;
  setOpenStep(openStep: OpenStep | null): void;
  stopSelecting(): void;
  /** Files are on their way to it from this device. */
  isFilling: boolean;
  upload(files: Promise<SourceFile[]>, sectionName?: string): void;
  /** With a message, it is announced with Undo. */
  change(rearrange: Rearrange, message?: string): void;
  /** The same for a form, which stays open if it throws. */
  save(rearrange: Rearrange, message?: string): Promise<void>;
  /** Makes new versions, and announces that with Undo. */
  swap(pairs: Replacement[], message: string): Promise<void>;
}

export function usePhotos(editor: GalleryEditor, gallery: Gallery): Photos {
  const { t } = useTranslation(['common', 'review']);
  const attempt = useAttempt();
  const library = useLibrary(editor.open.workspace.id);
  const query = useArrangement(editor.open, gallery.id);
  const uploadTo = useUploadToGallery(editor.open, gallery);
  const isFilling = useAppSelector(({ uploadQueue }) => hasFilesFor(uploadQueue, gallery.id));
  const { data: arrangement } = query;
  const [openStep, setOpenStep] = useState<OpenStep | null>(null);

  const sections = useMemo(
    () =>
      (arrangement?.sections ?? [])
        .map(({ id = '', name, fileIds }) => ({
          id,
          name,
          files: fileIds.map((id) => library.get(id)).filter(isFile),
        }))
        .filter(({ files }) => files.length > 0),
    [arrangement, library],
  );
  const files = useMemo(() => sections.flatMap((section) => section.files), [sections]);
  const review = useReview(gallery, sections, arrangement);
  const selection = useSelection(review.files);
  if (openStep?.kind === 'place' && !selection.isActive) setOpenStep(null);

  const stopSelecting = (): void => selection.set(null);
  const hiding = useHiding(gallery.id, arrangement, stopSelecting);

  async function save(rearrange: Rearrange, message?: string): Promise<void> {
    stopSelecting();
    const earlier = await rearrangeOnceAgreed(editor, gallery.id, hiding.fileIds, rearrange);
    if (!earlier) return;
    const undo = (): void => change((now) => restore(now, earlier));
    if (message) toast.success(message, { action: { label: t('undo'), onPress: undo } });
  }

  function change(rearrange: Rearrange, message?: string): void {
    attempt(() => save(rearrange, message));
  }

  async function swap(pairs: Replacement[], message: string): Promise<void> {
    stopSelecting();
    const { order } = await editor.replace(pairs);
    const undo = (): void =>
      attempt(() =>
        editor.undoSwaps(pairs, order).then(() => toast.success(t('review:versions.undone'))),
      );
    toast.success(message, { action: { label: t('undo'), onPress: undo } });
  }

  const isLoaded = Boolean(arrangement) && library.isComplete;
  return {
    gallery,
    editor,
    query,
    isLoaded,
    sections,
    files,
    selection,
    hiding,
    review,
    openStep,
    setOpenStep,
    stopSelecting,
    isFilling,
    upload: (picked, name) =>
      uploadTo(picked, arrangement?.sections.find((one) => name && one.name === name)?.id),
    change,
    save,
    swap,
  };
}
