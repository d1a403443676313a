// Which of the files in a photographer's own folder belong to the picks.
import { cameraNameOf, catalogueNamesOf, type FileItem } from '../library/item';
import { groupBy } from '../lists';
import { isPictured, kindOf } from '../previews/kinds';
import { comparableStem } from '../rules/names';
import { shotAt, toTheSecond } from './namesakes';

export interface DiskFile {
  name: string;
  /** Below the chosen folder. */
  folders: string[];
}

export interface Match<Found> {
  pick: FileItem;
  /** Its originals and their sidecars. None if nothing has its name. */
  files: Found[];
  /** They have its name but another capture time: another camera's, or a corrected clock. */
  isDoubtful: boolean;
}

/** The files of one exposure in one folder. */
interface Frame<Found> {
  original: Found;
  files: Found[];
}

/** A session keeps its adjustments in CaptureOne/Settings166, beside the originals. */
const CAPTURE_ONE_SETTINGS = /(^|\/)CaptureOne\/Settings\d+$/;
const CAPTURE_ONE_CACHE = /(^|\/)CaptureOne\/Cache(\/|$)/;
/** What an export adds to a name: "-Edit", "-2", " copy". */
const LAST_WORD = /[^\p{L}\p{N}]+[\p{L}\p{N}]*$/u;

const isOriginal = (name: string): boolean => isPictured(kindOf({ name }));
const isRaw = ({ name }: DiskFile): boolean => kindOf({ name }) === 'raw';

/** "a.xmp" and "a.NEF.xmp" both go with "a.NEF". */
function frameKeyOf({ name, folders }: DiskFile): string {
  const stem = comparableStem(name);
  const folder = folders.join('/').replace(CAPTURE_ONE_SETTINGS, '');
  return `${folder}/${!isOriginal(name) && isOriginal(stem) ? comparableStem(stem) : stem}`;
}

/** The nearest come first, so that an earlier copy never stands in for its source. */
function framesByStem<Found extends DiskFile>(all: readonly Found[]): Map<string, Frame<Found>[]> {
  const kept = all
    .filter(({ folders }) => !CAPTURE_ONE_CACHE.test(folders.join('/')))
    .sort((a, b) => a.folders.length - b.folders.length);
  const frames = [...groupBy(kept, frameKeyOf).values()].flatMap((files) => {
    const original = files.find(isRaw) ?? files.find(({ name }) => isOriginal(name));
    return original ? { original, files } : [];
  });
  return groupBy(frames, ({ original }) => comparableStem(original.name));
}

type Timed<Found> = Frame<Found> & { time: string | undefined };

/** One frame for each capture time: the RAW rather than its export, and not a copy of either. */
function filesOf<Found extends DiskFile>(frames: Timed<Found>[]): Found[] {
  const raws = frames.filter(({ original }) => isRaw(original));
  const byTime = groupBy(raws.length > 0 ? raws : frames, ({ time }) => time);
  return [...byTime.values()].flatMap(([nearest]) => nearest?.files ?? []);
}

/** Looks inside only the files that are named like a pick. */
export async function findOriginals<Found extends DiskFile>(
  picks: readonly FileItem[],
  all: readonly Found[],
  captureTimeOf: (file: Found) => Promise<string | undefined>,
): Promise<Match<Found>[]> {
  const byStem = framesByStem(all);
  const named = (stem: string): Promise<Timed<Found>[]> =>
    Promise.all(
      (byStem.get(stem) ?? []).map(async (frame) => ({
        ...frame,
        time: toTheSecond(await captureTimeOf(frame.original)),
      })),
    );

  async function match(pick: FileItem): Promise<Match<Found>> {
    const wanted = shotAt(pick);
    const stems = [...new Set([...catalogueNamesOf(pick), cameraNameOf(pick)].map(comparableStem))];
    const namesakes = (await Promise.all(stems.map(named))).flat();
    const sure = namesakes.filter(({ time }) => wanted && time === wanted);
    for (let stem of stems) {
      while (wanted && !sure.some(({ original }) => isRaw(original)) && LAST_WORD.test(stem)) {
        stem = stem.replace(LAST_WORD, '');
        sure.push(...(await named(stem)).filter(({ time }) => time === wanted));
      }
    }
    const likely = sure.length > 0 ? sure : namesakes.filter(({ time }) => !wanted || !time);
    const isDoubtful = likely.length === 0 && namesakes.length > 0;
    return { pick, files: filesOf(isDoubtful ? namesakes : likely), isDoubtful };
  }

  const matches: Match<Found>[] = [];
  for (const pick of picks) matches.push(await match(pick));
  return matches;
}
