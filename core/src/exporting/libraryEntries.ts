import type { Bytes } from '../bytes';
import { throwIfCancelled, within } from '../cancelling';
import { pictureOf } from '../clients/belongings';
import { contentOf } from '../crypto/renditions';
import { dateInArchive } from '../downloads/archives';
import { openLibraryFile } from '../downloads/libraryFiles';
import { streamFile } from '../downloads/streams';
import { isFile, isFolder, type FileItem } from '../library/item';
import { ignoreFailure } from '../pacing';
import { MB } from '../rules/sizes';
import * as places from './places';
import type { Entries, Entry, Run } from './run';
import type { Place } from './saving/ledger';
import { everyItem, foldersAbove, whereIn, type Scope } from './scope';

/** Files are asked for ahead, so that small ones do not each cost a round trip. */
const AHEAD = { files: 6, bytes: 8 * MB };

interface Stored {
  scope: Scope;
  place: Place;
  file: FileItem;
  variant: 'original' | 'thumbnail' | 'preview';
}

type OnBytes = (count: number) => void;

const sizeOf = ({ file, variant }: Stored): number => contentOf(file, variant).plainSize;

/** Every original, and then the pictures that the pages show. */
function* storedIn(scopes: Scope[]): Generator<Stored> {
  for (const variant of ['original', 'thumbnail', 'preview'] as const) {
    for (const scope of scopes) {
      const covers = new Set(scope.galleries.map(pictureOf));
      for (const file of (variant === 'original' ? everyItem(scope) : scope.items).filter(isFile)) {
        if (variant === 'original') {
          yield { scope, file, variant, place: places.itemPlace(scope, file) };
        } else if (file.pictures[variant] && (variant === 'thumbnail' || covers.has(file.id))) {
          yield { scope, file, variant, place: places.picturePlace(file.id, variant) };
        }
      }
    }
  }
}

export function storedBytes(scopes: Scope[]): number {
  let total = 0;
  for (const stored of storedIn(scopes)) total += sizeOf(stored);
  return total;
}

function startFetching(run: Run, stored: Stored, signal: AbortSignal, onBytes: OnBytes): Entry {
  const { scope, place, file, variant } = stored;
  const size = sizeOf(stored);
  const { onFault } = run;
  const stream = streamFile(openLibraryFile(run.account, file, variant), { signal, onFault });
  const first = stream.next();
  // Its failure is thrown when its turn comes.
  first.catch(ignoreFailure);
  let bytesLeft = size;

  async function* bytes(): AsyncGenerator<Bytes> {
    for (let next = await first; !next.done; next = await stream.next()) {
      bytesLeft -= next.value.length;
      onBytes(next.value.length);
      yield next.value;
    }
  }

  function onUnreadable(reason: string): void {
    onBytes(bytesLeft);
    // A page does without a picture.
    if (variant !== 'original') return;
    const top = places.topPlaceOf(scope, file.id).name;
    const where = whereIn(scope, top, ...foldersAbove(scope, file));
    run.problems.push({ name: file.name, where, reason });
  }

  const modifiedAt = dateInArchive(file.record, file.createdAt);
  return { ...place, content: { size, modifiedAt, bytes: bytes(), onUnreadable } };
}

function* folderEntries(scopes: Scope[]): Generator<Entry> {
  for (const scope of scopes) {
    yield* [places.workspacePlace(scope), places.libraryPlace(scope)];
    if (scope.deleted.items.length > 0) yield places.deletedPlace(scope);
    for (const folder of everyItem(scope).filter(isFolder)) yield places.itemPlace(scope, folder);
  }
  yield* [places.PAGES, places.PICTURES, ...[...'0123456789abcdef'].map(places.picturesPlace)];
}

/** The folder tree with its originals, less those that an earlier run saved. */
export async function* libraryEntries(run: Run, scopes: Scope[], onBytes: OnBytes): Entries {
  yield* folderEntries(scopes);
  const fetching = within(run.signal);
  const ahead: Entry[] = [];
  const isFull = (): boolean =>
    ahead.length > AHEAD.files ||
    ahead.slice(1).reduce((sum, { content }) => sum + (content?.size ?? 0), 0) > AHEAD.bytes;
  try {
    for (const stored of storedIn(scopes)) {
      throwIfCancelled(run.signal);
      if (await run.has(stored.place.id)) onBytes(sizeOf(stored));
      else ahead.push(startFetching(run, stored, fetching.signal, onBytes));
      while (isFull()) yield* ahead.splice(0, 1);
    }
    while (ahead.length > 0) yield* ahead.splice(0, 1);
  } finally {
    fetching.abort();
  }
}
