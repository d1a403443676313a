import { getStroke } from 'perfect-freehand';
import { inkFromOutlines, type Ink, type Point } from './ink';

const UNITS_PER_PIXEL = 10;
const PEN = { size: 4, thinning: 0.45, smoothing: 0.3, streamline: 0.35, last: true };

/** The edge of the line that a pen leaves along these points, thinner where it moved fast. */
export const outlineOfStroke = (stroke: Point[]): Point[] =>
  getStroke(stroke, PEN).map(([x, y]) => ({ x, y }));

export const inkFromStrokes = (strokes: Point[][]): Ink | null =>
  inkFromOutlines(strokes.map(outlineOfStroke), UNITS_PER_PIXEL);
