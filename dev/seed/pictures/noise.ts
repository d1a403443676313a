import { mix, seededRandom } from './maths';

const LATTICE = 256;
const EDGE = 1024;

const random = seededRandom(1);
const angles = Float32Array.from({ length: LATTICE * LATTICE }, () => random(0, 2 * Math.PI));
const slopesX = angles.map(Math.cos);
const slopesY = angles.map(Math.sin);

const ease = (t: number): number => t * t * t * (t * (t * 6 - 15) + 10);

/** Smooth noise between about -0.7 and 0.7. It repeats after `period`, a power of two. */
export function smooth(x: number, y: number, period = LATTICE): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const u = x - column;
  const v = y - row;
  const wrap = Math.min(period, LATTICE) - 1;
  const top = (row & wrap) * LATTICE;
  const bottom = ((row + 1) & wrap) * LATTICE;
  const left = column & wrap;
  const right = (column + 1) & wrap;
  return mix(
    mix(corner(top + left, u, v), corner(top + right, u - 1, v), ease(u)),
    mix(corner(bottom + left, u, v - 1), corner(bottom + right, u - 1, v - 1), ease(u)),
    ease(v),
  );
}

function corner(index: number, u: number, v: number): number {
  return (slopesX[index] as number) * u + (slopesY[index] as number) * v;
}

/** Unrelated for each pair of whole numbers, from 0 to 1. */
export function speck(x: number, y: number): number {
  let mixed = Math.imul(x, 0x27d4eb2d) ^ Math.imul(y, 0x165667b1);
  mixed = Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b);
  mixed = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35);
  return (mixed >>> 8) / 2 ** 24;
}

/** Layered noise is worked out once for a repeating tile, and then only looked up. */
function bake(valueAt: (x: number, y: number) => number): Float32Array {
  const tile = new Float32Array(EDGE * EDGE);
  return tile.map((_, index) => valueAt((index % EDGE) / EDGE, Math.floor(index / EDGE) / EDGE));
}

function sample(tile: Float32Array, x: number, y: number): number {
  const column = Math.floor(x * EDGE);
  const row = Math.floor(y * EDGE);
  const u = x * EDGE - column;
  const top = (row & (EDGE - 1)) * EDGE;
  const bottom = ((row + 1) & (EDGE - 1)) * EDGE;
  const left = column & (EDGE - 1);
  const right = (column + 1) & (EDGE - 1);
  return mix(
    mix(tile[top + left] as number, tile[top + right] as number, u),
    mix(tile[bottom + left] as number, tile[bottom + right] as number, u),
    y * EDGE - row,
  );
}

const octave = (x: number, y: number, period: number): number =>
  smooth((x + 0.37) * period + period * period * 0.013, (y + 0.71) * period, period);

const cloudTile = bake((x, y) => {
  let sum = 0;
  for (let period = 4, weight = 0.5; period <= 256; period *= 2, weight *= 0.58) {
    sum += weight * octave(x, y, period);
  }
  return 0.5 + sum;
});

// Each octave is strongest on the ridges of the one before, which leaves the valleys smooth.
const cragTile = bake((x, y) => {
  const bentX = x + 0.03 * octave(y, x, 8);
  const bentY = y + 0.03 * octave(x + 0.5, y, 8);
  let sum = 0;
  let onRidge = 1;
  for (let period = 4, weight = 0.55; period <= 512; period *= 2, weight *= 0.5) {
    const crest = 1 - 1.5 * Math.abs(octave(bentX, bentY, period));
    const ridge = crest * crest * onRidge;
    sum += weight * ridge;
    onRidge = Math.min(1, 0.15 + 1.5 * ridge);
  }
  return sum;
});

/** Billowing noise around 0.5. It repeats at every whole number. */
export const cloudy = (x: number, y: number): number => sample(cloudTile, x, y);

/** Sharp ridges from 0 to 1. It repeats at every whole number. */
export const craggy = (x: number, y: number): number => sample(cragTile, x, y);
