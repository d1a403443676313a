import type { PreviewSet } from './previews';

// A recording that was never finalised reports no length, or an endless one.
const isKnown = (seconds: number): boolean => Number.isFinite(seconds) && seconds > 0;

/** A little way in, since films often open on black. */
export const posterSecond = (durationSeconds: number): number =>
  isKnown(durationSeconds) ? Math.min(3, durationSeconds / 4) : 0.1;

export const withDuration = (set: PreviewSet, durationSeconds: number): PreviewSet =>
  isKnown(durationSeconds) ? { ...set, facts: { ...set.facts, durationSeconds } } : set;
