import { idFrom, nextSeed, type FormSeed } from '../../crypto/formSeed';
import { requireWithinLimits } from '../../galleries/addItems';
import {
  EMPTY_ARRANGEMENT,
  fileIdsOf,
  photoIdOf,
  type Arrangement,
} from '../../galleries/arrangement';
import { dayOfShoot } from '../../galleries/dateline';
import { createGallery } from '../../galleries/editGallery';
import type { Gallery } from '../../galleries/gallery';
import { loadContents } from '../../galleries/loadGalleries';
import { filesAmong } from '../../library/item';
import { createFolder, folderIdFrom } from '../../library/createFolder';
import type { Tree } from '../../library/library';
import { wholeLibrary } from '../../library/placeItems';
import { groupBy } from '../../lists';
import { loadGranter } from '../../sharing/granter';
import { loadPresets } from '../../presets/presets';
import { isStill, kindOf } from '../../previews/kinds';
import type { Previews } from '../../previews/previews';
import { queueAwaited } from '../picking/awaitedOriginals';
import { compareContents } from '../picking/duplicates';
import { without } from '../picking/pickedAgain';
import { findSameNameAndSize } from '../picking/placeFiles';
import {
  askAboutTwins,
  checkLimits,
  checkPlace,
  queueAdmitted,
  wantedInOrder,
  type PickQuestions,
  type Picking,
} from '../picking/queuePicked';
import type { SourceFile } from '../picking/source';
import type { GalleryBinding } from '../queue/savedBatches';
import type { GalleryPlace, Upload } from '../queue/upload';
import { asVersionOf, findEarlier } from './changedFiles';
import { findBegun, findMade } from './droppedAgain';
import { addToGallery } from './placeUploads';
import {
  asItems,
  findNewVersions,
  findPossibleCopies,
  findSpareRaws,
  planSections,
  type NewVersion,
} from './planPlaces';
import { boundFor, pickedFolderName, shootFolderOf } from './shootFolder';

/** How many photos are read for a new gallery's date. */
const DATED_BY = 5;

/** As with the other questions, null is a closed sheet, after which nothing more is queued. */
interface GalleryQuestions extends PickQuestions {
  /** Answers with those that are to be new versions. The others become new photos. */
  versions(found: NewVersion[]): Promise<NewVersion[] | null>;
  /** About files that came in no folder, when the gallery has sections. */
  loose(files: SourceFile[]): Promise<'byCaptureTime' | 'noSection' | null>;
  /** About a folder that is picked for a new gallery, when it has this one already. */
  sameShoot(gallery: Gallery): Promise<'add' | 'another' | null>;
}

export interface GalleryPicking extends Omit<Picking, 'folderId'> {
  previews: Pick<Previews, 'captureTime' | 'metadata'>;
  ask: GalleryQuestions;
}

export interface GalleryDestination {
  /** Left out, a gallery is made. */
  id?: string;
  title: string;
  /** The same at each try, so that one after a failure takes over the empty gallery that it left. */
  seed?: FormSeed;
  /** As the device last saw it, which lets files be queued offline. */
  arrangement?: Arrangement;
  /** Takes all the new photos, whichever folders they came in. */
  sectionId?: string;
  /** The picked folder stands for the whole gallery, and is no new section of it. */
  isWholeShoot?: boolean;
  /** Files that are known to be new versions, with their photos' present files. Nothing is asked. */
  versions?: ReadonlyMap<SourceFile, string>;
  /** A picture that matches no photo is not sent. */
  onlyVersions?: boolean;
  /** An earlier batch for this gallery, which takes the files if it is still going. */
  joins?: string;
}

export interface GalleryOutcome {
  /** Missing if there was nothing to make a gallery of. */
  galleryId?: string;
  /** Missing if nothing new had to be sent. */
  batchId?: string;
  /** How many files the gallery has, or once had, whole and exactly as they are. */
  unchanged: number;
  /** What `onlyVersions` kept out. */
  unmatched?: SourceFile[];
}

/** A pick, with each file as it will lie in the Library. */
interface GalleryPick extends GalleryPicking, Pick<Picking, 'folderId'> {
  to: GalleryDestination;
  isFolder: boolean;
  arrangement: Arrangement;
  /** The shoot's folder, if that has yet to be made. */
  newName?: string;
  /** Each file's folders below the shoot's. */
  paths: Map<SourceFile, string[]>;
  versions: Map<SourceFile, string>;
}

export const isForPage = (file: SourceFile): boolean => kindOf(file) !== 'other';

/** A shoot that is dropped again carries on into the gallery that it began, or is offered its own. */
async function settleDestination(
  { queue, open, ask }: GalleryPicking,
  asked: GalleryDestination,
  files: readonly SourceFile[],
): Promise<GalleryDestination | null> {
  if (asked.id) return asked;
  const begun = await findBegun(queue, open, files);
  const { gallery, arrangement } = begun ?? (await findMade(open, files)) ?? {};
  if (!gallery) return asked;
  const { id, title } = gallery;
  if (begun) return { id, title, arrangement };
  const answer = await ask.sameShoot(gallery);
  return answer && (answer === 'add' ? { id, title, isWholeShoot: true } : asked);
}

/** What an earlier try made may have been put to use since, and must not get another shoot's photos. */
async function unusedSeed(picking: GalleryPicking, seed: FormSeed): Promise<FormSeed> {
  const { open } = picking;
  await Promise.all([open.sync(), open.rows.sync()]);
  const folder = open.confirmed(folderIdFrom(seed));
  const gallery = open.rows.get('galleries', idFrom(seed, 'gallery'));
  const isFolderUsed =
    folder &&
    (folder.deletedAt !== null ||
      folder.parentId !== null ||
      open.library.children(folder.id).length > 0 ||
      (await loadGranter(open.account, open.workspace)).isShared([folder.id]));
  const isGalleryUsed =
    gallery &&
    (gallery.itemCount > 0 ||
      gallery.publishedAt !== null ||
      boundFor(picking.queue, gallery.id).length > 0);
  return isFolderUsed || isGalleryUsed ? unusedSeed(picking, nextSeed(seed)) : seed;
}

async function layOut(
  picking: GalleryPicking,
  asked: GalleryDestination,
  files: readonly SourceFile[],
): Promise<GalleryPick> {
  const { open, queue } = picking;
  const seed = !asked.id && asked.seed ? await unusedSeed(picking, asked.seed) : undefined;
  const to = { ...asked, seed };
  const leftOverId = seed && folderIdFrom(seed);
  const library: Tree = {
    ...open.library,
    children: (id) => open.library.children(id).filter((item) => item.id !== leftOverId),
  };
  const arrangement =
    to.arrangement ?? (to.id ? (await loadContents(open, to.id)).arrangement : EMPTY_ARRANGEMENT);
  const { folderId, newName, pathOf } = shootFolderOf(queue, library, arrangement, to, files);
  const pick: GalleryPick = {
    ...picking,
    ...{ to, arrangement, folderId, newName },
    isFolder: pickedFolderName(files) !== undefined,
    paths: new Map(),
    versions: new Map(),
  };
  for (const picked of files) {
    const path = pathOf(picked);
    const file = { ...picked, folders: newName ? [newName, ...path] : path };
    const replaced = to.versions?.get(picked);
    pick.paths.set(file, path);
    if (replaced) pick.versions.set(file, replaced);
  }
  return pick;
}

/** Finds the files that the Library has already. They are not sent again, and need no question. */
async function findCopies(
  pick: GalleryPick,
  files: SourceFile[],
): Promise<{ copies: Map<SourceFile, string>; fresh: SourceFile[] | null }> {
  const { library } = pick.open;
  const { arrangement, folderId } = pick;
  const known = filesAmong(library, [...fileIdsOf(arrangement), ...arrangement.leftOutIds]);
  const candidates = findSameNameAndSize(library, folderId, files);
  for (const [file, photos] of findPossibleCopies(known, files)) {
    candidates.set(file, [...new Set([...photos, ...(candidates.get(file) ?? [])])]);
  }
  const { equal, unsure } = await compareContents(pick, candidates);
  const fresh = await askAboutTwins(pick, without(files, equal.keys()), 'unsure', unsure);
  return { copies: equal, fresh };
}

interface Plan {
  places: Map<SourceFile, GalleryPlace>;
  sections: GalleryBinding['sections'];
}

/** In a folder that is dropped again, the files that have been written over a photo's. */
function findRewritten(pick: GalleryPick, files: SourceFile[]): Promise<NewVersion[]> {
  const earlier = findEarlier(pick.open.library, pick.arrangement, pick.folderId, pick.paths);
  const reading = files.flatMap((file) => {
    const { photo, isInPlace } = earlier.get(file) ?? {};
    return pick.isFolder && photo && isInPlace ? asVersionOf(pick.previews, file, photo) : [];
  });
  return Promise.all(reading);
}

async function matchVersions(pick: GalleryPick, fresh: SourceFile[]): Promise<NewVersion[]> {
  const { arrangement, versions } = pick;
  const rewritten = await findRewritten(pick, without(fresh, versions.keys()));
  const taken = new Set([...versions.values(), ...rewritten.map(({ photo }) => photo.id)]);
  const free = fileIdsOf(arrangement).filter((id) => !taken.has(id));
  const rest = without(fresh, [...versions.keys(), ...rewritten.map(({ file }) => file)]);
  const renamed = await findNewVersions(pick, filesAmong(pick.open.library, free), rest);
  return [...renamed, ...rewritten];
}

async function planVersions(pick: GalleryPick, all: NewVersion[]): Promise<Plan['places'] | null> {
  const { arrangement, versions } = pick;
  const agreed: NewVersion[] = [];
  for (const found of groupBy(all, ({ differs }) => !differs).values()) {
    const answer = await pick.ask.versions(found);
    if (!answer) return null;
    agreed.push(...answer);
  }
  const pairs = [...versions, ...agreed.map(({ file, photo }) => [file, photo.id] as const)];
  return new Map(pairs.map(([file, id]) => [file, { versionOf: photoIdOf(arrangement, id) }]));
}

async function planNewPhotos(pick: GalleryPick, files: SourceFile[]): Promise<Plan | null> {
  const { arrangement, open, to } = pick;
  const all = (place: GalleryPlace): Plan['places'] => new Map(files.map((one) => [one, place]));
  const { id, name = '' } = arrangement.sections.find((one) => one.id === to.sectionId) ?? {};
  if (id) return { places: all({ sectionId: id }), sections: [{ id, name }] };

  const paths = new Map(files.map((file) => [file, pick.paths.get(file) ?? []]));
  const loose = files.filter((file) => paths.get(file)?.length === 0);
  const hasSections = arrangement.sections.some(
    (section) => section.name && filesAmong(open.library, section.fileIds).length > 0,
  );
  const answer = hasSections && loose.some(isStill) ? await pick.ask.loose(loose) : 'noSection';
  if (!answer) return null;

  const places = all(answer === 'byCaptureTime' ? { byCaptureTime: true } : {});
  const planned = await planSections(pick, arrangement, pick.folderId, paths);
  for (const section of planned) {
    for (const file of section.files) places.set(file, { sectionId: section.id });
  }
  return { places, sections: planned.map(({ files: _files, ...section }) => section) };
}

function requireRoom(arrangement: Arrangement, { places, sections }: Plan): void {
  const fileIds = [...fileIdsOf(arrangement), ...[...places.keys()].map(({ name }) => name)];
  const names = new Set([...arrangement.sections, ...sections].map(({ name }) => name));
  const [first = '', ...others] = names;
  const all = [{ name: first, fileIds }, ...others.map((name) => ({ name, fileIds: [] }))];
  requireWithinLimits({ ...arrangement, sections: all });
}

async function makeGallery(pick: GalleryPick, files: readonly SourceFile[]): Promise<string> {
  const { open, to, newName } = pick;
  const stills = files.filter(isStill);
  const spread = stills.filter((_, index) => index % Math.ceil(stills.length / DATED_BY) === 0);
  const [presets, sample, folder] = await Promise.all([
    loadPresets(open),
    asItems(pick, spread),
    newName ? createFolder(open, null, newName, to.seed) : undefined,
  ]);
  const design = { ...presets.gallery, title: to.title, dateline: dayOfShoot(sample) };
  const folderIds = [folder?.id ?? pick.folderId ?? []].flat();
  return (await createGallery(open, design, [], { seed: to.seed, folderIds })).id;
}

/** A version that is still on its way must not, by arriving last, take the place of a later one. */
function passOverEarlierVersions(pick: GalleryPick, versions: Plan['places']): void {
  const photoIds = new Set([...versions.values()].map((place) => place.versionOf));
  const isOutdated = ({ galleryPlace }: Upload): boolean => photoIds.has(galleryPlace?.versionOf);
  pick.queue.markPlaced(boundFor(pick.queue, pick.to.id).filter(isOutdated));
}

async function checkAndQueue(pick: GalleryPick): Promise<GalleryOutcome | null> {
  const { open, to, arrangement, isFolder } = pick;
  const files = await checkPlace(pick, [...pick.paths.keys()]);
  const { copies, fresh } = files ? await findCopies(pick, files) : {};
  const admitted = fresh && (await checkLimits(pick, fresh));
  if (!copies || !admitted) return null;

  const known = new Set([...fileIdsOf(arrangement), ...arrangement.leftOutIds]);
  const fromLibrary = new Map([...copies].filter(([, fileId]) => !known.has(fileId)));
  const spare = await findSpareRaws(pick, arrangement, pick.paths);
  const matches = await matchVersions(pick, without([...admitted.keys()], spare));
  const versions = await planVersions(pick, matches);
  const isNew = (file: SourceFile): boolean =>
    isForPage(file) && (fromLibrary.has(file) || (admitted.has(file) && !versions?.has(file)));
  const others = without([...pick.paths.keys()], spare).filter(isNew);
  const matched = matches.map(({ file }) => file);
  const unmatched = to.onlyVersions ? without(others, matched) : undefined;
  const added = without(others, unmatched ?? []);
  for (const file of unmatched ?? []) admitted.delete(file);
  const plan = versions && (await planNewPhotos(pick, added));
  if (!versions || !plan) return null;
  requireRoom(arrangement, plan);

  const finishing = await queueAwaited(pick, copies);
  const unchanged = without([...copies.keys()], [...fromLibrary.keys(), ...finishing]).length;
  const onlyFinishes = finishing.length > 0 && admitted.size === 0;
  if (!to.id && (added.length === 0 || onlyFinishes)) return { unchanged };

  const gallery = { id: to.id ?? (await makeGallery(pick, added)), sections: plan.sections };
  const galleryPlaces = new Map([...plan.places, ...versions]);
  passOverEarlierVersions(pick, new Map([...versions].filter(([file]) => admitted.has(file))));
  const extras = { gallery, galleryPlaces, isFolder, label: to.title, joins: to.joins };
  const batchId = admitted.size > 0 ? await queueAdmitted(pick, admitted, extras) : undefined;

  const there = [...fromLibrary].filter(([file]) => plan.places.has(file));
  const placed = there.map(([file, fileId]) => ({ fileId, galleryPlace: plan.places.get(file) }));
  await addToGallery(open, gallery, placed);
  return { galleryId: gallery.id, batchId, unchanged, unmatched };
}

/**
 * Makes picked files a gallery's new photos and new versions, as one batch whose pictures go first.
 * It is safe to repeat with the same files. Null if a question ended it, and then nothing is made.
 */
export async function queueForGallery(
  picking: GalleryPicking,
  to: GalleryDestination,
  picked: readonly SourceFile[],
): Promise<GalleryOutcome | 'nothingThere' | null> {
  const files = wantedInOrder(picked);
  let laidOut = files;
  try {
    if (!files.some(isForPage)) return 'nothingThere';
    await Promise.allSettled([wholeLibrary(picking.open)]);
    const settled = await settleDestination(picking, to, files);
    if (!settled) return null;
    const pick = await layOut(picking, settled, files);
    laidOut = [...pick.paths.keys()];
    return await checkAndQueue(pick);
  } finally {
    picking.queue.releaseUnheld([...without(picked, files), ...laidOut]);
  }
}
