import { makeZip, predictLength } from 'client-zip';
import type { Bytes } from '../bytes';
import { within } from '../cancelling';
import type { ItemRecord } from '../crypto/itemKeys';
import { takenAt } from '../library/timeline';
import type { Download } from './download';
import type { RemoteFile } from './remoteFile';
import { createPathMaker, safeName } from './safeNames';
import { piecesOf, readPieces, type Piece, type Watching } from './streams';

/** client-zip counts entries in 16 bits unless the archive is also over 4 GB. */
export const MAX_ZIP_ENTRIES = 65_000;

/** A ZIP can hold no other years. */
const fitsZip = (time = 0): boolean => time > Date.UTC(1980, 0, 2) && time < Date.UTC(2107, 11, 30);

/** When it was shot, or else the file's own date, or else when it was added. */
export const dateInArchive = (record: ItemRecord, createdAt: number): number =>
  [takenAt(record), record.modifiedAt].find(fitsZip) ?? createdAt;

export interface ArchiveFile {
  /** What `planAgain` knows it by. */
  id?: string;
  /** The names of the folders above it, outermost first. */
  folders: readonly string[];
  name: string;
  file: RemoteFile;
  modifiedAt?: number;
}

export interface Archive extends Download {
  fileCount: number;
  /** The same ZIP from a newer list of all the files, without those of its own that have gone. */
  planAgain(files: readonly ArchiveFile[]): Archive;
}

interface Entry {
  id?: string;
  name: string;
  size: number;
  lastModified?: number;
  file: RemoteFile;
}

function* allPieces(entries: Entry[]): Generator<Piece> {
  for (const { file } of entries) yield* piecesOf(file);
}

async function* take(pieces: AsyncIterator<Bytes, void>, size: number): AsyncGenerator<Bytes> {
  let left = size;
  do {
    const { value } = await pieces.next();
    if (!value) throw new Error('The download ended early');
    left -= value.length;
    yield value;
  } while (left > 0);
}

async function* streamZip(entries: Entry[], watching: Watching = {}): AsyncGenerator<Bytes, void> {
  const controller = within(watching.signal);
  // One reader for all the entries keeps the link busy from one file to the next.
  const pieces = readPieces(allPieces(entries), { signal: controller.signal });
  const zip = makeZip(entries.map((entry) => ({ ...entry, input: take(pieces, entry.size) })));
  const reader = zip.getReader();
  try {
    let doneBytes = 0;
    for (let next = await reader.read(); !next.done; next = await reader.read()) {
      doneBytes += next.value.length;
      watching.onProgress?.(doneBytes);
      yield next.value as Bytes;
    }
  } finally {
    controller.abort();
  }
}

function split(entries: Entry[], maxBytes: number): Entry[][] {
  const groups: Entry[][] = [];
  let room = 0;
  for (const entry of entries) {
    const group = groups.at(-1);
    if (group && entry.size <= room && group.length < MAX_ZIP_ENTRIES) {
      group.push(entry);
    } else {
      groups.push([entry]);
      room = maxBytes;
    }
    room -= entry.size;
  }
  return groups;
}

function entriesOf(files: readonly ArchiveFile[]): Entry[] {
  const pathOf = createPathMaker();
  return files.map(({ id, folders, name, file, modifiedAt }) => ({
    id,
    name: pathOf(folders, name),
    size: file.size,
    lastModified: modifiedAt,
    file,
  }));
}

function archiveOf(name: string, entries: Entry[]): Archive {
  return {
    name,
    mimeType: 'application/zip',
    size: Number(predictLength(entries)),
    fileCount: entries.length,
    stream: (watching) => streamZip(entries, watching),
    planAgain(files) {
      const ids = new Set(entries.map(({ id }) => id));
      return archiveOf(
        name,
        entriesOf(files).filter(({ id }) => ids.has(id)),
      );
    },
  };
}

/**
 * One ZIP64, or numbered ones whose files come to at most `maxBytes` each. A file larger than
 * that gets a ZIP to itself. Unpacked in one place, they rebuild the tree.
 */
export function planArchives(
  title: string,
  files: readonly ArchiveFile[],
  maxBytes = Infinity,
  numbered = (number: number, count: number): string => `${number} of ${count}`,
): Archive[] {
  const stem = safeName([...title].slice(0, 55).join(''), 'folder');
  return split(entriesOf(files), maxBytes).map((group, index, { length }) =>
    archiveOf(length === 1 ? `${stem}.zip` : `${stem} (${numbered(index + 1, length)}).zip`, group),
  );
}
