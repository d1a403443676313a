// Reads again the files that were stored by a release which read less of them.
import { decode as decodeBlurhash } from 'blurhash';
import pLimit from 'p-limit';
import { isApiError, isTemporary } from '../api/errors';
import type { Bytes } from '../bytes';
import { throwIfCancelled } from '../cancelling';
import { SEGMENT_PLAIN_BYTES } from '../crypto/contentSizes';
import { openLibraryFile } from '../downloads/libraryFiles';
import type { RemoteFile } from '../downloads/remoteFile';
import { awaitsOriginal, isFile, studioOf, type FileItem } from '../library/item';
import { updateRecords } from '../library/updateRecords';
import { chunks } from '../lists';
import { MB } from '../rules/sizes';
import { sourceFromBytes } from '../uploads/picking/source';
import { savePictures } from '../uploads/sending/storeFile';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { hasMetadata, isSidecar, kindOf, mimeTypeOf } from './kinds';
import { decodeOriginal, learning, type LatePreviewParts } from './latePreviews';
import { placeholderOf } from './placeholder';
import { FACTS_VERSION, type MediaFacts, type Metadata } from './previews';
import { THUMBNAIL, isPanorama } from './sizes';
import { readVideoMetadata } from './videoMetadata';

const FILES_AT_ONCE = 2;
const FILES_PER_SAVE = 50;
/** Beyond its first segment, a file is fetched only if it is this small. */
const MAX_READ_BYTES = 8 * MB;
const MAX_REDRAWN_BYTES = 40 * MB;

/** These can hold transparency, and their metadata may come after the picture. */
const isGraphicFormat = (file: FileItem): boolean =>
  /png|webp|gif|avif|tiff|jxl/.test(mimeTypeOf(file));

export const lacksFacts = (file: FileItem): boolean =>
  (studioOf(file).factsVersion ?? 0) < FACTS_VERSION &&
  file.sizeBytes > 0 &&
  file.deletedAt === null &&
  !awaitsOriginal(file) &&
  hasMetadata(file);

/** All white, or from Android all black, as a logo is that was drawn on its own colour. */
function looksBlank({ record }: FileItem): boolean {
  const hash = placeholderOf(record);
  if (!hash) return false;
  const levels = decodeBlurhash(hash, 4, 3).filter((_, at) => at % 4 < 3);
  return Math.min(...levels) > 200 || Math.max(...levels) < 40;
}

/** Whether release 1.0 is likely to have drawn it badly. */
function needsRedrawing(file: FileItem, { orientation = 1 }: Metadata): boolean {
  const { width = 0, height = 0 } = file.record;
  if (!file.pictures.preview || kindOf(file) !== 'photo' || file.sizeBytes > MAX_REDRAWN_BYTES)
    return false;
  return (
    (isPanorama({ width, height }) && Math.max(width, height) > THUMBNAIL.edge) ||
    (isGraphicFormat(file) && (orientation > 1 || looksBlank(file)))
  );
}

/** Many small reads cost one request for each segment that they begin in. */
function keepingLastSegment(original: RemoteFile, signal?: AbortSignal): RemoteFile['read'] {
  let kept: { start: number; bytes: Bytes } = { start: 0, bytes: new Uint8Array() };
  return async ({ start, end }) => {
    if (start < kept.start || end > kept.start + kept.bytes.length) {
      const first = start - (start % SEGMENT_PLAIN_BYTES);
      const last = Math.min(original.size, Math.max(end, first + SEGMENT_PLAIN_BYTES));
      kept = { start: first, bytes: await original.read({ start: first, end: last }, signal) };
    }
    return kept.bytes.subarray(start - kept.start, end - kept.start);
  };
}

async function readAgain(
  parts: LatePreviewParts,
  open: OpenWorkspace,
  file: FileItem,
  signal?: AbortSignal,
): Promise<MediaFacts> {
  const { name, mimeType, sizeBytes: size } = file;
  const original = openLibraryFile(open.account, file);
  if (kindOf(file) === 'video') {
    return readVideoMetadata({ name, size, read: keepingLastSegment(original, signal) });
  }
  const isReadWhole = (isGraphicFormat(file) || isSidecar(file)) && size <= MAX_READ_BYTES;
  const end = isReadWhole ? size : Math.min(size, SEGMENT_PLAIN_BYTES);
  const bytes = await original.read({ start: 0, end }, signal);
  const metadata = await parts.previews.metadata(sourceFromBytes(name, mimeType, bytes));
  if (!needsRedrawing(file, metadata)) return metadata.facts;

  const { facts, pictures } = await decodeOriginal(parts, open, file);
  if (pictures) await savePictures(open, file, pictures);
  return { ...metadata.facts, ...facts };
}

type AddLateFacts = (
  open: OpenWorkspace,
  folderId: string | null,
  signal?: AbortSignal,
) => Promise<void>;

/** A folder at a time, since a filter by stars needs all of its files, and their sidecars. */
export function createLateFacts(parts: LatePreviewParts): AddLateFacts {
  /** Damaged or just deleted. They are tried again at the next launch. */
  const unreadable = new Set<string>();

  return async (open, folderId, signal) => {
    if (open.workspace.role === 'viewer') return;
    const isDue = (file: FileItem): boolean => lacksFacts(file) && !unreadable.has(file.id);
    const due = open.library.children(folderId).filter(isFile).filter(isDue);

    for (const some of chunks(due, FILES_PER_SAVE)) {
      const learnt = new Map<string, MediaFacts>();
      // Another editor's device may be at work on the same folder.
      const files = some
        .map(({ id }) => open.library.get(id))
        .filter(isFile)
        .filter(isDue);
      await pLimit(FILES_AT_ONCE).map(files, async (file) => {
        const facts = await readAgain(parts, open, file, signal).catch((error) => {
          throwIfCancelled(signal);
          if (isApiError(error) && isTemporary(error)) throw error;
        });
        if (facts?.factsVersion) learnt.set(file.id, facts);
        else unreadable.add(file.id);
      });
      if (learnt.size === 0) continue;
      await updateRecords(open, [...learnt.keys()], (item) => learning(item, learnt.get(item.id)));
    }
  };
}
