import { makeZip } from 'client-zip';
import type { Bytes } from '../../bytes';
import { throwIfCancelled } from '../../cancelling';
import { SECOND } from '../../clock';
import { MAX_ZIP_ENTRIES } from '../../downloads/archives';
import type { Saver } from '../../downloads/saveInTurn';
import { GB, MB } from '../../rules/sizes';
import {
  whyUnreadable,
  type Entries,
  type Entry,
  type FileContent,
  type Saving,
  type Target,
} from '../run';

/** The most that is fetched again if the tab is closed. */
const MAX_ZIP_BYTES = 20 * GB;
/** A ZIP gives nothing back, so this much of a file is read before any of it goes in. */
const HELD_BYTES = 64 * MB;
/** How long a paused export is given to end its ZIP properly. */
const ENDING_MS = 5 * SECOND;

export interface ZipSaver {
  save: Saver;
  maxBytes: number;
}

export interface ZipSeries {
  /** Of the folder inside each ZIP, and of the ZIPs themselves. */
  name: string;
  savedZips(): number;
}

interface ZipEntry {
  name: string;
  size: number;
  lastModified?: number;
  input?: AsyncIterable<Bytes>;
}

async function* piecesOf(bytes: FileContent['bytes']): AsyncGenerator<Bytes, void> {
  yield* bytes;
}

async function readHead(pieces: AsyncIterator<Bytes, void>): Promise<Bytes[]> {
  const head: Bytes[] = [];
  for (let held = 0; held < HELD_BYTES;) {
    const { value } = await pieces.next();
    if (!value) break;
    head.push(value);
    held += value.length;
  }
  return head;
}

/** Yields the file unless its start is unreadable, and returns whether all of it went in. */
async function* zipFile(name: string, content: FileContent): AsyncGenerator<ZipEntry, boolean> {
  const pieces = piecesOf(content.bytes);
  let isWhole = true;
  let takenBytes = 0;

  function giveUp(error: unknown): void {
    const reason = whyUnreadable(error);
    if (!reason) throw error;
    isWhole = false;
    content.onUnreadable?.(reason, takenBytes);
  }

  async function* input(head: Bytes[]): AsyncGenerator<Bytes> {
    try {
      for (let piece; (piece = head.shift() ?? (await pieces.next()).value);) {
        takenBytes += piece.length;
        yield piece;
      }
    } catch (error) {
      giveUp(error);
    }
  }

  const head = await readHead(pieces).catch(giveUp);
  if (head)
    yield { name, size: content.size, lastModified: content.modifiedAt, input: input(head) };
  return isWhole;
}

async function* zipped(entries: AsyncIterable<ZipEntry>): AsyncGenerator<Bytes, void> {
  async function* inputs(): Parameters<typeof makeZip>[0] {
    for await (const { input, ...entry } of entries)
      yield input ? { ...entry, input } : { name: entry.name };
  }
  const reader = makeZip(inputs()).getReader();
  for (let next = await reader.read(); !next.done; next = await reader.read())
    yield next.value as Bytes;
}

/**
 * For a browser with no access to folders. Unpacked in one place, the ZIPs make the same folder.
 * An interruption between two files ends the ZIP properly, and the next run starts another.
 */
export function toZips({ save, maxBytes }: ZipSaver, series: ZipSeries, saving: Saving): Target {
  const { ledger, clock, signal, commit } = saving;
  const limit = Math.min(maxBytes, MAX_ZIP_BYTES);

  async function* zipEntry(entry: Entry): AsyncGenerator<ZipEntry, void> {
    const { id, content } = entry;
    const path = ledger.place(entry, content ? 'file' : 'folder');
    const name = `${series.name}/${path}`;
    if (!content && !ledger.pathOf(id)) yield { name, size: 0 };
    if (!content || (yield* zipFile(name, content))) ledger.record(id, path, content?.size);
  }

  async function* zipEntries(entries: Entries): AsyncGenerator<ZipEntry, void> {
    for await (const entry of entries) {
      throwIfCancelled(signal);
      yield* zipEntry(entry);
    }
  }

  async function saveZip(entries: AsyncIterable<ZipEntry>): Promise<void> {
    const number = series.savedZips() + 1;
    const stop = new AbortController();
    const stopSoon = (): unknown => clock.after(ENDING_MS, () => stop.abort());
    signal.addEventListener('abort', stopSoon);
    const download = {
      name: number === 1 ? `${series.name}.zip` : `${series.name} (part ${number}).zip`,
      mimeType: 'application/zip',
      size: 0,
      isOpenEnded: true,
      stream: () => zipped(entries),
    };
    await save(download, { signal: stop.signal }).finally(() =>
      signal.removeEventListener('abort', stopSoon),
    );
    await commit();
  }

  return {
    has: async (id) => ledger.pathOf(id) !== undefined,
    async save(entries) {
      const waiting = zipEntries(entries);
      const failures: unknown[] = [];
      let next = (await waiting.next()).value;

      async function* oneZip(): AsyncGenerator<ZipEntry> {
        for (let count = 0, bytes = 0; next && count < MAX_ZIP_ENTRIES; count++) {
          if (bytes > 0 && bytes + next.size > limit) return;
          bytes += next.size;
          yield next;
          next = await waiting.next().then(
            ({ value }) => value,
            (error: unknown) => void failures.push(error),
          );
        }
      }

      while (next) await saveZip(oneZip());
      if (failures.length > 0) throw failures[0];
    },
  };
}
