import { toBase64 } from '../../bytes';
import { groupBy } from '../../lists';
import { comparableName } from '../../rules/names';
import type { UploadQueue } from '../queue/queue';
import { allUploads } from '../queue/snapshot';
import { hasFailed, isUnfinished, type Upload } from '../queue/upload';
import { versionOf, type SourceFacts, type SourceFile } from './source';

/** Two different photos nearly always differ this early, in their metadata. */
const HEAD_BYTES = 4096;

/** A picked file, and the upload whose file it is or may be. */
export interface Pair {
  upload: Upload;
  file: SourceFile;
}

export function without(
  files: readonly SourceFile[],
  unwanted: Iterable<SourceFile>,
): SourceFile[] {
  const set = new Set(unwanted);
  return files.filter((file) => !set.has(file));
}

export const filesOf = (pairs: readonly Pair[]): SourceFile[] => pairs.map(({ file }) => file);

export const pathOf = ({ folders = [], name }: SourceFacts): string =>
  [...folders, name].map(comparableName).join('/');

const placedVersionOf = (facts: SourceFacts): string => `${versionOf(facts)}/${pathOf(facts)}`;

/** By name, size and date. The bytes are checked too, before any is added to those sent. */
export const isPickedAgain = ({ upload, file }: Pair): boolean =>
  file.modifiedAt !== null &&
  upload.cause !== 'changed' &&
  versionOf(file) === versionOf(upload.source);

/** From sure to a mere namesake. */
const LIKENESSES: ((facts: SourceFacts) => string)[] = [
  placedVersionOf,
  versionOf,
  pathOf,
  ({ name }) => comparableName(name),
];

/** Pairs picked files with the uploads that have lost theirs, where only one pairing is possible. */
export function matchSources(
  uploads: readonly Upload[],
  picked: readonly SourceFile[],
  lacksSource: (upload: Upload) => boolean,
): Pair[] {
  const matches = new Map<Upload, SourceFile>();
  const unclaimed = new Set(picked);

  for (const likeness of LIKENESSES) {
    const candidates = groupBy(unclaimed, likeness);
    const unmatched = uploads.filter((upload) => !matches.has(upload));
    for (const [key, alike] of groupBy(unmatched, ({ source }) => likeness(source))) {
      const [source, ...rivals] = candidates.get(key) ?? [];
      if (!source || rivals.length > 0) continue;
      // Claimed even by an upload that has finished, so that it is not mistaken for another's.
      unclaimed.delete(source);
      const needy = alike.filter(lacksSource);
      const isClear = needy.length === 1 || likeness === placedVersionOf;
      if (isClear) for (const upload of needy) matches.set(upload, source);
    }
  }
  return [...matches].map(([upload, file]) => ({ upload, file }));
}

/**
 * Gives interrupted uploads their own files back, wherever those were picked from. A file that
 * shares only a name with one is left for a person to decide about.
 */
export function resumeInterrupted(
  queue: UploadQueue,
  picked: readonly SourceFile[],
): Record<'resumed' | 'namesakes', Pair[]> {
  const pairs = matchSources(allUploads(queue.snapshot()), picked, queue.lacksSource);
  const resumed = pairs.filter(isPickedAgain);
  for (const { upload, file } of resumed) queue.retryWith(upload.id, file);
  return { resumed, namesakes: pairs.filter((pair) => !isPickedAgain(pair)) };
}

export function replaceWith(queue: UploadQueue, namesakes: readonly Pair[]): void {
  for (const { upload, file } of namesakes) queue.replaceSource(upload.id, file);
}

/** A phone's picker dates each copy that it makes afresh, so only the bytes can tell. */
async function hasEqualBytes(queue: UploadQueue, { upload, file }: Pair): Promise<boolean> {
  if (queue.lacksSource(upload) || upload.source.size !== file.size) return false;
  const both = [await queue.sourceOf(upload), file];
  const head = { start: 0, end: Math.min(file.size, HEAD_BYTES) };
  const agreeOn = async (read: (source: SourceFile) => Promise<string>): Promise<boolean> =>
    new Set(await Promise.all(both.map(read))).size === 1;
  return (
    (await agreeOn((source) => source.read(head).then(toBase64))) &&
    agreeOn((source) => queue.contentHashOf(source))
  );
}

type Relation = 'retried' | 'underWay' | 'namesakes';

async function relationOf(queue: UploadQueue, pair: Pair): Promise<Relation | null> {
  const { upload, file } = pair;
  const isLost = queue.lacksSource(upload);
  if (isPickedAgain(pair) || (await hasEqualBytes(queue, pair).catch(() => false))) {
    return isLost || hasFailed(upload) ? 'retried' : 'underWay';
  }
  // Nobody pressed Choose again, so one of another size is a new file, unless the first has changed.
  const mayBeIt = upload.source.size === file.size || upload.cause === 'changed';
  return isLost && mayBeIt ? 'namesakes' : null;
}

/** Finds the picked files that these uploads are taking to the same path, and retries the stuck ones. */
export async function retryPickedAgain(
  queue: UploadQueue,
  uploads: readonly Upload[],
  picked: readonly SourceFile[],
  destination: { ofUpload(upload: Upload): string; ofFile(file: SourceFile): string },
): Promise<Record<Relation, Pair[]>> {
  const found: Record<Relation, Pair[]> = { retried: [], underWay: [], namesakes: [] };
  const byDestination = groupBy(uploads.filter(isUnfinished), destination.ofUpload);
  const pairs = picked.flatMap((file) =>
    (byDestination.get(destination.ofFile(file)) ?? []).map((upload) => ({ upload, file })),
  );
  const paired = new Set<Upload | SourceFile>();
  for (const pair of [...pairs.filter(isPickedAgain), ...pairs]) {
    const relation =
      !paired.has(pair.upload) && !paired.has(pair.file) && (await relationOf(queue, pair));
    if (!relation) continue;
    found[relation].push(pair);
    paired.add(pair.upload).add(pair.file);
  }

  for (const { upload, file } of found.retried) queue.retryWith(upload.id, file);
  return found;
}

/** Leaves out the picked files that these uploads have sent already, or are sending. */
export function withoutRepeats(
  uploads: readonly Upload[],
  picked: readonly SourceFile[],
): SourceFile[] {
  const wanted = uploads.filter(({ status }) => status !== 'cancelled');
  const known = new Set(wanted.map(({ source }) => placedVersionOf(source)));
  return picked.filter((file) => !known.has(placedVersionOf(file)));
}

/** On the drop page, one pick serves to add files, to retry them and to choose them again. */
export async function sortDropped(
  queue: UploadQueue,
  picked: readonly SourceFile[],
): Promise<{ fresh: SourceFile[]; namesakes: Pair[]; retried: number }> {
  const { resumed } = resumeInterrupted(queue, picked);
  const uploads = allUploads(queue.snapshot());
  const done = uploads.filter(({ status }) => status === 'done');
  const rest = withoutRepeats(done, without(picked, filesOf(resumed)));
  const { retried, underWay, namesakes } = await retryPickedAgain(queue, uploads, rest, {
    ofUpload: ({ source }) => pathOf(source),
    ofFile: pathOf,
  });
  const fresh = without(rest, filesOf([...retried, ...underWay, ...namesakes]));
  return { fresh, namesakes, retried: resumed.length + retried.length };
}
