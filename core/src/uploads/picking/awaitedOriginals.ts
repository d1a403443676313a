// Any editor's device can send the original of a photo that is showing, from a file with its hash.
import { toBase64 } from '../../bytes';
import { hashedWhole } from '../../crypto/contentHash';
import { partCount } from '../../crypto/contentSizes';
import { awaitsOriginal, isFile, studioOf, type FileItem } from '../../library/item';
import { wholeLibrary } from '../../library/placeItems';
import { groupBy } from '../../lists';
import { allUploads } from '../queue/snapshot';
import { isUnfinished, type Entry } from '../queue/upload';
import { compareContents, type Comparer } from './duplicates';
import type { SourceFile } from './source';

function entryFor(photo: FileItem, source: SourceFile): Entry {
  const hashed = hashedWhole(studioOf(photo).contentHash ?? '', partCount(photo.sizeBytes));
  const finishes = { fileId: photo.id, key: toBase64(photo.key), hashed };
  return { source, name: photo.name, folderId: photo.parentId, finishes };
}

/** Takes picked files with the ids of their exact copies, and queues those that are awaited. */
export async function queueAwaited(
  { queue, open }: Pick<Comparer, 'queue' | 'open'>,
  equal: ReadonlyMap<SourceFile, string>,
): Promise<SourceFile[]> {
  const { library, workspace } = open;
  const awaited = [...equal].filter(([, fileId]) => awaitsOriginal(library.get(fileId)));
  const queued = groupBy(allUploads(queue.snapshot()).filter(isUnfinished), (one) => one.fileId);
  const entries = new Map<string, Entry>();
  for (const [source, fileId] of awaited) {
    const [[upload] = [], photo] = [queued.get(fileId), library.get(fileId)];
    if (upload) queue.retryWith(upload.id, source);
    else if (isFile(photo)) entries.set(fileId, entryFor(photo, source));
  }
  const [first] = entries.values();
  if (first) {
    const label = library.path(first.folderId)[0]?.name ?? workspace.name;
    await queue.add({ targetId: workspace.id, label }, [...entries.values()]);
  }
  return awaited.map(([source]) => source);
}

/** Finds awaited originals among picked files, whatever those are called now, and says how many. */
export async function finishOriginals(comparer: Comparer, files: SourceFile[]): Promise<number> {
  try {
    const items = (await wholeLibrary(comparer.open)).descendants(null);
    const bySize = groupBy(items.filter(isFile).filter(awaitsOriginal), (one) => one.sizeBytes);
    const alike = files.filter(({ size }) => bySize.has(size));
    const candidates = new Map(alike.map((file) => [file, bySize.get(file.size) ?? []]));
    const { equal } = await compareContents(comparer, candidates);
    return (await queueAwaited(comparer, equal)).length;
  } finally {
    comparer.queue.releaseUnheld(files);
  }
}
