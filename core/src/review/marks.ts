import * as z from 'zod/mini';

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

const HIGHEST_PIN = 9999;
export const pinSchema = z.int().check(z.gte(1), z.lte(HIGHEST_PIN));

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
}

/**
 * One version's pins, each with the number that it was given. Of two with the same, the later takes
 * the next that is free. Shared ones go first, so that "pin 2" is the same to all who read them.
 */
export function pinsOn(notes: readonly Note[], versionId: string | null): Pin[] {
  const pins = new Map<number, Pin>();
  for (const isShared of [true, false]) {
    const displaced: Pin[] = [];
    for (const { id, mark, pin: number = 1, ...note } of notes) {
      if (!mark || note.versionId !== versionId || note.isShared !== isShared) continue;
      if (pins.has(number)) displaced.push({ id, mark, number });
      else pins.set(number, { id, mark, number });
    }
    let number = 1;
    for (const pin of displaced) {
      number = Math.max(number, pin.number);
      while (pins.has(number)) number++;
      pins.set(number, { ...pin, number });
    }
  }
  return [...pins.values()].sort((a, b) => a.number - b.number);
}

/** The number for a new pin, after those in the notes that its readers see. */
export const nextPin = (notes: readonly Note[], versionId: string): number =>
  Math.min(HIGHEST_PIN, (pinsOn(notes, versionId).at(-1)?.number ?? 0) + 1);

/** The number of each pin on a photo, by its comment's id. Each version counts from one. */
export const pinNumbers = (notes: readonly Note[]): Map<string, number> =>
  new Map(
    [...new Set(notes.map(({ versionId }) => versionId))]
      .flatMap((versionId) => pinsOn(notes, versionId))
      .map(({ id, number }) => [id, number]),
  );
