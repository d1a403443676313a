export type Random = (low?: number, high?: number) => number;

/** One seed always gives the same numbers. */
export function seededRandom(seed: number): Random {
  let state = Math.imul(seed, 0x9e3779b1);
  return (low = 0, high = 1) => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return low + ((high - low) * ((mixed ^ (mixed >>> 15)) >>> 0)) / 2 ** 32;
  };
}

export const clamp = (value: number): number => (value < 0 ? 0 : value > 1 ? 1 : value);

export const mix = (from: number, to: number, share: number): number => from + (to - from) * share;

/** Eases from 0 at `from` to 1 at `to`, whichever of them is larger. */
export function ramp(from: number, to: number, value: number): number {
  const share = clamp((value - from) / (to - from));
  return share * share * (3 - 2 * share);
}

export const fraction = (value: number): number => value - Math.floor(value);

/** Close to e^-x, at a small part of the cost. */
export const fade = (x: number): number => 1 / (1 + x * (1 + x * (0.48 + 0.235 * x)));

/** `Math.hypot` is many times slower. */
export const length = (x: number, y: number): number => Math.sqrt(x * x + y * y);
