import { newSeed, seedFrom } from '@glassine/core/crypto/formSeed';
import { MAX_TITLE_LENGTH, galleryTitle, type Gallery } from '@glassine/core/galleries/gallery';
import type { Arrangement } from '@glassine/core/galleries/arrangement';
import {
  queueForGallery,
  type GalleryDestination,
} from '@glassine/core/uploads/galleries/queueForGallery';
import { pickedFolderName } from '@glassine/core/uploads/galleries/shootFolder';
import type { SourceFile } from '@glassine/core/uploads/picking/source';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { StackActions } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { toast } from '../../components/feedback/toast';
import { prompt } from '../../components/sheet/ask';
import { i18n } from '../../locales/i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../services/useServices';
import { unlessDropped } from '../uploads/droppedPicks';
import { useUploads, type Uploads } from '../uploads/useUploads';
import { useRefreshRows } from '../workspaces/useRows';
import { useOpenWorkspace } from '../workspaces/useWorkspace';
import { arrangementKey } from './useGalleries';

/** Takes files from a picker or a drop, and shows its own errors. */
export type UploadToGallery = (files: Promise<SourceFile[]>, sectionId?: string) => void;

async function upload(
  { queue, pickingFor }: Uploads,
  open: OpenWorkspace,
  to: GalleryDestination,
  files: SourceFile[],
): Promise<string | undefined> {
  const outcome = await unlessDropped(queue, () =>
    queueForGallery(pickingFor(open, to.title), to, files),
  );
  if (outcome === 'nothingThere') toast.info(i18n.t('uploads:nothingForGallery'));
  if (outcome === 'nothingThere' || outcome === null) return undefined;
  if (outcome.unchanged > 0) toast.info(i18n.t('uploads:unchanged', { count: outcome.unchanged }));
  const { unmatched = [] } = outcome;
  if (unmatched[0]) {
    const facts = { count: unmatched.length, name: unmatched[0].name };
    toast.info(i18n.t('galleries:retouched.unmatched', facts), {
      description: i18n.t('galleries:retouched.naming'),
    });
  }
  return outcome.galleryId;
}

const whenPicked =
  (work: (files: SourceFile[], sectionId?: string) => Promise<unknown>): UploadToGallery =>
  (picked, sectionId) =>
    void picked.then((files) => files.length > 0 && work(files, sectionId)).catch(toast.error);

export function useUploadToGallery(
  open: OpenWorkspace,
  { id, title }: Gallery,
  { onlyVersions = false } = {},
): UploadToGallery {
  const uploads = useUploads();
  const { network } = useServices();
  const client = useQueryClient();
  return whenPicked((files, sectionId) => {
    const lastSeen = client.getQueryData<Arrangement>(arrangementKey(id));
    const arrangement = network.current().online ? undefined : lastSeen;
    return upload(uploads, open, { id, title, sectionId, arrangement, onlyVersions }, files);
  });
}

/** A folder names its gallery, so only loose photos need a question. */
async function titleFor(files: SourceFile[], initialValue?: string): Promise<string | null> {
  const named = galleryTitle.safeParse(pickedFolderName(files)?.slice(0, MAX_TITLE_LENGTH));
  if (named.success) return named.data;
  const t = i18n.getFixedT(null, 'galleries');
  return prompt({
    title: t('create.action'),
    label: t('design.title'),
    initialValue,
    schema: galleryTitle,
    confirmLabel: t('create.confirm'),
  });
}

/** Makes a Library folder and a gallery of the files, and opens the gallery. */
export function useUploadNewGallery(onMade?: (id: string) => Promise<void>): UploadToGallery {
  const open = useOpenWorkspace();
  const uploads = useUploads();
  const navigation = useAppNavigation();
  const refresh = useRefreshRows();
  const [seed, setSeed] = useState(() => newSeed(open.account.primitives));
  const unsavedTitle = useRef<string>(undefined);
  return whenPicked(async (files) => {
    const title = await titleFor(files, unsavedTitle.current);
    if (title === null) return uploads.queue.releaseUnheld(files);
    unsavedTitle.current = title;
    const id = await upload(
      uploads,
      open,
      { title, seed: seedFrom(seed, open.workspace.id) },
      files,
    );
    unsavedTitle.current = undefined;
    setSeed(newSeed(open.account.primitives));
    if (!id) return;
    await Promise.all([refresh(), onMade?.(id)]);
    navigation.dispatch(StackActions.push('Gallery', { id }));
  });
}
