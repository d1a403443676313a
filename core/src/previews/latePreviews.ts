import type { Vault } from '../accounts/vault';
import { DAY } from '../clock';
import type { LocalUrl } from '../downloads/download';
import { openLibraryFile } from '../downloads/libraryFiles';
import type { RemoteFile } from '../downloads/remoteFile';
import {
  isFile,
  partedRecords,
  studioOf,
  type FileItem,
  type Item,
  type Records,
} from '../library/item';
import { updateRecords } from '../library/updateRecords';
import { ignoreFailure } from '../pacing';
import { MB } from '../rules/sizes';
import { savePictures } from '../uploads/sending/storeFile';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { isPictured, kindOf } from './kinds';
import type { MediaFacts, Previews, PreviewSet, PreviewSource } from './previews';

/** The most that a device fetches, unasked, to make one file's pictures. */
const MAX_FETCH_BYTES = 250 * MB;

/** A decode also fails for want of time, memory or a connection, so no failure is final. */
const TRY_AGAIN_AFTER_MS = 7 * DAY;

export type LocalSource = PreviewSource & Pick<LocalUrl, 'release'>;

export interface LatePreviewParts {
  previews: Previews;
  vault: Vault;
  /** Whether a video can be opened without fetching all of it. */
  playsRanges(): boolean;
  fetchSource(file: FileItem, original: RemoteFile): Promise<LocalSource>;
}

export const lacksPictures = (file: FileItem): boolean =>
  !(file.pictures.thumbnail && file.pictures.preview) &&
  file.sizeBytes > 0 &&
  file.deletedAt === null &&
  isPictured(kindOf(file));

export async function decodeOriginal(
  { fetchSource, previews }: LatePreviewParts,
  open: OpenWorkspace,
  file: FileItem,
): Promise<PreviewSet> {
  const source = await fetchSource(file, openLibraryFile(open.account, file));
  return previews.make(source).finally(() => source.release());
}

const onlyKnown = <Facts extends object>(facts: Facts): Facts =>
  Object.fromEntries(Object.entries(facts).filter(([, value]) => value !== undefined)) as Facts;

/** What to set in an item's records so that it gains these facts and loses none. */
export function learning(item: Item, facts: MediaFacts = {}): Records {
  const camera = facts.camera && { ...studioOf(item).camera, ...onlyKnown(facts.camera) };
  // A retouched file names the retoucher's working copy, and not the photographer's RAW.
  const exportedFrom = studioOf(item).cameraName ? undefined : facts.exportedFrom;
  const unparted = { ...facts, camera, exportedFrom, name: item.record.name };
  const { record, studio } = partedRecords({ record: unparted });
  return { record: onlyKnown(record), studio: studio && onlyKnown(studio) };
}

type AddLatePreviews = (open: OpenWorkspace, fileId: string) => Promise<void>;

/** Gives pictures to files whose own device could not decode them. */
export function createLatePreviews(parts: LatePreviewParts): AddLatePreviews {
  const { vault } = parts;

  const isAffordable = (file: FileItem): boolean =>
    file.sizeBytes <= MAX_FETCH_BYTES || (kindOf(file) === 'video' && parts.playsRanges());

  return async (open, fileId) => {
    const file = open.library.get(fileId);
    if (open.workspace.role === 'viewer') return;
    if (!isFile(file) || !lacksPictures(file) || !isAffordable(file)) return;
    const triedKey = `pictures/undecodable/${file.id}`;
    const triedAt = Number(await vault.getJson(triedKey).catch(ignoreFailure));
    if (open.clock.now() < triedAt + TRY_AGAIN_AFTER_MS) return;

    const { facts, pictures } = await decodeOriginal(parts, open, file);
    if (!pictures) return vault.setJson(triedKey, open.clock.now());
    // The record goes first: once the pictures are there, no device looks at this file again.
    await updateRecords(open, [file.id], (item) => learning(item, facts));
    await savePictures(open, file, pictures);
    await open.sync();
  };
}
