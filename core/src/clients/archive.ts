import { deleteGallery, putGalleryArchived, putGalleryPublished } from '../api/contracts/galleries';
import { isApiError } from '../api/errors';
import { ignoreFailure } from '../pacing';
import { trashItems } from '../trash/trashItems';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { indexClients, studioIn } from './belongings';
import { changeClient, changeClients, requireClient } from './editClients';

/** One that has been deleted meanwhile is passed over. */
async function forEachGallery(
  open: OpenWorkspace,
  ids: readonly string[],
  call: (params: { id: string }) => Promise<unknown>,
): Promise<void> {
  try {
    for (const id of ids) {
      await call({ id }).catch((error: unknown) => {
        if (!isApiError(error, 'not_found')) throw error;
      });
    }
  } finally {
    if (ids.length > 0) await open.rows.sync().catch(ignoreFailure);
  }
}

export const setGalleriesArchived = (
  open: OpenWorkspace,
  ids: readonly string[],
  archived: boolean,
): Promise<void> =>
  forEachGallery(open, ids, (params) =>
    open.account.api.call(putGalleryArchived, { params, body: { archived } }),
  );

export const setGalleriesPublished = (
  open: OpenWorkspace,
  ids: readonly string[],
  published: boolean,
): Promise<void> =>
  forEachGallery(open, ids, (params) =>
    open.account.api.call(putGalleryPublished, { params, body: { published } }),
  );

/** The client is marked last, so that after a failure on the way it can be done again. */
export async function archiveClient(open: OpenWorkspace, id: string): Promise<void> {
  await open.rows.sync();
  const { galleries } = indexClients(studioIn(open)).belongingsOf(id);
  const ids = galleries.flatMap((gallery) => (gallery.archivedAt ? [] : gallery.id));
  await changeClient(open, id, ({ archivedWithIds }) => ({
    archivedWithIds: [...new Set([...archivedWithIds, ...ids])],
  }));
  await setGalleriesArchived(open, ids, true);
  await changeClient(open, id, () => ({ archivedAt: open.clock.now() }));
}

/** A gallery that was archived by itself stays so. */
export async function restoreClient(open: OpenWorkspace, id: string): Promise<void> {
  const { archivedWithIds } = requireClient(await open.rows.fetch('clients'), id);
  await setGalleriesArchived(open, archivedWithIds, false);
  await changeClient(open, id, () => ({ archivedAt: null, archivedWithIds: [] }));
}

/** Deletes the record, and of what is theirs only the galleries and folders that are named. */
export async function deleteClient(
  open: OpenWorkspace,
  id: string,
  { galleryIds = [], folderIds = [] }: { galleryIds?: string[]; folderIds?: string[] } = {},
): Promise<void> {
  await forEachGallery(open, galleryIds, (params) =>
    open.account.api.call(deleteGallery, { params }),
  );
  if (folderIds.length > 0) await trashItems(open, folderIds);
  await changeClients(open, (clients) => ({ deleted: clients.filter((one) => one.id === id) }));
}
