const LONGEST_PAUSE_MS = 300;
const FURTHEST_PIXELS = 16;

export interface Tap {
  x: number;
  y: number;
  at: number;
}

/** Too soon after the first, and too near it, to have been aimed at anything that appeared since. */
export const isDoubleTap = (first: Tap, second: Tap): boolean =>
  second.at - first.at < LONGEST_PAUSE_MS &&
  Math.hypot(second.x - first.x, second.y - first.y) < FURTHEST_PIXELS;
