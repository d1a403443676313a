import { concatBytes } from '@noble/hashes/utils.js';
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
/** Each piece waits for a round trip to the service worker, and a ZIP has six for every file. */
const LEAST_PIECE_BYTES = 4 * MB;
const MOST_JOINED = 2000;
/** Chromium can drop a streamed download that ends as soon as it begins, so up to here it is handed over whole. */
const SMALL_ZIP_BYTES = 16 * MB;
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
  /** Why each of these files, by id, failed a ZIP that it had gone into. The next is made without it. */
  damaged: Map<string, string>;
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

async function readHead(pieces: AsyncIterator<Bytes, void>, bytes: number): Promise<Bytes[]> {
  const head: Bytes[] = [];
  for (let held = 0; held < bytes;) {
    const { value } = await pieces.next();
    if (!value) break;
    head.push(value);
    held += value.length;
  }
  return head;
}

async function* headThenRest(
  head: Bytes[],
  rest: AsyncIterable<Bytes>,
): AsyncGenerator<Bytes, void> {
  while (head.length > 0) yield* head.splice(0, 1);
  yield* rest;
}

/**
 * Yields the file unless its start is unreadable, and returns whether it went in. Damage further on
 * fails the ZIP, or half a film would pass for the whole.
 */
async function* zipFile(
  name: string,
  content: FileContent,
  onLateDamage: (reason: string) => void,
): AsyncGenerator<ZipEntry, boolean> {
  const pieces = piecesOf(content.bytes);

  async function* input(head: Bytes[]): AsyncGenerator<Bytes> {
    try {
      yield* headThenRest(head, pieces);
    } catch (error) {
      const reason = whyUnreadable(error);
      if (reason) onLateDamage(`${reason} The ZIP that failed on it was made again.`);
      throw error;
    }
  }

  const head = await readHead(pieces, HELD_BYTES).catch((error: unknown) => {
    const reason = whyUnreadable(error);
    if (!reason) throw error;
    content.onUnreadable?.(reason);
  });
  if (!head) return false;
  yield { name, size: content.size, lastModified: content.modifiedAt, input: input(head) };
  return true;
}

async function* zipped(entries: AsyncIterable<ZipEntry>): AsyncGenerator<Bytes, void> {
  async function* inputs(): Parameters<typeof makeZip>[0] {
    for await (const { input, ...entry } of entries)
      yield input ? { ...entry, input } : { name: entry.name };
  }
  const reader = makeZip(inputs()).getReader();
  const held: Uint8Array[] = [];
  let wantedBytes = LEAST_PIECE_BYTES;
  for (let next = await reader.read(); !next.done; next = await reader.read()) {
    wantedBytes -= next.value.length;
    if (held.push(next.value) < MOST_JOINED && wantedBytes > 0) continue;
    wantedBytes = LEAST_PIECE_BYTES;
    yield concatBytes(...held.splice(0));
  }
  if (held.length > 0) yield concatBytes(...held);
}

/**
 * For a browser with no access to folders. Unpacked in one place, the ZIPs make the same folder.
 * An interruption between two files ends the ZIP properly, and the next run starts another.
 */
export function toZips({ save, maxBytes }: ZipSaver, series: ZipSeries, saving: Saving): Target {
  const { ledger, clock, signal, commit } = saving;
  const limit = Math.min(maxBytes, MAX_ZIP_BYTES);
  // Ending a ZIP where the last one failed means that nothing is fetched more than twice.
  let hasPassedDamage = false;

  async function* zipEntry(entry: Entry): AsyncGenerator<ZipEntry, void> {
    const { id, content } = entry;
    const path = ledger.place(entry, content ? 'file' : 'folder');
    const name = `${series.name}/${path}`;
    const damage = series.damaged.get(id);
    if (damage) {
      hasPassedDamage = true;
      return content?.onUnreadable?.(damage);
    }
    if (!content && !ledger.pathOf(id)) yield { name, size: 0 };
    if (!content || (yield* zipFile(name, content, (reason) => series.damaged.set(id, reason))))
      ledger.record(id, path, content?.size);
  }

  async function* zipEntries(entries: Entries): AsyncGenerator<ZipEntry, void> {
    for await (const entry of entries) {
      throwIfCancelled(signal);
      yield* zipEntry(entry);
    }
  }

  async function saveZip(entries: AsyncIterable<ZipEntry>): Promise<void> {
    const number = series.savedZips() + 1;
    const pieces = zipped(entries);
    const head = await readHead(pieces, SMALL_ZIP_BYTES);
    const size = head.reduce((sum, { length }) => sum + length, 0);
    const download = {
      name: number === 1 ? `${series.name}.zip` : `${series.name} (part ${number}).zip`,
      mimeType: 'application/zip',
      size,
      isOpenEnded: size >= SMALL_ZIP_BYTES,
      stream: () => headThenRest(head, pieces),
    };
    const stop = new AbortController();
    const stopSoon = (): unknown => clock.after(ENDING_MS, () => stop.abort());
    signal.addEventListener('abort', stopSoon);
    if (signal.aborted) stopSoon();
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
        hasPassedDamage = false;
        for (let count = 0, bytes = 0; next && count < MAX_ZIP_ENTRIES; count++) {
          if (hasPassedDamage || (bytes > 0 && bytes + next.size > limit)) return;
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
