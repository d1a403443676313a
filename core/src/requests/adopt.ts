import { listArrivals, postAdoptions, type Arrival } from '../api/contracts/requests';
import { fromBase64, type Bytes } from '../bytes';
import { itemRecord } from '../crypto/itemKeys';
import type { Primitives } from '../crypto/primitives';
import { grantsForPlaced, withFreeNames } from '../library/placeItems';
import { planFolders } from '../library/createFolder';
import { isFile, isFolder, type FileItem, type Item } from '../library/item';
import { sealItem } from '../library/itemRows';
import { mimeTypeOf } from '../previews/kinds';
import { MAX_FOLDER_DEPTH } from '../rules/depth';
import { avoidShared } from '../sharing/avoidShared';
import { withCurrentKey } from '../workspaces/loadWorkspaces';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { openRequests, type FileRequest } from './fileRequest';
import { openDroppedKey } from './formats';
import { vetFolders, vetRecord } from './vetRecord';

/** A file in its request's destination, and the folders that it was sent in. */
interface Received {
  item: FileItem;
  folders: string[];
}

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

async function receive(
  { account: { primitives }, library }: OpenWorkspace,
  request: FileRequest,
  arrival: Arrival,
): Promise<Received | null> {
  const { id, nameEnc } = arrival;
  const key = await openKey(primitives, request, arrival);
  if (!key) return null;
  const sent = await itemRecord.open(primitives, key, id, nameEnc).catch(() => ({ name: '' }));
  const record = vetRecord(sent);
  const { folderId, workspaceId } = request;
  const item: FileItem = {
    kind: 'file',
    id,
    workspaceId,
    parentId: folderId && isFolder(library.get(folderId)) ? folderId : null,
    key,
    record,
    studio: { originalName: record.name },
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
  return { item, folders: vetFolders(sent) };
}

/** Puts each file below its destination in the folders that it came in, as deep as they fit. */
async function inTheirFolders(open: OpenWorkspace, received: Received[]): Promise<Item[]> {
  const topId = received[0]?.item.parentId ?? null;
  const room = MAX_FOLDER_DEPTH - open.library.path(topId).length;
  // Other destinations wait for the next round, which sees the folders that this one makes.
  const together = received.filter(({ item }) => item.parentId === topId);
  const apart = await avoidShared(open, topId);
  const paths = together.map(({ folders }) => apart(folders.slice(0, room)));
  const { folderIds, made } = await planFolders(open, topId, paths);
  const files = together.map(({ item }, index) => ({
    ...item,
    parentId: folderIds[index] ?? null,
  }));
  return [...made, ...withFreeNames(open.library, files)];
}

function save(open: OpenWorkspace, items: Item[], unreadableIds: string[]): Promise<unknown> {
  const { account } = open;
  return withCurrentKey(account, open.workspace, async (workspace) => {
    const { id, keyring } = workspace;
    const folders = await Promise.all(
      items.filter(isFolder).map(async (item) => {
        const sealed = await sealItem(account.primitives, keyring, item);
        return { id: item.id, parentId: item.parentId, ...sealed };
      }),
    );
    const files = await Promise.all(
      items.filter(isFile).map(async (item) => {
        const { keyWrapped, ...records } = await sealItem(account.primitives, keyring, item);
        const place = { id: item.id, folderId: item.parentId, mimeType: item.mimeType };
        return { ...place, ...records, fileKeyWrapped: keyWrapped };
      }),
    );
    const grants = await grantsForPlaced(open, workspace, items, 'alone');
    const body = { keyVersion: keyring.keyVersion, folders, files, unreadableIds, grants };
    return account.api.call(postAdoptions, { params: { id }, body });
  });
}

/** Says whether it found anything to do. */
async function adoptSome(open: OpenWorkspace): Promise<boolean> {
  const arrived = await open.account.api.call(listArrivals, { params: { id: open.workspace.id } });
  const requests = await openRequests(open, arrived.requests);
  if (requests.length === 0) return false;
  await open.sync();

  const received: Received[] = [];
  const unreadableIds: string[] = [];
  // Oldest first, so that two devices at work together always offer a file in common.
  for (const arrival of arrived.files) {
    const request = requests.find(({ id }) => id === arrival.requestId);
    const opened = request && (await receive(open, request, arrival));
    if (opened) received.push(opened);
    else if (request) unreadableIds.push(arrival.id);
  }
  const items = await inTheirFolders(open, received);
  await open.change({ items: items.filter(isFolder) }, () => save(open, items, unreadableIds));
  return true;
}

/** Moves every received file into the Library. Any number of devices may do so at once. */
export async function adoptArrivals(open: OpenWorkspace): Promise<void> {
  while (await adoptSome(open)) await open.sync();
}
