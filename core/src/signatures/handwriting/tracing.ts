import { contours } from 'd3-contour';
import simplify from 'simplify-js';
import { fitLines } from './fitLines';
import { inkFromOutlines, UNITS_PER_EM, withMargins, type Ink } from './ink';
import type { LetteringOrder } from './writing';

export const SCRIPT_FAMILY = 'Mrs Saint Delafield';

const PIXELS_PER_EM = { plain: 64, script: 192 };

/** All that the script face has. */
const SCRIPT_LETTERS = /^[ -~\u00a1-\u00ffıŁłŒœŠšŸŽž‘’]*$/;
const ITALIC_LETTERS = /^[ -\u052f\u1e00-\u206f]*$/;
/** Print has no swashes to take up a signature's room, and would look huge without these. */
const PRINT_MARGIN = UNITS_PER_EM / 2;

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

/** A name is never set in two faces: if the script face lacks one letter, it is all in print. */
export function signatureFont(text: string, size: string): string {
  if (!isSetInPrint(text)) return `${size} "${SCRIPT_FAMILY}", cursive`;
  return `${ITALIC_LETTERS.test(text) ? 'italic ' : ''}${size} serif`;
}

export const isSetInPrint = (text: string): boolean => !SCRIPT_LETTERS.test(text);

/** Has the device shape the text with its own fonts, then traces the result. */
export function traceLettering(
  newSurface: (width: number, height: number) => Surface,
  { text, face, box }: LetteringOrder,
): Ink | null {
  const fullSize = PIXELS_PER_EM[face];
  const fontAt = (size: number): string =>
    face === 'script' ? signatureFont(text, `${size}px`) : `${size}px sans-serif`;
  const ruler = newSurface(1, 1);
  ruler.font = fontAt(fullSize);
  const ems = (line: string): number => ruler.measureText(line).width / fullSize;
  const lines = box ? fitLines(text, box, ems).lines : [text];

  // An em of margin on each side holds swashes.
  const emsAcross = Math.max(...lines.map(ems)) + 2;
  const pixels = Math.min(fullSize, Math.floor(WIDEST_CANVAS / emsAcross));
  const width = Math.ceil(emsAcross * pixels);
  const height = Math.ceil((lines.length * LEADING + 1) * pixels);

  const surface = newSurface(width, height);
  const rightToLeft = STARTS_RIGHT_TO_LEFT.test(text);
  surface.font = fontAt(pixels);
  surface.direction = rightToLeft ? 'rtl' : 'ltr';
  lines.forEach((line, index) =>
    surface.fillText(line, rightToLeft ? width - pixels : pixels, (index + 1) * LEADING * pixels),
  );
  const ink = traceInk(surface.getImageData(0, 0, width, height), UNITS_PER_EM / pixels);
  return ink && face === 'script' && isSetInPrint(text) ? withMargins(ink, PRINT_MARGIN) : ink;
}
