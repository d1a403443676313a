import type { Bytes } from '../bytes';
import type { ItemRecord } from '../crypto/itemKeys';

interface ItemBase {
  id: string;
  workspaceId: string;
  /** From inside the wrapped key, so a server cannot alter it. Null at the workspace's root. */
  parentId: string | null;
  key: Bytes;
  record: ItemRecord;
  /** What to show and export: `record.name`, numbered if a race left two alike in one folder. */
  name: string;
  createdAt: number;
  deletedAt: number | null;
  /** The item whose deletion took this one along: itself, or a folder above it. */
  deletedWithId: string | null;
  changeNumber: number;
}

export interface FolderItem extends ItemBase {
  kind: 'folder';
}

/** A file whose upload has finished. */
export interface FileItem extends ItemBase {
  kind: 'file';
  mimeType: string;
  /** Of the plain file. */
  sizeBytes: number;
  /** Encrypted sizes, or null for a file with no picture. */
  thumbnailBytes: number | null;
  previewBytes: number | null;
}

export type Item = FolderItem | FileItem;

export const isFile = (item: Item | undefined): item is FileItem => item?.kind === 'file';
export const isFolder = (item: Item | undefined): item is FolderItem => item?.kind === 'folder';
export const hasPicture = (item: Item): item is FileItem =>
  isFile(item) && item.thumbnailBytes !== null;

/** The name that it was uploaded with. */
export const originalNameOf = ({ record }: Item): string => record.originalName ?? record.name;

/** What a catalogue knows the photo by, through renames and retouching. */
export const cameraNameOf = (item: Item): string => item.record.cameraName ?? originalNameOf(item);
