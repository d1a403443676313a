import { wholeLibrary } from '../../library/placeItems';
import { compareNames } from '../../library/sortItems';
import type { OpenWorkspace } from '../../workspaces/openWorkspace';
import type { UploadQueue } from '../queue/queue';
import { uploadsTo } from '../queue/snapshot';
import type { GalleryBinding } from '../queue/savedBatches';
import type { GalleryPlace, Upload } from '../queue/upload';
import { queueAwaited } from './awaitedOriginals';
import { compareContents, type Comparer } from './duplicates';
import { libraryAddress } from './librarySource';
import { fitsSomePlan, sortByLimits, type Allowance, type SortedByLimits } from './limits';
import {
  filesOf,
  isPickedAgain,
  matchSources,
  pathOf,
  replaceWith,
  retryPickedAgain,
  without,
  withoutRepeats,
  type Pair,
} from './pickedAgain';
import { destinationsIn, findSameNameAndSize, findTooDeep, nameEntries } from './placeFiles';
import { emptyFoldersThatFit } from './rememberFolder';
import { isSystemFile, type Picked, type SourceFile } from './source';

export type Sameness = 'equal' | 'unsure' | 'underWay';

/** What a person may be asked. Null is a closed sheet, after which nothing more is queued. */
export interface PickQuestions {
  namesakes(pairs: Pair[]): Promise<'replace' | 'keepBoth' | null>;
  tooDeep(files: SourceFile[], others: number): Promise<'rest' | null>;
  /** With the id of the file that each is a twin of. */
  twins(how: Sameness, fileIds: Map<SourceFile, string>): Promise<'skip' | 'keepBoth' | null>;
  /** Any answer queues them all, and those that do not fit wait for room. */
  overLimit(allowance: Allowance, files: SortedByLimits<SourceFile>): Promise<unknown>;
}

interface Place {
  queue: UploadQueue;
  open: OpenWorkspace;
  folderId: string | null;
}

export interface Picking extends Place, Comparer {
  /** Unknown when offline in someone else's workspace, which leaves the check to the server. */
  allowance(): Promise<Allowance | undefined>;
  ask: PickQuestions;
}

type Check = (picking: Picking, files: SourceFile[]) => Promise<SourceFile[] | null>;

export const labelOf = ({ open, folderId }: Omit<Place, 'queue'>): string =>
  open.library.path(folderId).at(-1)?.name ?? open.workspace.name;

const queuedHere = ({ open, queue }: Place): Upload[] =>
  uploadsTo(queue.snapshot(), open.workspace.id);

/** Whatever is copied from a Library was wanted once already. */
const isWanted = (file: SourceFile): boolean =>
  !isSystemFile(file) || libraryAddress(file) !== null;

export function wantedInOrder(picked: readonly SourceFile[]): SourceFile[] {
  return picked
    .filter(isWanted)
    .map((file) => ({ file, path: pathOf(file) }))
    .sort((one, other) => compareNames(one.path, other.path))
    .map(({ file }) => file);
}

/** Sends uploads whose folder was deleted to another, each below the folders that it was picked in. */
export function redirect(place: Place, uploads: readonly Upload[]): void {
  const { queue, open, folderId } = place;
  const moving = new Set(uploads.map(({ id }) => id));
  const others = queuedHere(place).filter(({ id }) => !moving.has(id));
  const sources = uploads.map(({ id, source }) => ({ ...source, uploadId: id }));
  const entries = nameEntries(open.library, folderId, sources, others);
  const moves = entries.map(({ source, ...entry }) => [source.uploadId, entry] as const);
  queue.redirect(new Map(moves), { folderId, label: labelOf(place) });
}

/** A file that was refused for its folder, picked again, goes where it was picked for. */
function redirectPickedAgain(picking: Picking, files: SourceFile[]): Pair[] {
  const withoutFolder = queuedHere(picking).filter(({ cause }) => cause === 'folder_gone');
  const pairs = matchSources(withoutFolder, files, () => true).filter(isPickedAgain);
  for (const { upload, file } of pairs) picking.queue.holdSource(upload.id, file);
  redirect(
    picking,
    pairs.map(({ upload, file }) => ({ ...upload, source: file })),
  );
  return pairs;
}

export async function askAboutTwins(
  { ask }: Picking,
  files: SourceFile[] | null,
  how: Sameness,
  fileIds: Map<SourceFile, string>,
): Promise<SourceFile[] | null> {
  if (!files || fileIds.size === 0) return files;
  const answer = await ask.twins(how, fileIds);
  return answer && (answer === 'skip' ? without(files, fileIds.keys()) : files);
}

const checkDepth: Check = async ({ open, folderId, ask }, files) => {
  const deep = findTooDeep(open.library, folderId, files);
  if (deep.length === 0) return files;
  const rest = without(files, deep);
  return (await ask.tooDeep(deep, rest.length)) && rest;
};

/** After a stall or a reload, people tend to pick the same files again rather than press Retry. */
const checkQueue: Check = async (picking, picked) => {
  const { queue, open, folderId, ask } = picking;
  const redirected = redirectPickedAgain(picking, picked);
  const rest = without(picked, filesOf(redirected));
  const destinations = destinationsIn(open.library, folderId);
  const found = await retryPickedAgain(queue, queuedHere(picking), rest, destinations);

  const answer = found.namesakes.length > 0 ? await ask.namesakes(found.namesakes) : 'keepBoth';
  if (!answer) return null;
  const replaced = answer === 'replace' ? found.namesakes : [];
  replaceWith(queue, replaced);

  // The other files of a batch that has just been resumed need no question.
  const resumed = [...redirected, ...found.retried, ...replaced];
  const batchIds = new Set(resumed.map(({ upload }) => upload.batchId));
  const delivered = queuedHere(picking).filter(
    ({ batchId, fileId }) => batchIds.has(batchId) && open.library.get(fileId),
  );
  const alongside = found.underWay.filter(({ upload }) => batchIds.has(upload.batchId));
  const files = withoutRepeats(delivered, without(rest, filesOf([...resumed, ...alongside])));
  const repeated = found.underWay.filter(({ upload }) => !batchIds.has(upload.batchId));
  const fileIds = new Map(repeated.map(({ file, upload }) => [file, upload.fileId]));
  return askAboutTwins(picking, files, 'underWay', fileIds);
};

/** Leaves out the files that are too deep, and those that the queue has already. */
export const checkPlace: Check = async (picking, picked) => {
  const files = await checkDepth(picking, picked);
  return files && checkQueue(picking, files);
};

const checkDuplicates: Check = async (picking, files) => {
  const candidates = findSameNameAndSize(picking.open.library, picking.folderId, files);
  const { equal, unsure } = await compareContents(picking, candidates);
  const finishing = await queueAwaited(picking, equal);
  for (const file of finishing) equal.delete(file);
  const rest = await askAboutTwins(picking, without(files, finishing), 'equal', equal);
  return askAboutTwins(picking, rest, 'unsure', unsure);
};

/** The files to queue, each with the cause that blocks it from the start, if one does. */
type Admitted = Map<SourceFile, Upload['cause']>;

export async function checkLimits(picking: Picking, files: SourceFile[]): Promise<Admitted | null> {
  const admitted: Admitted = new Map(files.map((file) => [file, null]));
  const allowance = files.length > 0 && (await picking.allowance());
  if (!allowance) return admitted;
  const sorted = sortByLimits(allowance, files);
  if (sorted.fitting.length === files.length) return admitted;
  for (const file of sorted.noRoom) admitted.set(file, 'storage_full');
  for (const file of sorted.tooLarge) {
    if (fitsSomePlan(file)) admitted.set(file, 'file_too_large');
    else admitted.delete(file);
  }
  return (await picking.ask.overLimit(allowance, sorted)) ? admitted : null;
}

interface BatchExtras {
  emptyFolders?: string[][];
  gallery?: GalleryBinding;
  galleryPlaces?: ReadonlyMap<SourceFile, GalleryPlace>;
  label?: string;
  isFolder?: boolean;
  /** A batch to add the files to, if it is still going. */
  joins?: string;
}

export function queueAdmitted(
  place: Place,
  admitted: Admitted,
  {
    emptyFolders: paths = [],
    gallery,
    galleryPlaces,
    label = labelOf(place),
    isFolder,
    joins,
  }: BatchExtras,
): Promise<string> {
  const { queue, open, folderId } = place;
  const entries = nameEntries(open.library, folderId, [...admitted.keys()], queuedHere(place));
  const emptyFolders = paths.length > 0 ? { folderId, paths } : undefined;
  const lacksHandle = isFolder && entries.every(({ source }) => !source.uri);
  const folderPickedInto = lacksHandle ? folderId : undefined;
  queue.dismissEnded();
  return queue.add(
    { targetId: open.workspace.id, label, emptyFolders, folderPickedInto, gallery },
    entries.map((entry) => ({
      ...entry,
      cause: admitted.get(entry.source),
      galleryPlace: galleryPlaces?.get(entry.source),
    })),
    joins,
  );
}

/** A batch, or only folders to make. Null if a question ended it. */
type Outcome = { batchId: string } | { folders: string[][] } | 'nothingThere' | null;

async function checkAndQueue(picking: Picking, picked: Picked): Promise<Outcome> {
  const emptyFolders = emptyFoldersThatFit(picking.open.library, picking.folderId, picked);
  let files: SourceFile[] | null = wantedInOrder(picked.files);
  if (files.length + emptyFolders.length === 0) return 'nothingThere';

  for (const check of [checkPlace, checkDuplicates]) files = files && (await check(picking, files));
  const admitted = files && (await checkLimits(picking, files));
  if (!admitted) return null;
  if (admitted.size === 0) return { folders: emptyFolders };
  const isFolder = picked.files.some(({ folders }) => folders?.length);
  return { batchId: await queueAdmitted(picking, admitted, { emptyFolders, isFolder }) };
}

/** Asks what needs asking, and queues the rest as one batch. Nothing is encrypted before then. */
export async function queuePicked(picking: Picking, picked: Picked): Promise<Outcome> {
  // Offline, names and depths are judged from as much of the index as this device has.
  await Promise.allSettled([wholeLibrary(picking.open)]);
  return checkAndQueue(picking, picked).finally(() => picking.queue.releaseUnheld(picked.files));
}
