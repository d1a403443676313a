import pLimit from 'p-limit';
import { isApiError, isTemporary } from '../../api/errors';
import { isContentHash } from '../../crypto/contentHash';
import { isCertainCopy, likenessOf } from '../../galleries/matchRetouched';
import { studioOf, type FileItem } from '../../library/item';
import { updateRecords } from '../../library/updateRecords';
import { groupBy } from '../../lists';
import type { Previews } from '../../previews/previews';
import type { OpenWorkspace } from '../../workspaces/openWorkspace';
import type { UploadQueue } from '../queue/queue';
import { sourceFromItem } from './librarySource';
import type { SourceFile } from './source';

const COMPARED_AT_ONCE = 3;

/** Comparing a whole shoot takes a while. Once stopped, the files that remain count as unsure. */
export interface Comparing {
  done: number;
  total: number;
  stop(): void;
}

export interface Comparer {
  open: OpenWorkspace;
  queue: UploadQueue;
  previews: Pick<Previews, 'captureTime'>;
  onComparing(progress: Comparing | null): void;
}

/** Picked files, each with the id of the Library's file that it is or may be a copy of. */
type Twins = Record<'equal' | 'unsure', Map<SourceFile, string>>;

/** Compares picked files with Library files by content. One that has no hash is fetched, and given one. */
export async function compareContents(
  { open, queue, previews, onComparing }: Comparer,
  candidates: ReadonlyMap<SourceFile, FileItem[]>,
): Promise<Twins> {
  const twins: Twins = { equal: new Map(), unsure: new Map() };
  const stopping = new AbortController();
  const learned = new Map<string, string>();
  const { hold } = queue.snapshot();
  let mayFetch = hold === null || hold === 'paused';

  async function hashOfPicked(file: SourceFile): Promise<string | undefined> {
    const known = file.studio?.contentHash;
    if (isContentHash(known)) return known;
    return queue.contentHashOf(file, stopping.signal).catch(() => undefined);
  }

  async function hashOfItem(item: FileItem): Promise<string | undefined> {
    const known = studioOf(item).contentHash;
    if (isContentHash(known)) return known;
    if (!mayFetch) return undefined;
    try {
      const hash = await queue.contentHashOf(sourceFromItem(open.account, item), stopping.signal);
      if (!known) learned.set(item.id, hash);
      return hash;
    } catch (error) {
      // The next would only wait as long to fail in the same way.
      if (isApiError(error) && isTemporary(error)) mayFetch = false;
      return undefined;
    }
  }

  /** Two cards' uncompressed RAW files share names and sizes, and this tells them apart cheaply. */
  async function takenAtSameTime(file: SourceFile, items: FileItem[]): Promise<FileItem[]> {
    const isWorthReading = !file.previews && !stopping.signal.aborted;
    // To the second, since release 1.0 kept no fractions.
    const time = isWorthReading && (await previews.captureTime(file))?.slice(0, 19);
    return items.filter(({ record }) => !time || (record.capturedAt ?? time).startsWith(time));
  }

  async function compare(
    file: SourceFile,
    items: FileItem[],
  ): Promise<[keyof Twins, string] | null> {
    const alike = await takenAtSameTime(file, items);
    const hash = alike.length > 0 ? await hashOfPicked(file) : undefined;
    let unsureId: string | undefined;
    for (const item of alike) {
      const theirs = hash && (await hashOfItem(item));
      if (!theirs) unsureId = item.id;
      else if (theirs === hash) return ['equal', item.id];
    }
    return unsureId ? ['unsure', unsureId] : null;
  }

  if (candidates.size === 0) return twins;
  let done = 0;
  const report = (): void =>
    onComparing({ done: done++, total: candidates.size, stop: () => stopping.abort() });
  report();
  const results = await pLimit(COMPARED_AT_ONCE)
    .map(candidates, async ([file, items]) => ({
      file,
      twin: await compare(file, items).finally(report),
    }))
    .finally(() => onComparing(null));
  for (const { file, twin } of results) if (twin) twins[twin[0]].set(file, twin[1]);

  if (learned.size > 0) {
    // If this fails, they are only fetched once more next time.
    await Promise.allSettled([
      updateRecords(open, [...learned.keys()], ({ id }) => ({
        studio: { contentHash: learned.get(id) },
      })),
    ]);
  }
  return twins;
}

/**
 * By their ids, those of these files, from any workspace, that have an exact copy among the open
 * workspace's `known` ones. A file that could not be compared is not taken for a copy.
 */
export async function findLibraryCopies(
  comparer: Comparer,
  files: readonly FileItem[],
  known: readonly FileItem[],
): Promise<Map<string, string>> {
  const alike = groupBy(known, likenessOf);
  const copies = new Map<string, string>();
  const doubtful = files.flatMap((file) => {
    const items = alike.get(likenessOf(file));
    const certain = items?.find((item) => isCertainCopy(item, file));
    if (certain) copies.set(file.id, certain.id);
    if (certain || !items) return [];
    return { file, items, source: sourceFromItem(comparer.open.account, file) };
  });
  const candidates = new Map(doubtful.map(({ source, items }) => [source, items]));
  const { equal } = await compareContents(comparer, candidates);
  for (const { file, source } of doubtful) {
    const copyId = equal.get(source);
    if (copyId) copies.set(file.id, copyId);
  }
  return copies;
}
