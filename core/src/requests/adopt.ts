import { listArrivals, postAdoptions, type Arrival } from '../api/requests';
import { fromBase64, type Bytes } from '../bytes';
import { itemRecord } from '../crypto/itemKeys';
import type { Primitives } from '../crypto/primitives';
import { grantsOnArrival, nameArrivals } from '../library/arrivals';
import { isFile, isFolder, type FileItem } from '../library/item';
import { sealItem } from '../library/itemRows';
import { mimeTypeOf } from '../previews/kinds';
import { withCurrentKey } from '../workspaces/loadWorkspaces';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { openRequests, type FileRequest } from './fileRequest';
import { openDroppedKey } from './formats';
import { vetRecord } from './vetRecord';

async function openKey(
  primitives: Primitives,
  { seeds }: FileRequest,
  { id, requestId, sealedKey }: Arrival,
): Promise<Bytes | null> {
  for (const seed of seeds) {
    const pair = await primitives.keyPairFromSeed(fromBase64(seed));
    const address = { requestId, fileId: id };
    const key = await openDroppedKey(primitives, pair, address, sealedKey).catch(() => null);
    if (key) return key;
  }
  return null;
}

async function toItem(
  { account: { primitives }, library }: OpenWorkspace,
  request: FileRequest,
  arrival: Arrival,
): Promise<FileItem | null> {
  const { id, nameEnc } = arrival;
  const key = await openKey(primitives, request, arrival);
  if (!key) return null;
  const sent = await itemRecord.open(primitives, key, id, nameEnc).catch(() => ({ name: '' }));
  const record = vetRecord(sent);
  const { folderId, workspaceId } = request;
  return {
    kind: 'file',
    id,
    workspaceId,
    parentId: folderId && isFolder(library.get(folderId)) ? folderId : null,
    key,
    record,
    name: record.name,
    // From the name alone: the type that the sender claimed is ignored.
    mimeType: mimeTypeOf(record),
    sizeBytes: arrival.sizeBytes,
    thumbnailBytes: null,
    previewBytes: null,
    createdAt: arrival.createdAt,
    deletedAt: null,
    deletedWithId: null,
    changeNumber: 0,
  };
}

function save(open: OpenWorkspace, items: FileItem[], unreadableIds: string[]): Promise<unknown> {
  const { account } = open;
  return withCurrentKey(account, open.workspace, async (workspace) => {
    const { id, keyring } = workspace;
    const files = await Promise.all(
      items.map(async (item) => {
        const { nameEnc, keyWrapped } = await sealItem(account.primitives, keyring, item);
        const place = { id: item.id, folderId: item.parentId, mimeType: item.mimeType };
        return { ...place, nameEnc, fileKeyWrapped: keyWrapped };
      }),
    );
    const grants = await grantsOnArrival(open, workspace, items, 'alone');
    const body = { keyVersion: keyring.keyVersion, files, unreadableIds, grants };
    return account.api.call(postAdoptions, { params: { id }, body });
  });
}

/** Says whether it found anything to do. */
async function adoptSome(open: OpenWorkspace): Promise<boolean> {
  const arrived = await open.account.api.call(listArrivals, { params: { id: open.workspace.id } });
  const requests = await openRequests(open, arrived.requests);
  if (requests.length === 0) return false;
  const library = await open.sync();

  const items: FileItem[] = [];
  const unreadableIds: string[] = [];
  for (const request of requests) {
    for (const arrival of arrived.files.filter(({ requestId }) => requestId === request.id)) {
      const item = await toItem(open, request, arrival);
      if (item) items.push(item);
      else unreadableIds.push(arrival.id);
    }
  }
  await save(open, nameArrivals(library, items).filter(isFile), unreadableIds);
  return true;
}

/** Moves every received file into the Library. Any number of devices may do so at once. */
export async function adoptArrivals(open: OpenWorkspace): Promise<void> {
  while (await adoptSome(open)) await open.sync();
}
