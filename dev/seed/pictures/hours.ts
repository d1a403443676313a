import { rgb, type Colour } from './colour';

/** The light at one time of day. */
export interface Hour {
  horizon: Colour;
  sky: Colour;
  zenith: Colour;
  sun: Colour;
  /** The light in the shadows, and the colour of the nearer haze. */
  shade: Colour;
  litCloud: Colour;
  darkCloud: Colour;
  /** Where sunlight comes from: right, up and ahead. */
  from: [number, number, number];
  /** The brightest part of the sky, as slopes across and up from straight ahead. */
  glow: { across: number; up: number; strength: number; hasDisc: boolean };
  cloudCover: number;
  night: 'stars' | 'aurora' | null;
}

type Palette = [number, number, number, number, number, number, number];

function hour(
  [horizon, sky, zenith, sun, shade, litCloud, darkCloud]: Palette,
  from: Hour['from'],
  [across, up, strength, hasDisc = false]: [number, number, number, boolean?],
  cloudCover: number,
  night: Hour['night'] = null,
): Hour {
  return {
    horizon: rgb(horizon),
    sky: rgb(sky),
    zenith: rgb(zenith),
    sun: rgb(sun, 2.6),
    shade: rgb(shade),
    litCloud: rgb(litCloud, 1.2),
    darkCloud: rgb(darkCloud),
    from,
    glow: { across, up, strength, hasDisc },
    cloudCover,
    night,
  };
}

export const HOURS = {
  dawn: hour(
    [0xffd2b0, 0xd9aeb8, 0x6f86b8, 0xffb184, 0x6f7aa6, 0xffc9b0, 0x9c8cab],
    [0.6, 0.2, 0.77],
    [0.2, 0.05, 0.3, true],
    0.42,
  ),
  morning: hour(
    [0xdde9f0, 0x93bde2, 0x3a74b8, 0xfff0da, 0x7c9cc4, 0xffffff, 0xa9b8cc],
    [-0.82, 0.5, -0.25],
    [-0.8, 0.3, 0.2],
    0.47,
  ),
  mist: hour(
    [0xe9ece6, 0xd3dddb, 0xa9bec4, 0xa8a498, 0x7d9fa0, 0xf2f2ec, 0xbfcacc],
    [-0.5, 0.6, 0.6],
    [-0.2, 0.2, 0.25],
    0.5,
  ),
  golden: hour(
    [0xffd9a0, 0xe3c9a8, 0x7fa3bd, 0xffc27a, 0x78828f, 0xffe2b0, 0xb09a90],
    [-0.66, 0.24, 0.7],
    [-0.18, 0.09, 0.42, true],
    0.4,
  ),
  evening: hour(
    [0xf6dcc4, 0x86aed6, 0x3a6aa8, 0xffc890, 0x6c80aa, 0xffe6cc, 0x9fa3b8],
    [0.95, 0.27, 0.1],
    [0.9, 0.1, 0.3],
    0.38,
  ),
  alpenglow: hour(
    [0xf7c6b4, 0xb3a3c6, 0x435c9c, 0xff9a68, 0x5f6ea3, 0xffb8a0, 0x7f7aa6],
    [0.88, 0.2, -0.42],
    [0.8, 0.05, 0.2],
    0.48,
  ),
  sunset: hour(
    [0xffa45e, 0xc9737f, 0x35427c, 0xff8844, 0x54487a, 0xff9c6b, 0x5a4570],
    [0.2, 0.1, 0.97],
    [0.1, 0.028, 0.45, true],
    0.52,
  ),
  night: hour(
    [0x4d5a7a, 0x1d2e52, 0x0a1229, 0x4c5c82, 0x25345a, 0x39456a, 0x141c33],
    [-0.8, 0.5, -0.3],
    [0.2, 0, 0.3],
    0,
    'stars',
  ),
  aurora: hour(
    [0x24565e, 0x0f2c42, 0x07122a, 0x3c6a6c, 0x1e3c52, 0x1e4450, 0x0c1a2a],
    [0.7, 0.65, -0.2],
    [0, 0.1, 0.2],
    0,
    'aurora',
  ),
};
