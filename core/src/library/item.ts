import type { OriginalHolder } from '../api/contracts/libraryRows';
import type { Bytes } from '../bytes';
import {
  STUDIO_FACTS,
  type ItemRecord,
  type StudioRecord,
  type UnpartedRecord,
} from '../crypto/itemKeys';
import type { StoredPictures } from '../crypto/renditions';
import { comparableStem } from '../rules/names';

interface ItemBase {
  id: string;
  workspaceId: string;
  /** From inside the wrapped key, so a server cannot alter it. Null at the workspace's root. */
  parentId: string | null;
  /** A client sent it, and no link shows it until the studio releases it. */
  isHeld?: boolean;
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

/** A file whose upload has finished, or a photo whose pictures have. */
export interface FileItem extends ItemBase {
  kind: 'file';
  /** Missing from a file stored by release 1.0, until a device rewrites it. */
  studio?: StudioRecord;
  mimeType: string;
  /** Of the plain file. */
  sizeBytes: number;
  pictures: StoredPictures;
  /** Set until the original has arrived. */
  originalOn?: OriginalHolder;
}

export type Item = FolderItem | FileItem;

export const isFile = (item: Item | undefined): item is FileItem => item?.kind === 'file';
export const isFolder = (item: Item | undefined): item is FolderItem => item?.kind === 'folder';
export const hasPicture = (item: Item): item is FileItem =>
  isFile(item) && item.pictures.thumbnail !== undefined;
export const awaitsOriginal = (item: Item | undefined): boolean =>
  isFile(item) && item.originalOn !== undefined;

/** Those of these that are files in the Library. */
export const filesAmong = (
  library: { get(id: string): Item | undefined },
  ids: readonly string[],
): FileItem[] => ids.map((id) => library.get(id)).filter(isFile);

export type Records = Pick<FileItem, 'record' | 'studio'>;

/** The two records as they are written, with the studio's facts in the studio's alone. */
export function partedRecords(item: Records): Records {
  const unparted: UnpartedRecord = item.record;
  // This runs over whole folders, so nothing is copied unless it has to be.
  if (!STUDIO_FACTS.some((fact) => unparted[fact])) return item;
  const { originalName, cameraName, exportedFrom, camera, marks, factsVersion, ...record } =
    unparted;
  const facts = { originalName, cameraName, exportedFrom, camera, marks, factsVersion };
  return { record, studio: { ...facts, ...item.studio } };
}

export const studioOf = (item: Records): StudioRecord => partedRecords(item).studio ?? {};

/** The name that it was uploaded with. */
export const originalNameOf = (item: Records): string =>
  studioOf(item).originalName ?? item.record.name;

/** The name that the photo first came with, through renames and retouching. */
export const cameraNameOf = (item: Records): string =>
  studioOf(item).cameraName ?? originalNameOf(item);

/**
 * What a catalogue knows the photo by, even if it was renamed on export. A former name does not
 * tell whether the renaming was on export or in the catalogue, so then there are two.
 */
export function catalogueNamesOf(item: Records): [string, ...string[]] {
  const [{ exportedFrom }, own] = [studioOf(item), cameraNameOf(item)];
  if (!exportedFrom) return [own];
  const { name, isFormer } = exportedFrom;
  return isFormer && comparableStem(name) !== comparableStem(own) ? [name, own] : [name];
}
