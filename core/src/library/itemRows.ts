import type { ItemRows } from '../api/contracts/library';
import type { FileRow, FolderRow } from '../api/contracts/libraryRows';
import { isReadable, isUnreadable, openEach, type Unreadable } from '../api/contracts/unreadable';
import type { Base64 } from '../bytes';
import { nullIfNewer } from '../crypto/DecryptionError';
import { itemKey, itemRecord, studioRecord } from '../crypto/itemKeys';
import type { Cipher } from '../crypto/primitives';
import { workspaceKey, type Keyring } from '../crypto/workspaceKeys';
import { partedRecords, type FileItem, type FolderItem, type Item, type Records } from './item';

type Sealable = Pick<Item, 'id' | 'key' | 'parentId' | 'isHeld'> & Records;

interface SealedRecords {
  nameEnc: Base64;
  studioEnc?: Base64;
}

export function sealKey(
  cipher: Cipher,
  keyring: Keyring,
  item: Omit<Sealable, keyof Records>,
): Promise<Base64> {
  return itemKey.seal(cipher, workspaceKey(keyring), item.id, item);
}

export async function sealRecords(
  cipher: Cipher,
  keyring: Keyring,
  { id, key, ...item }: Omit<Sealable, 'parentId'>,
): Promise<SealedRecords> {
  const { record, studio } = partedRecords(item);
  const [nameEnc, studioEnc] = await Promise.all([
    itemRecord.seal(cipher, key, id, record),
    studio && studioRecord.seal(cipher, workspaceKey(keyring), id, studio),
  ]);
  return { nameEnc, studioEnc };
}

export async function sealItem(
  cipher: Cipher,
  keyring: Keyring,
  item: Sealable,
): Promise<SealedRecords & { keyWrapped: Base64 }> {
  const [records, keyWrapped] = await Promise.all([
    sealRecords(cipher, keyring, item),
    sealKey(cipher, keyring, item),
  ]);
  return { ...records, keyWrapped };
}

async function openFolder(cipher: Cipher, keyring: Keyring, row: FolderRow): Promise<FolderItem> {
  const { nameEnc, keyWrapped, keyVersion, ...facts } = row;
  const wrappingKey = workspaceKey(keyring, keyVersion);
  const wrapped = await itemKey.open(cipher, wrappingKey, row.id, keyWrapped);
  const record = await itemRecord.open(cipher, wrapped.key, row.id, nameEnc);
  const { workspaceId } = keyring;
  // The server can add a hold, as it did for what release 1.0 received, but it cannot lift one.
  const isHeld = wrapped.isHeld || row.isHeld || undefined;
  return { kind: 'folder', ...facts, ...wrapped, isHeld, workspaceId, record, name: record.name };
}

/** A file's row has all that a folder's has, and more. */
async function openFile(cipher: Cipher, keyring: Keyring, row: FileRow): Promise<FileItem> {
  const { studioEnc, studioKeyVersion, mimeType, sizeBytes, pictures, originalOn, ...rest } = row;
  const studioKey = studioKeyVersion && workspaceKey(keyring, studioKeyVersion);
  const [item, studio] = await Promise.all([
    openFolder(cipher, keyring, rest),
    studioEnc && studioKey ? studioRecord.open(cipher, studioKey, row.id, studioEnc) : undefined,
  ]);
  const stored = { mimeType, sizeBytes, pictures, ...(originalOn && { originalOn }) };
  return { ...item, kind: 'file', studio, ...stored };
}

/** Where a row that needs a newer app is shown. A deleted one is shown nowhere. */
export interface NewerItem {
  id: string;
  parentId: string | null;
}

/** A row's folder is sealed with its key. If that is newer too, the row stands in the root. */
async function placeNewer(
  cipher: Cipher,
  keyring: Keyring,
  row: Pick<FolderRow, 'id' | 'keyWrapped' | 'keyVersion'>,
): Promise<NewerItem> {
  const wrappingKey = workspaceKey(keyring, row.keyVersion);
  const wrapped = await nullIfNewer(itemKey.open(cipher, wrappingKey, row.id, row.keyWrapped));
  return { id: row.id, parentId: wrapped?.parentId ?? null };
}

/** A row that is newer or damaged is set aside, so that it cannot hide the rest of the Library. */
export async function openRows(
  cipher: Cipher,
  keyring: Keyring,
  { folders, files }: ItemRows,
): Promise<{ items: Item[]; setAside: Unreadable[]; newer: NewerItem[] }> {
  const opened = await openEach(
    [...folders, ...files],
    ['id', 'keyWrapped', 'keyVersion', 'deletedAt'],
    (row: FolderRow | FileRow): Promise<Item> =>
      'mimeType' in row ? openFile(cipher, keyring, row) : openFolder(cipher, keyring, row),
  );
  const setAside = opened.filter(isUnreadable);
  const newer = await Promise.all(
    setAside
      .filter(({ unreadable, deletedAt }) => unreadable === 'newer' && deletedAt === null)
      .map((row) => placeNewer(cipher, keyring, row)),
  );
  return { items: opened.filter(isReadable), setAside, newer };
}
