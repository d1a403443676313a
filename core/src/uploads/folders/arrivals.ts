// What a tied folder's new and changed files are to its gallery, and how they are sent there.
import { fileIdsOf } from '../../galleries/arrangement';
import { loadContents } from '../../galleries/loadGalleries';
import { filesAmong } from '../../library/item';
import { wholeLibrary } from '../../library/placeItems';
import { groupBy } from '../../lists';
import { asVersionOf, findEarlier } from '../galleries/changedFiles';
import { findPossibleCopies, type NewVersion } from '../galleries/planPlaces';
import {
  queueForGallery,
  type GalleryDestination,
  type GalleryPicking,
} from '../galleries/queueForGallery';
import { boundFor, shootFolderOf } from '../galleries/shootFolder';
import { queueAwaited } from '../picking/awaitedOriginals';
import { compareContents } from '../picking/duplicates';
import { fitsSomePlan } from '../picking/limits';
import { destinationsIn, findTooDeep } from '../picking/placeFiles';
import { isSameVersion, type SourceFile } from '../picking/source';
import { isUnfinished, type Upload } from '../queue/upload';
import type { FinishedFile } from './finishedFiles';

/** With a `photo`, it is that photo's new version. */
export interface Arrival extends Partial<NewVersion> {
  file: SourceFile;
  fault?: 'cutShort' | 'tooDeep' | 'tooLarge';
  /** The unfinished upload whose file this one has overwritten. */
  uploadId?: string;
}

export const needsPerson = ({ differs, fault }: Arrival): boolean => Boolean(differs ?? fault);

const canTakeOtherFile = (upload: Upload): boolean =>
  isUnfinished(upload) && upload.status !== 'sending';

const inPlaceOf = ({ source }: Upload, file: SourceFile): SourceFile => ({
  ...file,
  folders: source.folders,
});

/** Files that are in neither list are to be looked at again later. */
export async function sortArrivals(
  picking: GalleryPicking,
  galleryId: string,
  wholeFolder: readonly SourceFile[],
  finished: readonly FinishedFile[],
): Promise<{ arrivals: Arrival[]; settled: SourceFile[] }> {
  const { open, queue, previews } = picking;
  const [{ gallery, arrangement }] = await Promise.all([
    loadContents(open, galleryId),
    open.sync(),
  ]);
  const library = await wholeLibrary(open);
  const to = { id: galleryId, title: gallery.title, isWholeShoot: true };
  const { folderId, newName, pathOf } = shootFolderOf(queue, library, arrangement, to, wholeFolder);
  const paths = new Map(wholeFolder.map((file) => [file, pathOf(file)]));
  const earlier = findEarlier(library, arrangement, folderId, paths);

  const known = filesAmong(library, [...fileIdsOf(arrangement), ...arrangement.leftOutIds]);
  const files = finished.map(({ file }) => file);
  const destinations = destinationsIn(library, folderId);
  const queued = groupBy(boundFor(queue, galleryId), destinations.ofUpload);
  const { equal } = await compareContents(picking, new Map(findPossibleCopies(known, files)));
  await queueAwaited(picking, equal);

  const [arrivals, settled]: [Arrival[], SourceFile[]] = [[], []];
  for (const { file, isCutShort } of finished) {
    const laidOut = { ...file, folders: [...(newName ? [newName] : []), ...pathOf(file)] };
    const upload = queued.get(destinations.ofFile(laidOut))?.at(-1);
    const { photo, isInPlace } = earlier.get(file) ?? {};
    if (upload && isSameVersion(upload.source, file)) {
      if (queue.lacksSource(upload)) queue.retryWith(upload.id, inPlaceOf(upload, file));
      settled.push(file);
    } else if (upload && !canTakeOtherFile(upload)) continue;
    else if (equal.has(file) || (isInPlace && !photo)) {
      if (upload) queue.replaceSource(upload.id, inPlaceOf(upload, file));
      settled.push(file);
    } else {
      const arrival: Arrival = photo ? await asVersionOf(previews, file, photo) : { file };
      if (isCutShort) arrival.fault = 'cutShort';
      if (!fitsSomePlan(file)) arrival.fault = 'tooLarge';
      if (findTooDeep(library, folderId, [laidOut]).length > 0) arrival.fault = 'tooDeep';
      arrivals.push({ ...arrival, uploadId: upload?.id });
    }
  }
  return { arrivals, settled };
}

/** Answers in the way that loses nothing. What needs a person has been kept back before this. */
export const unattended = (picking: GalleryPicking): GalleryPicking => ({
  ...picking,
  onComparing: () => undefined,
  ask: {
    namesakes: async () => 'keepBoth',
    tooDeep: async () => 'rest',
    twins: async (how) => (how === 'unsure' ? 'keepBoth' : 'skip'),
    overLimit: async () => 'rest',
    versions: async () => [],
    loose: async () => 'byCaptureTime',
    sameShoot: async () => 'add',
  },
});

interface Sent {
  batchId?: string;
  queued: SourceFile[];
  /** Given to uploads that were under way. The queue saves that only when their turns come. */
  substituted: SourceFile[];
}

/** Null if a question ended it. */
export async function sendArrivals(
  picking: GalleryPicking,
  to: GalleryDestination,
  arrivals: readonly Arrival[],
): Promise<Sent | null> {
  const { queue, ask } = picking;
  const offered = arrivals.flatMap(({ photo, ...rest }) => (photo ? { ...rest, photo } : []));
  const doubtful = offered.filter(({ differs }) => differs);
  const agreed = doubtful.length > 0 ? await ask.versions(doubtful) : [];
  if (!agreed) return null;
  const accepted = [...offered.filter(({ differs }) => !differs), ...agreed];
  const versions = new Map(accepted.map(({ file, photo }) => [file, photo.id]));

  const overwrites = ({ file, photo, uploadId }: Arrival): boolean =>
    uploadId !== undefined && (!photo || versions.has(file));
  const queued = arrivals.filter((one) => !overwrites(one)).map(({ file }) => file);
  // A file with a new name is a new photo, though it be named after another.
  const asking = { ...picking, ask: { ...ask, versions: async () => [] } };
  const outcome = await queueForGallery(asking, { ...to, isWholeShoot: true, versions }, queued);
  if (!outcome) return null;

  const uploads = new Map(boundFor(queue, to.id).map((upload) => [upload.id, upload]));
  const substituted: SourceFile[] = [];
  for (const { file, uploadId = '' } of arrivals.filter(overwrites)) {
    const upload = uploads.get(uploadId);
    if (!upload || !canTakeOtherFile(upload)) continue;
    queue.replaceSource(uploadId, inPlaceOf(upload, file));
    substituted.push(file);
  }
  return { batchId: outcome === 'nothingThere' ? undefined : outcome.batchId, queued, substituted };
}
