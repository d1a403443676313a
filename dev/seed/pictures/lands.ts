import { rgb, type Colour } from './colour';
import { fraction, length, ramp } from './maths';
import { cloudy, craggy, smooth } from './noise';

/** A kind of country, and where a photographer would stand in it. Water lies at height 0. */
export interface Land {
  /** `away` is the distance from the camera, so the foreground can be kept clear. */
  height(x: number, z: number, away: number): number;
  /** `flatness` is 1 on level ground and 0 on a cliff. */
  surface(colour: Colour, x: number, z: number, height: number, flatness: number): void;
  eye: number;
  lens: number;
  /** Where the horizon is in the frame. */
  horizon: number;
  near: number;
  far: number;
  haze: number;
  /** The height that valley mist reaches. */
  mist: number;
  treeLine: number;
  waves: number;
}

const ROCK = rgb(0x9c9088);
const DARK_ROCK = rgb(0x4d4846);
const SNOW = rgb(0xf4f6fa);
const MEADOW = rgb(0x4a5230);
const FOREST = rgb(0x24382a);
const SAND = rgb(0xd8a878);
const SANDSTONE = rgb(0xa8532f);
const PALE_SANDSTONE = rgb(0xd9a070);

const peaks = (x: number, z: number): number =>
  2.1 * craggy(x * 0.055, z * 0.055) + 0.07 * craggy(x * 0.31 + z * 0.2, z * 0.31 - x * 0.2);

function alpine(colour: Colour, x: number, z: number, height: number, flatness: number): void {
  const mottle = cloudy(x * 0.4, z * 0.4 + height * 0.6);
  colour
    .set(DARK_ROCK)
    .mix(ROCK, ramp(0.25, 0.65, mottle))
    .scale(0.3 + 1.2 * cloudy(x * 1.3, height * 1.7));
  colour.mix(MEADOW, ramp(0.62, 0.3, height + mottle - 0.5) * ramp(0.5, 0.75, flatness));
  colour.mix(
    SNOW,
    ramp(1.2, 1.3, flatness + 0.33 * Math.min(height, 1.5) + 0.5 * mottle) *
      ramp(0.9, 1.2, height + mottle - 0.2),
  );
}

const lake: Land = {
  height: (x, z, away) =>
    (peaks(x, z) + 0.1) * (0.16 * ramp(1.6, 3.4, away) + 0.84 * ramp(3.5, 8, away)) - 0.09,
  surface: alpine,
  eye: 0.04,
  lens: 1.12,
  horizon: -0.05,
  near: 1.5,
  far: 18,
  haze: 0.03,
  mist: 0,
  treeLine: 0.4,
  waves: 0.012,
};

const summits: Land = {
  ...lake,
  height: (x, z, away) => peaks(x, z) * (0.5 + 0.55 * ramp(2, 7, away)),
  eye: 1.55,
  lens: 1.7,
  horizon: 0.03,
  near: 1.6,
  far: 34,
  haze: 0.035,
  mist: 1.15,
  treeLine: 0,
};

const ridges: Land = {
  height: (x, z, away) =>
    (0.9 * cloudy(x * 0.02, z * 0.035) + 0.42 * smooth(x * 0.5, z * 0.8) + 0.2) *
    (0.8 + away * 0.042),
  surface: (colour, x, z) =>
    colour.set(FOREST).mix(MEADOW, ramp(0.45, 0.8, cloudy(x * 0.3, z * 0.3))),
  eye: 1.12,
  lens: 2,
  horizon: 0.1,
  near: 1.2,
  far: 40,
  haze: 0.11,
  mist: 0.62,
  treeLine: 2,
  waves: 0,
};

/** A long slope up to a sharp crest, and a short one down. */
function crest(along: number): number {
  const phase = fraction(along);
  const up = phase / 0.64;
  const down = (1 - phase) / 0.36;
  const rise = (up + down - length(up - down, 0.05)) / 2;
  return rise * rise * (2 - rise);
}

const dunes: Land = {
  height(x, z) {
    const bend = smooth(x * 0.3, z * 0.7);
    const swell = smooth(x * 0.33 + 9, z * 0.3);
    return 0.3 + (0.25 + 0.2 * swell) * crest(-x * 1.05 + z * 0.2 + 1.3 * bend) + 0.3 * swell;
  },
  surface(colour, x, z) {
    const drift = cloudy(x * 0.25, z * 0.25);
    const ripple = Math.abs(fraction(x * 32 + z * 46 + drift * 22) - 0.5);
    colour.set(SAND, 0.8 + 0.22 * drift + 0.3 * ripple);
  },
  eye: 1.05,
  lens: 1.7,
  horizon: 0.14,
  near: 1.2,
  far: 20,
  haze: 0.03,
  mist: 0,
  treeLine: 0,
  waves: 0,
};

const mesas: Land = {
  ...dunes,
  height(x, z, away) {
    const hardness =
      0.5 +
      0.5 * smooth(x * 0.55, z * 0.4) +
      0.36 * (cloudy(x * 0.11, z * 0.11) - 0.5) -
      0.25 * ramp(6, 2.5, away);
    const scree = ramp(0.42, 0.8, hardness);
    return 0.05 + 0.5 * scree * scree + 0.42 * ramp(0.665, 0.69, hardness) + 0.1 * hardness;
  },
  surface(colour, x, z, height, flatness) {
    colour.set(SANDSTONE).mix(PALE_SANDSTONE, ramp(0.35, 0.8, cloudy(height * 0.9, x * 0.02)));
    const plain = ramp(0.9, 1, flatness);
    colour.mix(SAND, 0.6 * plain * cloudy(x * 0.3, z * 0.3));
    colour.mix(
      FOREST,
      0.8 * plain * ramp(1.08, 1.2, cloudy(x * 7 + z, z * 4) + cloudy(x * 0.7, z * 0.5 + x)),
    );
  },
  eye: 0.42,
  lens: 1.5,
  horizon: -0.06,
  near: 0.8,
  far: 45,
};

const sea: Land = {
  ...lake,
  height(x, z, away) {
    const island = ramp(0.12, 0.6, smooth(x * 0.3, z * 0.22)) * ramp(3.5, 6, away);
    return island * (0.15 + 0.4 * peaks(x * 2, z * 2)) - 0.05;
  },
  surface(colour, x, z, _height, flatness) {
    colour.set(DARK_ROCK, 2 * cloudy(x, z)).mix(MEADOW, ramp(0.6, 0.85, flatness));
  },
  horizon: -0.03,
  near: 3.4,
  haze: 0.07,
  treeLine: 0,
  waves: 0.36,
};

/** The same lake through a wide lens, which leaves room for the sky. */
const tarn: Land = { ...lake, lens: 0.75, horizon: -0.16 };

export const LANDS = { lake, tarn, summits, ridges, dunes, mesas, sea };
