import { contours } from 'd3-contour';
import simplify from 'simplify-js';
import { fitLines } from './fitLines';
import { inkFromOutlines, UNITS_PER_EM, type Ink } from './ink';
import type { LetteringOrder } from './writing';

export const SCRIPT_FAMILY = 'Mrs Saint Delafield';

const FACES = {
  plain: { family: 'sans-serif', pixels: 64 },
  script: { family: `"${SCRIPT_FAMILY}", cursive`, pixels: 192 },
};

/** Within what a phone's browser allows a canvas. */
const WIDEST_CANVAS = 8000;
/** Roomy enough for the marks that Thai and Devanagari stack above and below a line. */
const LEADING = 1.45;
const HALF_COVERED = 127.5;
const TOLERANCE_PIXELS = 0.2;
const STARTS_RIGHT_TO_LEFT = /^\P{L}*[\u0590-\u08ff]/u;

interface Pixels {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

/** What lettering needs of a 2D canvas. */
interface Surface {
  font: string;
  direction: CanvasDirection;
  measureText(text: string): { width: number };
  fillText(text: string, x: number, y: number): void;
  getImageData(x: number, y: number, width: number, height: number): Pixels;
}

/** The outlines of whatever was painted on a clear canvas. */
export function traceInk({ width, height, data }: Pixels, unitsPerPixel: number): Ink | null {
  const alpha = Array.from({ length: width * height }, (_, pixel) => data[pixel * 4 + 3] ?? 0);
  const rings = contours().size([width, height]).contour(alpha, HALF_COVERED).coordinates.flat();
  const outlines = rings.map((ring) => ring.map(([x = 0, y = 0]) => ({ x, y })));
  return inkFromOutlines(
    outlines.map((outline) => simplify(outline, TOLERANCE_PIXELS)),
    unitsPerPixel,
  );
}

/** Has the device shape the text with its own fonts, then traces the result. */
export function traceLettering(
  newSurface: (width: number, height: number) => Surface,
  { text, face, box }: LetteringOrder,
): Ink | null {
  const { family, pixels: fullSize } = FACES[face];
  const ruler = newSurface(1, 1);
  ruler.font = `${fullSize}px ${family}`;
  const ems = (line: string): number => ruler.measureText(line).width / fullSize;
  const lines = box ? fitLines(text, box, ems).lines : [text];

  // An em of margin on each side holds swashes.
  const emsAcross = Math.max(...lines.map(ems)) + 2;
  const pixels = Math.min(fullSize, Math.floor(WIDEST_CANVAS / emsAcross));
  const width = Math.ceil(emsAcross * pixels);
  const height = Math.ceil((lines.length * LEADING + 1) * pixels);

  const surface = newSurface(width, height);
  const rightToLeft = STARTS_RIGHT_TO_LEFT.test(text);
  surface.font = `${pixels}px ${family}`;
  surface.direction = rightToLeft ? 'rtl' : 'ltr';
  lines.forEach((line, index) =>
    surface.fillText(line, rightToLeft ? width - pixels : pixels, (index + 1) * LEADING * pixels),
  );
  return traceInk(surface.getImageData(0, 0, width, height), UNITS_PER_EM / pixels);
}
