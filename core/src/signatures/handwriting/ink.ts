import * as z from 'zod';

const LARGEST = 1_000_000;
const extent = z.int().min(1).max(LARGEST);

/** Lettering is traced at this many units to the em. */
export const UNITS_PER_EM = 1024;

/**
 * A signature, or text in a script that PDF's built-in faces lack: filled outlines, with y running
 * down. Each outline is a starting point and then steps, as x, y pairs.
 */
export const inkSchema = z.object({
  width: extent,
  height: extent,
  outlines: z
    .array(
      z
        .array(z.int().min(-LARGEST).max(LARGEST))
        .min(6)
        .refine((numbers) => numbers.length % 2 === 0),
    )
    .min(1),
});

export type Ink = z.infer<typeof inkSchema>;

export interface Point {
  x: number;
  y: number;
}

function toSteps(outline: Point[], origin: Point): number[] {
  return outline.flatMap(({ x, y }, index) => {
    const previous = outline[index - 1] ?? origin;
    return [x - previous.x, y - previous.y];
  });
}

/** Trims the outlines to their bounds. Null when nothing was drawn. */
export function inkFromOutlines(outlines: Point[][], scale: number): Ink | null {
  const scaled = outlines
    .filter((outline) => outline.length >= 3)
    .map((outline) =>
      outline.map(({ x, y }) => ({ x: Math.round(x * scale), y: Math.round(y * scale) })),
    );
  if (scaled.length === 0) return null;
  const corner = (pick: (a: number, b: number) => number): Point =>
    scaled.flat().reduce((a, b) => ({ x: pick(a.x, b.x), y: pick(a.y, b.y) }));
  const [start, end] = [corner(Math.min), corner(Math.max)];
  return {
    width: Math.max(end.x - start.x, 1),
    height: Math.max(end.y - start.y, 1),
    outlines: scaled.map((outline) => toSteps(outline, start)),
  };
}

/** Leaves room above and below. */
export const withMargins = ({ width, height, outlines }: Ink, margin: number): Ink => ({
  width,
  height: height + 2 * margin,
  outlines: outlines.map(([x = 0, y = 0, ...steps]) => [x, y + margin, ...steps]),
});

export function pointsOf(steps: number[]): Point[] {
  const points: Point[] = [];
  for (let index = 0, x = 0, y = 0; index < steps.length; index += 2) {
    x += steps[index] ?? 0;
    y += steps[index + 1] ?? 0;
    points.push({ x, y });
  }
  return points;
}

export const toSvgPath = ({ outlines }: Ink): string =>
  outlines.map(([x, y, ...steps]) => `M${x} ${y}l${steps.join(' ')}z`).join('');
