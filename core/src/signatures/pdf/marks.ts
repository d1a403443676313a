import {
  beginText,
  clip,
  closePath,
  concatTransformationMatrix,
  endPath,
  endText,
  fill,
  lineTo,
  moveTo,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  rgb,
  setFillingColor,
  setFontAndSize,
  setLineWidth,
  setStrokingColor,
  setTextMatrix,
  showText,
  stroke,
  type Color,
  type PDFHexString,
  type PDFName,
  type PDFOperator,
} from '@cantoo/pdf-lib';
import type { Box } from '../formats/fields';
import { pointsOf, type Ink, type Point } from '../handwriting/ink';
import type { Matrix } from './pageView';

/** Drawing operators, in points measured right and down. */
export type Marks = PDFOperator[];

export const COLORS = {
  text: rgb(0.125, 0.114, 0.102),
  muted: rgb(0.435, 0.408, 0.373),
  rule: rgb(0.86, 0.845, 0.82),
  paper: rgb(0.957, 0.945, 0.925),
  ink: rgb(0.114, 0.306, 0.537),
  warning: rgb(0.561, 0.329, 0),
};

const apart = (marks: Marks): Marks => [pushGraphicsState(), ...marks, popGraphicsState()];

const path = (points: Point[]): Marks =>
  points.map(({ x, y }, index) => (index === 0 ? moveTo(x, y) : lineTo(x, y)));

export const transformed = (matrix: Matrix, marks: Marks): Marks =>
  apart([concatTransformationMatrix(...matrix), ...marks]);

export const clipped = ({ x, y, width, height }: Box, marks: Marks): Marks =>
  apart([rectangle(x, y, width, height), clip(), endPath(), ...marks]);

export const block = ({ x, y, width, height }: Box, color: Color): Marks => [
  setFillingColor(color),
  rectangle(x, y, width, height),
  fill(),
];

/** `at` is where the baseline starts, and `stretch` widens the letters. */
export const glyphs = (
  codes: PDFHexString,
  font: PDFName,
  points: number,
  at: Point,
  stretch = 1,
): Marks => [
  beginText(),
  setFontAndSize(font, points),
  setTextMatrix(stretch, 0, 0, -1, at.x, at.y),
  showText(codes),
  endText(),
];

/** The room that ink takes in a box: as large as fits, at the left, halfway down. */
export function fitInk(ink: Ink, box: Box, largestScale = Infinity): Box {
  const scale = Math.min(box.width / ink.width, box.height / ink.height, largestScale);
  const [width, height] = [ink.width * scale, ink.height * scale];
  return { x: box.x, y: box.y + (box.height - height) / 2, width, height };
}

export function inked(ink: Ink, box: Box, color: Color): Marks {
  const { x, y, width } = fitInk(ink, box);
  const scale = width / ink.width;
  const outlines = ink.outlines.flatMap((steps) => [...path(pointsOf(steps)), closePath()]);
  return transformed([scale, 0, 0, scale, x, y], [setFillingColor(color), ...outlines, fill()]);
}

const TICK = [
  { x: 0.22, y: 0.52 },
  { x: 0.42, y: 0.72 },
  { x: 0.79, y: 0.28 },
];

export function checkbox({ x, y, width, height }: Box, ticked: boolean): Marks {
  const side = Math.min(width, height);
  const square = [setLineWidth(0.06), rectangle(0.03, 0.03, 0.94, 0.94), stroke()];
  const tick = ticked ? [setLineWidth(0.12), ...path(TICK), stroke()] : [];
  return transformed(
    [side, 0, 0, side, x + (width - side) / 2, y + (height - side) / 2],
    [setStrokingColor(COLORS.ink), ...square, ...tick],
  );
}
