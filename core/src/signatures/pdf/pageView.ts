import type { PDFArray, PDFPage } from '@cantoo/pdf-lib';
import type { Box, Size } from '../formats/fields';

export type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];

/** A page as a reader sees it. */
export interface PageView extends Size {
  /** From points measured right and down from the top left, to the page's own space. */
  matrix: Matrix;
}

interface Edges {
  left: number;
  bottom: number;
  right: number;
  top: number;
}

/** A PDF may give a rectangle by either pair of opposite corners. */
function edgesOf({ x, y, width, height }: Box): Edges {
  return {
    left: Math.min(x, x + width),
    bottom: Math.min(y, y + height),
    right: Math.max(x, x + width),
    top: Math.max(y, y + height),
  };
}

/** Readers show what the crop box and the media box have in common, if that is anything. */
function visibleEdges(page: PDFPage): Edges {
  const [media, crop] = [edgesOf(page.getMediaBox()), edgesOf(page.getCropBox())];
  const common = {
    left: Math.max(media.left, crop.left),
    bottom: Math.max(media.bottom, crop.bottom),
    right: Math.min(media.right, crop.right),
    top: Math.min(media.top, crop.top),
  };
  return common.left < common.right && common.bottom < common.top ? common : media;
}

export function viewOf(page: PDFPage): PageView {
  const { left, bottom, right, top } = visibleEdges(page);
  const upright = { width: right - left, height: top - bottom };
  const turned = { width: upright.height, height: upright.width };
  switch (((page.getRotation().angle % 360) + 360) % 360) {
    case 90:
      return { ...turned, matrix: [0, 1, 1, 0, left, bottom] };
    case 180:
      return { ...upright, matrix: [-1, 0, 0, 1, right, bottom] };
    case 270:
      return { ...turned, matrix: [0, -1, -1, 0, right, top] };
    default:
      return { ...upright, matrix: [1, 0, 0, -1, left, top] };
  }
}

/** Where one of the page's own rectangles lies, in the fractions that fields are measured in. */
export function toFractions({ matrix, width, height }: PageView, rectangle: PDFArray): Box {
  const [a, b, c, d, e, f] = matrix;
  const own = rectangle.asRectangle();
  // Each of the four matrices is its own inverse, apart from the shift.
  const { left, bottom, right, top } = edgesOf({
    x: (a * (own.x - e) + c * (own.y - f)) / width,
    y: (b * (own.x - e) + d * (own.y - f)) / height,
    width: (a * own.width + c * own.height) / width,
    height: (b * own.width + d * own.height) / height,
  });
  return { x: left, y: bottom, width: right - left, height: top - bottom };
}
