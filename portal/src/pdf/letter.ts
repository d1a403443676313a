import type { Size } from '@glassine/core/signatures/formats/fields';
import { fitLines } from '@glassine/core/signatures/handwriting/fitLines';
import { SCRIPT_FAMILY, traceLettering } from '@glassine/core/signatures/handwriting/tracing';
import type { Letterer } from '@glassine/core/signatures/handwriting/writing';
import '@fontsource/mrs-saint-delafield/400.css';

function newSurface(width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const surface = canvas.getContext('2d', { willReadFrequently: true });
  if (!surface) throw new Error('This browser can’t draw text.');
  return surface;
}

/** The size in points at which the signed PDF will set this text in this box. */
export function fittingPoints(text: string, box: Size): number {
  const ruler = newSurface(1, 1);
  ruler.font = '100px Helvetica, Arial, sans-serif';
  return fitLines(text, box, (line) => ruler.measureText(line).width / 100).points;
}

export const letter: Letterer = async (order) => {
  if (order.face === 'script') await document.fonts.load(`1em "${SCRIPT_FAMILY}"`, order.text);
  return traceLettering(newSurface, order);
};
