// A backup shows photos as they were before their latest versions. No device swaps those in again, even
// where the backup has their files: on a server's word, that could put any file within a link's reach.
import type { Placing } from '../api/contracts/restoring';
import type { TaskDevice } from '../background/tasks';
import { fileIdsOf, photoIdOf } from '../galleries/arrangement';
import { loadContents } from '../galleries/loadGalleries';
import { groupBy } from '../lists';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { placingsByWorkspace } from './placings';

export interface RevertedGallery {
  id: string;
  title: string;
  /** Of the files that it shows, and that had been replaced. */
  names: string[];
}

type InGallery = Extract<Placing, { galleryId: string }>;

async function revertedNames(
  open: OpenWorkspace,
  galleryId: string,
  placings: InGallery[],
): Promise<string[]> {
  const latestFiles = new Map<string, string>();
  const removedIds = new Set<string>();
  for (const placing of placings) {
    if (placing.to === 'version')
      for (const { id, fileId } of placing.photos) latestFiles.set(id, fileId);
    else for (const id of placing.ids) removedIds[placing.section ? 'delete' : 'add'](id);
  }
  if (latestFiles.size === 0) return [];
  const [{ arrangement }, library] = await Promise.all([
    loadContents(open, galleryId),
    open.sync(),
  ]);
  return fileIdsOf(arrangement).flatMap((fileId) => {
    const photoId = photoIdOf(arrangement, fileId);
    const isReverted = (latestFiles.get(photoId) ?? fileId) !== fileId;
    // Resuming takes out again what had been removed.
    return isReverted && !removedIds.has(photoId) ? (library.get(fileId)?.name ?? []) : [];
  });
}

export async function findRevertedGalleries(device: TaskDevice): Promise<RevertedGallery[]> {
  const found: RevertedGallery[] = [];
  for (const [open, placings] of await placingsByWorkspace(device)) {
    const inGalleries = groupBy(
      placings.filter((placing) => 'galleryId' in placing),
      ({ galleryId }) => galleryId,
    );
    for (const { id, title } of await open.rows.fetch('galleries')) {
      const names = await revertedNames(open, id, inGalleries.get(id) ?? []);
      if (names.length > 0) found.push({ id, title, names });
    }
  }
  return found;
}
