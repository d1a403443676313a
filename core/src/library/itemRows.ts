import type { ItemRows } from '../api/contracts/library';
import type { FileRow, FolderRow } from '../api/contracts/libraryRows';
import type { Base64 } from '../bytes';
import { DecryptionError } from '../crypto/DecryptionError';
import { itemKey, itemRecord } from '../crypto/itemKeys';
import type { Cipher } from '../crypto/primitives';
import { workspaceKey, type Keyring } from '../crypto/workspaceKeys';
import type { Item } from './item';

type Sealable = Pick<Item, 'id' | 'key' | 'parentId' | 'record'>;

export function sealKey(
  cipher: Cipher,
  keyring: Keyring,
  { id, key, parentId }: Omit<Sealable, 'record'>,
): Promise<Base64> {
  return itemKey.seal(cipher, workspaceKey(keyring), id, { key, parentId });
}

export function sealRecord(
  cipher: Cipher,
  { id, key, record }: Omit<Sealable, 'parentId'>,
): Promise<Base64> {
  return itemRecord.seal(cipher, key, id, record);
}

export async function sealItem(
  cipher: Cipher,
  keyring: Keyring,
  item: Sealable,
): Promise<{ nameEnc: Base64; keyWrapped: Base64 }> {
  const [nameEnc, keyWrapped] = await Promise.all([
    sealRecord(cipher, item),
    sealKey(cipher, keyring, item),
  ]);
  return { nameEnc, keyWrapped };
}

async function openRow(cipher: Cipher, keyring: Keyring, row: FolderRow | FileRow): Promise<Item> {
  const { nameEnc, keyWrapped, keyVersion, ...facts } = row;
  const wrappingKey = workspaceKey(keyring, keyVersion);
  const { key, parentId } = await itemKey.open(cipher, wrappingKey, row.id, keyWrapped);
  const record = await itemRecord.open(cipher, key, row.id, nameEnc);
  const opened = { workspaceId: keyring.workspaceId, parentId, key, record, name: record.name };
  return 'mimeType' in facts
    ? { kind: 'file', ...facts, ...opened }
    : { kind: 'folder', ...facts, ...opened };
}

/** A row that was tampered with is set aside, so that it cannot hide the rest of the Library. */
export async function openRows(
  cipher: Cipher,
  keyring: Keyring,
  { folders, files }: ItemRows,
): Promise<{ items: Item[]; unreadableIds: string[] }> {
  const unreadableIds: string[] = [];
  const opened = await Promise.all(
    [...folders, ...files].map((row) =>
      openRow(cipher, keyring, row).catch((error: unknown) => {
        if (!(error instanceof DecryptionError)) throw error;
        unreadableIds.push(row.id);
        return [];
      }),
    ),
  );
  return { items: opened.flat(), unreadableIds };
}
