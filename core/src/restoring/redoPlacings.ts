// A backup has files and photos where they used to be, within reach of links that had lost them.
import type { Placing } from '../api/contracts/restoring';
import type { TaskDevice } from '../background/tasks';
import {
  addSections,
  photoIdOf,
  removeFiles,
  type Arrangement,
  type Section,
} from '../galleries/arrangement';
import { sectionDetails } from '../galleries/details';
import { rearrangeGallery } from '../galleries/editGallery';
import { loadContents } from '../galleries/loadGalleries';
import { sectionKey } from '../galleries/sections';
import type { Item } from '../library/item';
import type { Library } from '../library/library';
import { moveItems } from '../library/moveItems';
import { groupBy, remembered } from '../lists';
import { ignoreFailure } from '../pacing';
import { loadGranter } from '../sharing/granter';
import { trashItems } from '../trash/trashItems';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { placingsByWorkspace } from './placings';

type InGallery = Extract<Placing, { to: 'section' }>;

/** The Library as the journal last knew it, with the folders that the backup lacks. */
interface LastKnown {
  moved: Item[];
  deletedIds: Set<string>;
  /** Nearest first. */
  foldersAbove(id: string): string[];
}

function lastKnown(library: Library, placings: Placing[]): LastKnown {
  const parents = new Map<string, string | null>();
  const deletedIds = new Set<string>();
  for (const placing of placings) {
    if (placing.to === 'trash') {
      for (const id of placing.ids) deletedIds[placing.isUndone ? 'delete' : 'add'](id);
    } else if (placing.to === 'folder') {
      const { path, ids } = placing;
      for (const [depth, id] of path.entries())
        if (!library.get(id)) parents.set(id, path[depth - 1] ?? null);
      for (const id of ids) parents.set(id, path.at(-1) ?? null);
    }
  }
  function foldersAbove(id: string, found: string[] = []): string[] {
    const parentId = parents.has(id) ? parents.get(id) : library.get(id)?.parentId;
    // A move made since the restore can close a loop with one that was lost.
    if (!parentId || found.includes(parentId)) return found;
    return foldersAbove(parentId, [...found, parentId]);
  }
  const moved = [...parents.keys()].flatMap((id) => library.get(id) ?? []);
  return { moved, deletedIds, foldersAbove };
}

/**
 * An item that had left a shared or deleted folder is put beside that folder. It only ever goes
 * upwards, so a server that made up an entry could not move a file into a link's reach.
 */
async function redoInLibrary(open: OpenWorkspace, placings: Placing[]): Promise<void> {
  const { moved, deletedIds, foldersAbove } = lastKnown(await open.sync(), placings);
  const granter = await loadGranter(open.account, open.workspace);
  const depthOf = ({ parentId }: Item): number => open.library.path(parentId).length;
  // Highest first, since a folder takes its contents out with it.
  moved.sort((a, b) => depthOf(a) - depthOf(b));
  const groups = groupBy(moved, ({ id, parentId }) => `${parentId} ${foldersAbove(id)[0]}`);
  for (const items of groups.values()) {
    const [first] = items as [Item];
    const stillAbove = foldersAbove(first.id);
    const left = open.library
      .path(first.parentId)
      .find(({ id }) => !stillAbove.includes(id) && (deletedIds.has(id) || granter.isShared([id])));
    const ids = items.map(({ id }) => id);
    if (left) await moveItems(open, ids, left.parentId);
  }
  const wentAlong = moved.filter(({ id }) => foldersAbove(id).some((one) => deletedIds.has(one)));
  await trashItems(open, [...deletedIds, ...wentAlong.map(({ id }) => id)]);
}

/** None if the photos had left the gallery, or their section cannot be made again. */
async function sectionFor(
  { account }: OpenWorkspace,
  { sections, sectionSecret }: Arrangement,
  [{ section }, fileIds]: [InGallery, string[]],
): Promise<Section[]> {
  if (!section || !sectionSecret) return [];
  const { id, nameEnc } = section;
  const details =
    sections.find((one) => one.id === id) ??
    (await sectionDetails
      .open(account.primitives, sectionKey(sectionSecret, id), id, nameEnc)
      .catch(ignoreFailure));
  // Under the name that another section has in the backup, it would join that one.
  const isTaken = sections.some((one) => one.id !== id && one.name === details?.name);
  return details && !isTaken ? [{ ...details, id, fileIds }] : [];
}

/** Takes out the photos that had left the gallery, or the sections that one of its links shows. */
async function redoInGallery(
  open: OpenWorkspace,
  galleryId: string,
  placings: InGallery[],
  chosenSections: string[][],
): Promise<void> {
  const { arrangement } = await loadContents(open, galleryId);
  const latest = new Map(placings.flatMap((placing) => placing.ids.map((id) => [id, placing])));
  const strays = new Map<InGallery, string[]>();
  for (const { id: from = '', fileIds } of arrangement.sections) {
    const leavesALink = ({ section }: InGallery): boolean =>
      !section || chosenSections.some((ids) => ids.includes(from) && !ids.includes(section.id));
    for (const fileId of fileIds) {
      const placing = latest.get(photoIdOf(arrangement, fileId));
      if (placing && leavesALink(placing)) remembered(strays, placing, () => []).push(fileId);
    }
  }
  if (strays.size === 0) return;
  const sections = await Promise.all([...strays].map((one) => sectionFor(open, arrangement, one)));
  await rearrangeGallery(open, galleryId, (now, library) =>
    addSections(removeFiles(now, [...strays.values()].flat()), library, sections.flat()),
  );
}

export async function redoPlacings(device: TaskDevice): Promise<void> {
  for (const [open, placings] of await placingsByWorkspace(device)) {
    await redoInLibrary(open, placings);
    const inGalleries = groupBy(
      placings.filter((placing) => placing.to === 'section'),
      ({ galleryId }) => galleryId,
    );
    const links = groupBy(await open.rows.fetch('links'), (link) => link.firstTargetId);
    for (const { id: galleryId } of await open.rows.fetch('galleries')) {
      const some = inGalleries.get(galleryId);
      const chosen = (links.get(galleryId) ?? []).map(({ rights }) => rights.sectionIds ?? []);
      if (some) await redoInGallery(open, galleryId, some, chosen);
    }
  }
}
