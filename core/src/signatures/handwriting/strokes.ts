import { getStroke } from 'perfect-freehand';
import { inkFromOutlines, type Ink, type Point } from './ink';

const UNITS_PER_PIXEL = 10;
const PEN = { size: 2.6, thinning: 0.3, smoothing: 0.3, streamline: 0.35, last: true };

const quarterWay = (from: Point, to: Point): Point => ({
  x: (3 * from.x + to.x) / 4,
  y: (3 * from.y + to.y) / 4,
});

/** A fast finger is sampled only every few millimetres, which would show as corners. */
const cutCorners = (stroke: Point[]): Point[] =>
  stroke.flatMap((point, index) => [
    quarterWay(point, stroke[index - 1] ?? point),
    quarterWay(point, stroke[index + 1] ?? point),
  ]);

/** The edge of the line that a pen leaves along these points, thinner where it moved fast. */
export const outlineOfStroke = (stroke: Point[]): Point[] =>
  getStroke(cutCorners(cutCorners(stroke)), PEN).map(([x, y]) => ({ x, y }));

export const inkFromStrokes = (strokes: Point[][]): Ink | null =>
  inkFromOutlines(strokes.map(outlineOfStroke), UNITS_PER_PIXEL);
