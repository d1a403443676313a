import {
  listArrivals,
  postAdoptions,
  type Arrival,
  type ArrivalsQuery,
} from '../api/contracts/requests';
import { isReadable } from '../api/contracts/unreadable';
import { fromBase64, type Bytes } from '../bytes';
import { DecryptionError } from '../crypto/DecryptionError';
import { itemRecord } from '../crypto/itemKeys';
import type { Primitives } from '../crypto/primitives';
import { withFreeNames } from '../library/placeItems';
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
): Promise<Bytes> {
  for (const seed of seeds) {
    const pair = await primitives.keyPairFromSeed(fromBase64(seed));
    const address = { requestId, fileId: id };
    const key = await openDroppedKey(primitives, pair, address, sealedKey).catch(() => null);
    if (key) return key;
  }
  throw new DecryptionError('dropped key');
}

async function receive(
  { account: { primitives }, library }: OpenWorkspace,
  request: FileRequest | undefined,
  arrival: Arrival,
): Promise<Received> {
  if (!request) throw new DecryptionError('request secrets');
  const { id, nameEnc } = arrival;
  const key = await openKey(primitives, request, arrival);
  const sent = await itemRecord.open(primitives, key, id, nameEnc);
  const record = vetRecord(sent);
  const { folderId, workspaceId } = request;
  const item: FileItem = {
    kind: 'file',
    id,
    workspaceId,
    parentId: folderId && isFolder(library.get(folderId)) ? folderId : null,
    isHeld: true,
    key,
    record,
    studio: { originalName: record.name },
    name: record.name,
    // From the name alone: the type that the sender claimed is ignored.
    mimeType: mimeTypeOf(record),
    sizeBytes: arrival.sizeBytes,
    pictures: {},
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
  return [
    ...made.map((folder) => ({ ...folder, isHeld: true })),
    ...withFreeNames(open.library, files),
  ];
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
    const body = { keyVersion: keyring.keyVersion, folders, files, unreadableIds };
    return account.api.call(postAdoptions, { params: { id }, body });
  });
}

interface Opened {
  received: Received[];
  /** What went wrong may be the file, or only this device at this moment. */
  unreadable: { id: string; error: unknown }[];
}

async function openArrivals(open: OpenWorkspace, query: ArrivalsQuery): Promise<Opened | null> {
  const params = { id: open.workspace.id };
  const arrived = await open.account.api.call(listArrivals, { params, query });
  if (arrived.files.length === 0) return null;
  const [requests] = await Promise.all([
    openRequests(open, arrived.requests.filter(isReadable)),
    open.sync(),
  ]);

  const opened: Opened = { received: [], unreadable: [] };
  // In the server's order, so that two devices at work together always offer a file in common.
  for (const arrival of arrived.files) {
    const request = requests.find(({ id }) => id === arrival.requestId);
    try {
      opened.received.push(await receive(open, request, arrival));
    } catch (error) {
      opened.unreadable.push({ id: arrival.id, error });
    }
  }
  return opened;
}

async function adopt(open: OpenWorkspace, { received, unreadable }: Opened): Promise<void> {
  const unreadableIds = unreadable.map(({ id }) => id);
  await save(open, await inTheirFolders(open, received), unreadableIds);
  await open.sync();
}

/**
 * Moves newly received files into the Library, held back from links, and sets aside any that do
 * not open. Any number of devices may do so at once.
 */
export async function adoptArrivals(open: OpenWorkspace): Promise<void> {
  for (let opened; (opened = await openArrivals(open, { which: 'new' }));)
    await adopt(open, opened);
}

/** Adopts those of the files set aside that open now, and then throws if any still do not. */
export async function retryUnreadable(open: OpenWorkspace): Promise<void> {
  let last: Opened['unreadable'][number] | undefined;
  for (
    let opened;
    (opened = await openArrivals(open, { which: 'unreadable', afterId: last?.id }));
  ) {
    if (opened.received.length > 0) await adopt(open, opened);
    else last = opened.unreadable.at(-1);
  }
  if (last) throw last.error;
}
