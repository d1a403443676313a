// Puts a batch's files in its gallery as they reach the Library.
import { putComingFiles } from '../../api/contracts/uploads';
import { isApiError } from '../../api/errors';
import type { Task } from '../../background/scheduler';
import { SECOND } from '../../clock';
import {
  NO_SECTION,
  addSections,
  fileIdsOf,
  photoIdOf,
  type Arrangement,
  type Section,
} from '../../galleries/arrangement';
import { rearrangeGallery } from '../../galleries/editGallery';
import { loadContents } from '../../galleries/loadGalleries';
import { replacePhotos } from '../../galleries/replacePhotos';
import { filesAmong, type FileItem } from '../../library/item';
import type { Tree } from '../../library/library';
import { isDated, timelineOf } from '../../library/timeline';
import { chunks, groupBy } from '../../lists';
import { isStill } from '../../previews/kinds';
import type { OpenWorkspace } from '../../workspaces/openWorkspace';
import type { WorkspaceHub } from '../../workspaces/workspaceHub';
import type { UploadQueue } from '../queue/queue';
import type { Batch, GalleryBinding } from '../queue/savedBatches';
import { isOnItsWay } from '../queue/snapshot';
import { awaitsPlacing, hasFailed, isUnfinished, type Upload } from '../queue/upload';

const SWAPS_PER_SAVE = 1000;

/** Each save rewrites the gallery's whole list, so one waits until the list would grow by this share. */
const LEAST_GROWTH = 0.1;

type Placed = Pick<Upload, 'fileId' | 'galleryPlace'>;

/** For each dated file, the name of the section with the photo that was taken nearest to it. */
function sectionsByCaptureTime(
  { sections, clockShifts }: Arrangement,
  library: Tree,
  fileIds: readonly string[],
): Map<string, string> {
  const dated = (ids: readonly string[], name?: string): { file: FileItem; name?: string }[] =>
    filesAmong(library, ids)
      .filter(isDated)
      .map((file) => ({ file, name }));
  const all = [...sections.flatMap((one) => dated(one.fileIds, one.name)), ...dated(fileIds)];
  const momentOf = timelineOf(
    all.map(({ file }) => file),
    clockShifts,
  );
  const line = all.map(({ file, name }) => ({ id: file.id, at: momentOf(file), name }));
  line.sort((one, other) => one.at - other.at);

  const nearest = new Map<string, { name: string; gap: number }>();
  for (const sweep of [line, [...line].reverse()]) {
    let last: { at: number; name: string } | undefined;
    for (const { id, at, name } of sweep) {
      const gap = Math.abs(at - (last?.at ?? Infinity));
      if (name !== undefined) last = { at, name };
      else if (last && gap < (nearest.get(id)?.gap ?? Infinity)) nearest.set(id, { ...last, gap });
    }
  }
  return new Map([...nearest].map(([id, { name }]) => [id, name]));
}

/**
 * What has become of each of the batch's sections: itself, perhaps renamed, or the one that its
 * earlier photos were moved into. Any other is made, ahead of those that are to follow it.
 */
function withBoundSections(
  arrangement: Arrangement,
  { sections: bound }: GalleryBinding,
  earlier: readonly Placed[],
): { sections: Section[]; names: Map<string, string> } {
  const sections = [...arrangement.sections];
  const names = new Map<string, string>();
  const sentTo = groupBy(earlier, ({ galleryPlace }) => galleryPlace?.sectionId);
  let follower: Section | undefined;
  for (const { id, name } of [...bound].reverse()) {
    const sent = new Set(sentTo.get(id)?.map(({ fileId }) => fileId));
    const found =
      sections.find((section) => section.id === id) ??
      sections.find(({ fileIds }) => fileIds.some((fileId) => sent.has(fileId))) ??
      sections.find((section) => section.name === name);
    const section = found ?? { id, name, fileIds: [] };
    if (!found)
      sections.splice(follower ? sections.indexOf(follower) : sections.length, 0, section);
    names.set(id, section.name);
    follower = section;
  }
  return { sections, names };
}

/** Safe to repeat: a photo that is there stays where it is, and one that was removed stays out. */
export async function addToGallery(
  open: OpenWorkspace,
  gallery: GalleryBinding,
  files: readonly Placed[],
  earlier: readonly Placed[] = [],
): Promise<void> {
  if (files.length === 0) return;
  await rearrangeGallery(open, gallery.id, (arrangement, library) => {
    const leftOut = new Set(arrangement.leftOutIds);
    const wanted = files.filter(({ fileId }) => !leftOut.has(fileId));
    const timed = wanted.flatMap((one) => (one.galleryPlace?.byCaptureTime ? one.fileId : []));
    const byTime = timed.length > 0 ? sectionsByCaptureTime(arrangement, library, timed) : null;
    const { sections, names } = withBoundSections(arrangement, gallery, earlier);
    const nameFor = ({ fileId, galleryPlace }: Placed): string =>
      names.get(galleryPlace?.sectionId ?? '') ?? byTime?.get(fileId) ?? NO_SECTION;
    const added = [...groupBy(wanted, nameFor)].map(([name, some]) => ({
      name,
      fileIds: some.map(({ fileId }) => fileId),
    }));
    return addSections({ ...arrangement, sections }, library, added);
  });
}

/** A version whose photo has left the gallery stays in the Library. Gives those that are new after all. */
async function swapIn(open: OpenWorkspace, id: string, versions: Upload[]): Promise<Upload[]> {
  if (versions.length === 0) return [];
  const [{ arrangement }, library] = await Promise.all([loadContents(open, id), open.sync()]);
  const present = new Map(fileIdsOf(arrangement).map((one) => [photoIdOf(arrangement, one), one]));
  const known = new Set([...present.values(), ...arrangement.leftOutIds]);
  const pairs = versions.flatMap(({ fileId: newFileId, galleryPlace }) => {
    const oldFileId = present.get(galleryPlace?.versionOf ?? '');
    return oldFileId && !known.has(newFileId) && library.get(newFileId)
      ? { oldFileId, newFileId }
      : [];
  });
  for (const some of chunks(pairs, SWAPS_PER_SAVE)) await replacePhotos(open, id, some);
  return versions.filter(({ supersededId }) => supersededId && !known.has(supersededId));
}

const isVersion = ({ galleryPlace }: Upload): boolean => galleryPlace?.versionOf !== undefined;

/** The gallery was deleted, or may no longer be edited. The files are in the Library all the same. */
function ignoreLostGallery(error: unknown): void {
  if (!isApiError(error) || ![403, 404].includes(error.status)) throw error;
}

/** Says what the gallery has yet to be given, so that no client takes a ZIP without it for whole. */
async function reportComing(queue: UploadQueue, open: OpenWorkspace, batch: Batch): Promise<void> {
  const coming = batch.uploads.filter((upload) => isOnItsWay(upload) && !isVersion(upload));
  if (!batch.gallery || (coming.length === 0 && !batch.isExpected)) return;
  const bySection = groupBy(coming, ({ galleryPlace }) => galleryPlace?.sectionId ?? null);
  const sections = [...bySection].map(([id, some]) => {
    const photos = some.filter(({ source }) => isStill(source)).length;
    return { id, photos, others: some.length - photos };
  });
  const params = { id: batch.gallery.id, batchId: batch.id };
  await queue.markExpected(batch, true);
  await open.account.api
    .call(putComingFiles, { params, body: { sections } })
    .catch(ignoreLostGallery);
  await queue.markExpected(batch, coming.length > 0);
}

async function placeBatch(queue: UploadQueue, open: OpenWorkspace, batch: Batch): Promise<void> {
  const { gallery, uploads } = batch;
  const due = uploads.filter(awaitsPlacing);
  if (!gallery) return;
  try {
    const unswapped = await swapIn(open, gallery.id, due.filter(isVersion));
    const added = [...due.filter((upload) => !isVersion(upload)), ...unswapped];
    await addToGallery(
      open,
      gallery,
      added,
      uploads.filter(({ isPlaced }) => isPlaced),
    );
  } catch (error) {
    ignoreLostGallery(error);
  }
  queue.markPlaced(due);
  await reportComing(queue, open, batch);
}

/** Changes when more files are worth a save. */
function progressOf({ uploads }: Batch, isHeld: boolean): string | null {
  const due = uploads.filter(awaitsPlacing);
  const placed = uploads.filter(({ isPlaced }) => isPlaced).length;
  const isComing = (one: Upload): boolean =>
    one.stage === 'pictures' && isUnfinished(one) && !hasFailed(one);
  const mayWait = !isHeld && due.length < placed * LEAST_GROWTH && uploads.some(isComing);
  return due.length === 0 || mayWait ? null : `${placed + due.length} ${due.at(-1)?.fileId}`;
}

/** Changes when files join the batch or are cancelled. */
const sizeOf = ({ uploads }: Batch): string =>
  `${uploads.length} ${uploads.filter(({ status }) => status === 'cancelled').length}`;

export function placeUploads(
  queue: UploadQueue,
  hub: Pick<WorkspaceHub, 'open'>,
): Task<'placeUploads'> {
  return {
    name: 'placeUploads',
    restMs: SECOND,
    watch(ask) {
      const askedAt = new WeakMap<Batch, string>();
      const counted = new WeakMap<Batch, string>();
      function look(isHeld: boolean): void {
        for (const batch of queue.galleryBatches()) {
          const progress = progressOf(batch, isHeld);
          const size = sizeOf(batch);
          const isDue = progress !== null && progress !== askedAt.get(batch);
          if (!isDue && size === counted.get(batch)) continue;
          if (isDue) askedAt.set(batch, progress);
          counted.set(batch, size);
          ask(batch.id);
        }
      }
      look(true);
      return queue.subscribe(({ hold }) => look(hold !== null));
    },
    async run(batchId) {
      const batch = queue.galleryBatches().find(({ id }) => id === batchId);
      const open = batch && hub.open(batch.targetId);
      if (batch && open) await placeBatch(queue, open, batch);
    },
  };
}
