import type { Api } from '../api/transport/client';
import {
  MAX_PAGE_SIZE,
  listSharedItems,
  type ListingRows,
  type SharedFileRow,
  type SharedFolderRow,
} from '../api/contracts/visitors';
import { isReadable } from '../api/contracts/unreadable';
import type { Bytes } from '../bytes';
import { nullIfNewer } from '../crypto/DecryptionError';
import { itemRecord, type ItemRecord } from '../crypto/itemKeys';
import type { Cipher } from '../crypto/primitives';
import { grant as grantFormat, type TargetType } from '../crypto/shareKeys';
import { withoutNumber } from '../rules/splitName';

type Granted = ListingRows['path'][number];
type Opened<Row> = Omit<Row, 'nameEnc' | 'grant'> & ItemRecord & { key: Bytes };

export type SharedFile = Opened<SharedFileRow> & {
  /** It only holds the place of what a later release wrote, and has no name, key or content. */
  needsNewerPage?: true;
};
export type SharedFolder = Opened<SharedFolderRow>;
export type SharedItem = SharedFile | SharedFolder;

export interface Listing extends Pick<ListingRows, 'total' | 'totalBytes' | 'edition'> {
  path: { id: string; name: string }[];
  /** Folders first, then files, in the order that the sender's device wrote. */
  items: SharedItem[];
}

/** What it takes to read through a link. */
export interface LinkAccess {
  api: Api;
  cipher: Cipher;
  shareKey: Bytes;
  targetType: TargetType;
}

export async function openGranted<Row extends Granted>(
  { cipher, shareKey, targetType }: LinkAccess,
  row: Row,
): Promise<Opened<Row>> {
  const { nameEnc, grant, ...facts } = row;
  const key = await grantFormat.open(cipher, shareKey, row.id, grant);
  const record = await itemRecord.open(cipher, key, row.id, nameEnc);
  const hidesNumber = record.hidesNumber && targetType === 'gallery';
  return { ...facts, ...record, name: hidesNumber ? withoutNumber(record.name) : record.name, key };
}

/** Sections and pages count by position, so an item that cannot be read is not simply left out. */
const placeholderFor = (row: ListingRows['items'][number]): SharedFile => ({
  id: row.id,
  photoId: 'photoId' in row ? row.photoId : row.id,
  kind: 'file',
  needsNewerPage: true,
  name: '',
  mimeType: '',
  sizeBytes: 0,
  pictures: {},
  createdAt: 0,
  key: new Uint8Array(),
});

async function openItem(
  access: LinkAccess,
  row: ListingRows['items'][number],
): Promise<SharedItem> {
  const opened = isReadable(row) ? await nullIfNewer(openGranted(access, row)) : null;
  return (opened as SharedItem | null) ?? placeholderFor(row);
}

export async function openListing(access: LinkAccess, rows: ListingRows): Promise<Listing> {
  const [path, items] = await Promise.all([
    Promise.all(rows.path.map((row) => openGranted(access, row))),
    Promise.all(rows.items.map((row) => openItem(access, row))),
  ]);
  return { ...rows, path, items };
}

interface Page {
  /** Left out for the top of the link. */
  folderId?: string;
  offset?: number;
  limit?: number;
  signal?: AbortSignal;
}

export async function listItems(
  access: LinkAccess,
  { folderId, offset = 0, limit = MAX_PAGE_SIZE, signal }: Page = {},
): Promise<Listing> {
  const query = { folderId, offset, limit };
  return openListing(access, await access.api.call(listSharedItems, { query, signal }));
}
