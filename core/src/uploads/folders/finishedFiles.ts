// Tells the files that another program has finished writing from those that it is still at.
import { SECOND, MINUTE, type Clock } from '../../clock';
import { JPEG_END, JPEG_START } from '../../previews/jpegHeader';
import { find, hasAt, readAt, viewOf } from '../../previews/scanning';
import { textToBytes } from '../../bytes';
import type { SourceFacts, SourceFile } from '../picking/source';

const PNG_START = Uint8Array.of(0x89, 0x50, 0x4e, 0x47);
const SCAN_STEP_BYTES = 256 * 1024;
const MOST_SEGMENTS = 2000;

type Ending = 'whole' | 'unknown' | 'cutShort';

/** How long a file must stay unchanged, by what its own bytes say. */
const QUIET_MS: Record<Ending, number> = {
  whole: 3 * SECOND,
  unknown: 30 * SECOND,
  cutShort: 2 * MINUTE,
};

async function jpegEnding(file: SourceFile): Promise<Ending> {
  // The segments are stepped over, since the thumbnail in them has an end mark of its own.
  let at = 2;
  for (let segments = 0; ; segments++) {
    const head = await readAt(file, at, 4);
    if (head.length < 4 || head[0] !== 0xff) return 'cutShort';
    if (head[1] === 0xda) break;
    if (segments === MOST_SEGMENTS) return 'unknown';
    at += head[1] === 0xff ? 1 : 2 + viewOf(head).getUint16(2);
  }
  if (hasAt(await readAt(file, file.size - 2, 2), 0, JPEG_END)) return 'whole';
  // Phones put a film or a depth map after the picture.
  for (; at < file.size; at += SCAN_STEP_BYTES) {
    if (find(await readAt(file, at, SCAN_STEP_BYTES + 1), JPEG_END) >= 0) return 'unknown';
  }
  return 'cutShort';
}

/** MP4, MOV, HEIC and AVIF. A copy can have its full length before it has its bytes. */
async function boxesEnding(file: SourceFile): Promise<Ending> {
  let [at, hasIndex] = [0, false];
  for (let boxes = 0; at < file.size && boxes < MOST_SEGMENTS; boxes++) {
    const head = await readAt(file, at, 16);
    if (head.length < 8) return 'cutShort';
    const short = viewOf(head).getUint32(0);
    const isLong = short === 1 && head.length === 16;
    hasIndex ||= ['moov', 'meta'].some((type) => hasAt(head, 4, textToBytes(type)));
    at += (isLong ? Number(viewOf(head).getBigUint64(8)) : short) || file.size - at;
  }
  return hasIndex && at <= file.size ? 'unknown' : 'cutShort';
}

async function endingOf(file: SourceFile): Promise<Ending> {
  const head = await readAt(file, 0, 8);
  if (head.length < 8 || head.every((byte) => byte === 0)) return 'cutShort';
  if (hasAt(head, 0, JPEG_START)) return jpegEnding(file);
  if (hasAt(head, 4, textToBytes('ftyp'))) return boxesEnding(file);
  if (!hasAt(head, 0, PNG_START)) return 'unknown';
  return hasAt(await readAt(file, file.size - 8, 4), 0, textToBytes('IEND')) ? 'whole' : 'cutShort';
}

export const placeOf = ({ folders = [], name }: SourceFacts): string =>
  [...folders, name].join('/');

/** Those of `others` that lie where none of `files` does. */
export function notAmong(
  files: readonly SourceFile[],
  others: readonly SourceFile[],
): SourceFile[] {
  const places = new Set(others.length > 0 ? files.map(placeOf) : []);
  return others.filter((file) => !places.has(placeOf(file)));
}

export const stampOf = ({ size, modifiedAt }: SourceFacts): string => `${size}/${modifiedAt}`;

/** Names one state of one file. */
export const keyOf = (file: SourceFacts): string => `${stampOf(file)}/${placeOf(file)}`;

export interface FinishedFile {
  file: SourceFile;
  /** Nothing is writing it any more, but it lacks its end. */
  isCutShort: boolean;
}

export class FinishedFiles {
  readonly #clock: Clock;
  #seen = new Map<string, { since: number; ending?: Ending }>();

  constructor(clock: Clock) {
    this.#clock = clock;
  }

  /** To be called at each look. A file that cannot be read, as while Windows copies it, waits. */
  async among(files: readonly SourceFile[]): Promise<FinishedFile[]> {
    const [now, before] = [this.#clock.now(), this.#seen];
    const finished: FinishedFile[] = [];
    this.#seen = new Map();
    for (const file of files) {
      const seen = before.get(keyOf(file)) ?? { since: now };
      this.#seen.set(keyOf(file), seen);
      if (now - seen.since < QUIET_MS.whole) continue;
      seen.ending ??= await endingOf(file).catch(() => undefined);
      if (seen.ending && now - seen.since >= QUIET_MS[seen.ending])
        finished.push({ file, isCutShort: seen.ending === 'cutShort' });
    }
    return finished;
  }
}
