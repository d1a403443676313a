import * as z from 'zod/mini';
import { HIGHEST_PIN } from '../api/contracts/clientActions';

/** A picture's width and height in a mark's units, so that it holds its place at any size. */
export const MARK_SCALE = 10_000;
const MOST_POINTS = 200;
/** A press that strays less than this is a pin. */
const PIN_SLOP_PX = 8;

const coordinate = z.int().check(z.gte(0), z.lte(MARK_SCALE));

/** A pin, and with more than one point a stroke that starts at it. */
export const markSchema = z
  .array(z.tuple([coordinate, coordinate]))
  .check(z.minLength(1), z.maxLength(MOST_POINTS));

export type Mark = z.infer<typeof markSchema>;
export type MarkPoint = Mark[number];

export const MIDDLE: MarkPoint = [MARK_SCALE / 2, MARK_SCALE / 2];

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

const onPicture = (value: number): number => Math.min(MARK_SCALE, Math.max(0, Math.round(value)));

/** The place under a pointer, of a picture that is drawn in this box. */
export const pointIn = (box: Box, x: number, y: number): MarkPoint => [
  onPicture(((x - box.x) / box.width) * MARK_SCALE),
  onPicture(((y - box.y) / box.height) * MARK_SCALE),
];

export function thinned(path: readonly MarkPoint[]): Mark {
  const step = Math.ceil(path.length / (MOST_POINTS - 1));
  return path.filter((_, index) => index % step === 0 || index === path.length - 1);
}

/** What a pointer's path means, on a picture of this size on screen: a pin or a stroke. */
export function markFrom(path: readonly MarkPoint[], size: Omit<Box, 'x' | 'y'>): Mark {
  const [[startX, startY] = MIDDLE] = path;
  const strays = ([x, y]: MarkPoint): boolean =>
    Math.hypot((x - startX) * size.width, (y - startY) * size.height) / MARK_SCALE > PIN_SLOP_PX;
  return path.some(strays) ? thinned(path) : [[startX, startY]];
}

const ARROWS: Partial<Record<string, MarkPoint>> = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
};

/**
 * An arrow key moves a mark, and with Shift draws on from its end, in finer steps on a zoomed
 * picture. Null for any other key.
 */
export function markAfterKey(mark: Mark, key: string, isDrawing: boolean, zoom = 1): Mark | null {
  const arrow = ARROWS[key];
  if (!arrow) return null;
  const step = MARK_SCALE / 50 / zoom;
  const moved = mark.map(([x, y]): MarkPoint => [
    onPicture(x + arrow[0] * step),
    onPicture(y + arrow[1] * step),
  ]);
  return isDrawing ? thinned([...mark, ...moved.slice(-1)]) : moved;
}

type Percent = `${number}%`;

/** Where its pin goes, as a style. */
export function pinPlace([[x, y] = MIDDLE]: Mark): { left: Percent; top: Percent } {
  return { left: `${(x * 100) / MARK_SCALE}%`, top: `${(y * 100) / MARK_SCALE}%` };
}

export interface Pin {
  /** Its comment's. */
  id: string;
  number: number;
  mark: Mark;
}

interface Note {
  id: string;
  mark?: Mark;
  /** The number that its pin was given when it was written. */
  pin?: number;
  versionId: string | null;
  isShared: boolean;
  createdAt: number;
}

/** A photo's comments, oldest first, and what is left of the pinned ones that were deleted. */
export interface PinnedThread {
  comments: readonly Note[];
  deletedPins?: readonly Note[];
}

/**
 * One version's pins by number, as though none had been deleted. Of two with the same, the later
 * takes the next that is free. Shared ones go first, so that "pin 2" is the same to all who read them.
 */
function numbered(thread: PinnedThread, versionId: string | null): Map<number, Note> {
  const { comments, deletedPins = [] } = thread;
  const notes = [...deletedPins, ...comments.filter(({ mark }) => mark)]
    .filter((note) => note.versionId === versionId)
    .sort((a, b) => a.createdAt - b.createdAt);
  const taken = new Map<number, Note>();
  for (const isShared of [true, false]) {
    const displaced: Note[] = [];
    for (const note of notes.filter((one) => one.isShared === isShared)) {
      const { pin = 1 } = note;
      if (taken.has(pin)) displaced.push(note);
      else taken.set(pin, note);
    }
    let number = 1;
    for (const note of displaced) {
      number = Math.max(number, note.pin ?? 1);
      while (taken.has(number)) number++;
      taken.set(number, note);
    }
  }
  return taken;
}

export const pinsOn = (thread: PinnedThread, versionId: string | null): Pin[] =>
  [...numbered(thread, versionId)]
    .flatMap(([number, { id, mark }]) => (mark ? { id, number, mark } : []))
    .sort((a, b) => a.number - b.number);

/** The number for a new pin: one that nothing which its writer can read has ever had. */
export const nextPin = (thread: PinnedThread, versionId: string): number =>
  Math.min(HIGHEST_PIN, Math.max(0, ...numbered(thread, versionId).keys()) + 1);

/** The number of each pin on a photo, by its comment's id. Each version counts from one. */
export const pinNumbers = (thread: PinnedThread): Map<string, number> =>
  new Map(
    [...new Set(thread.comments.map(({ versionId }) => versionId))]
      .flatMap((versionId) => pinsOn(thread, versionId))
      .map(({ id, number }) => [id, number]),
  );
