import { Colour, rgb } from './colour';
import type { Film, Scene } from './film';
import { clamp, fade, fraction, length, mix, ramp } from './maths';
import { cloudy, smooth, speck } from './noise';

const SUN = rgb(0xfff0d8, 1.15);
const ROOM = rgb(0xb4b0b0);
const TABLE_EDGE = -0.13;
const OUTLINE_STEPS = 600;
/** How flat a circle on the table looks from the camera. */
const TILT = 0.16;

/** Radii from the foot to the lip, as shares of the height. A spline rounds them off. */
const SHAPES = {
  bottle: [0.15, 0.23, 0.25, 0.25, 0.22, 0.06, 0.05, 0.05, 0.065],
  moon: [0.18, 0.4, 0.51, 0.54, 0.5, 0.38, 0.15, 0.19],
  urn: [0.13, 0.17, 0.26, 0.33, 0.35, 0.26, 0.1, 0.17],
  bowl: [0.36, 0.7, 0.9, 1, 1.03],
  cup: [0.3, 0.41, 0.43, 0.43, 0.42],
};

export type Pot = [
  shape: keyof typeof SHAPES,
  glaze: number,
  x: number,
  foot: number,
  height: number,
];

interface Thrown {
  glaze: Colour;
  x: number;
  foot: number;
  height: number;
  widest: number;
  outline: Float32Array;
}

function spline(points: number[], share: number): number {
  const position = share * (points.length - 1);
  const at = (offset: number): number =>
    points[Math.max(0, Math.min(points.length - 1, Math.round(position) + offset))] ?? 0;
  const t = position - Math.round(position) + 0.5;
  return mix(mix((at(-1) + at(0)) / 2, at(0), t), mix(at(0), (at(0) + at(1)) / 2, t), t);
}

function throwPot([shape, glaze, x, foot, height]: Pot): Thrown {
  const outline = Float32Array.from(
    { length: OUTLINE_STEPS + 1 },
    (_, step) => height * spline(SHAPES[shape], step / OUTLINE_STEPS),
  );
  return { glaze: rgb(glaze), x, foot, height, outline, widest: Math.max(...outline) };
}

const radiusAt = (pot: Thrown, rise: number): number =>
  pot.outline[Math.round(clamp(rise / pot.height) * OUTLINE_STEPS)] as number;

const CLAY = rgb(0xc4a484);
const surface = new Colour();

function paintGlaze(pot: Thrown, side: number, rise: number, index: number): void {
  const flare = (radiusAt(pot, rise + 0.006) - radiusAt(pot, rise - 0.006)) / 0.012;
  const toward = Math.sqrt(Math.max(0, 1 - side * side));
  const norm = length(1, flare);
  const facing = (-0.76 * side - 0.42 * flare + 0.5 * toward) / norm;
  const gleam = (-0.44 * side - 0.26 * flare + 0.86 * toward) / norm;
  const rings = cloudy(rise * 2.4 + pot.x, side * 0.015);
  const runs = cloudy(side * 0.16 + pot.x, rise * 0.7);

  surface.set(pot.glaze, 0.6 + 0.35 * rings + 0.45 * runs);
  surface.mix(CLAY, ramp(0.003, 0, rise - pot.height * 0.3 * runs));
  if (speck(index, 3) > 0.992) surface.scale(0.55);
  const fill =
    (0.5 + 0.25 * toward - (0.2 * flare) / norm + 0.2 * clamp(side)) *
    (1 - 0.6 * fade(Math.abs(rise) * 70));
  surface.light(SUN, ramp(-0.15, 1.05, facing), ROOM, fill * 0.8);
  surface.add(
    SUN,
    0.3 * ramp(0.965, 1.02, gleam + 0.09 * (rings - 0.5)) + 0.03 * ramp(0.6, 1, gleam),
  );
}

function paintPot(
  colour: Colour,
  film: Film,
  pot: Thrown,
  x: number,
  y: number,
  index: number,
): void {
  const offset = x - pot.x;
  const level = y - pot.foot;
  if (Math.abs(offset) > pot.widest + film.pixel) return;
  const rise = level + TILT * Math.sqrt(Math.max(0, radiusAt(pot, level) ** 2 - offset * offset));
  const radius = radiusAt(pot, rise);
  const body = film.covers(
    Math.min(radius - Math.abs(offset), rise, pot.height - rise + film.pixel),
  );
  if (body > 0) {
    paintGlaze(pot, offset / radius, rise, index);
    colour.mix(surface, body);
  }

  const lip = radiusAt(pot, pot.height);
  const inMouth = (lip - length(offset, (level - pot.height) / TILT)) * TILT * 1.5;
  if (inMouth < -film.pixel) return;
  const hollow = mix(0.95, lip * 5 * ramp(-1, 1.2, offset / lip), ramp(0.001, 0.004, inMouth));
  colour.mix(
    surface.set(pot.glaze).light(SUN, hollow, ROOM, 0.25),
    film.covers(inMouth - film.pixel / 2),
  );
}

/** Shadows run back across the table and climb the wall, softening as they go. */
function sunPast(pot: Thrown, x: number, y: number): number {
  const back = Math.min(y, TABLE_EDGE) - pot.foot;
  const rise = back * 1.5 + Math.max(0, y - TABLE_EDGE) * 1.05;
  const blur = 0.004 + 0.075 * Math.abs(rise);
  const inside = Math.min(
    radiusAt(pot, rise) - Math.abs(x - pot.x - back * 2.1),
    pot.height - rise,
    (rise + 0.008) * 2,
  );
  return ramp(blur, -blur, inside);
}

/** A window's panes, with leaves moving outside. */
function windowLight(x: number, y: number, drift: number): number {
  const across = y < TABLE_EDGE ? x - (y - TABLE_EDGE) * 2.1 : x;
  const up = Math.max(y, TABLE_EDGE) + across * 0.42;
  const frame = ramp(0.46, 0.4, Math.abs(across - 0.08)) * ramp(0.36, 0.3, up);
  const bars = ramp(0.008, 0.075, Math.abs(fraction(across * 2.3 + drift) - 0.5));
  const leaves =
    smooth(across * 13 + drift, up * 17) + 1.3 * smooth(across * 3.5, up * 3.5 + drift) + 1.7 * up;
  return frame * mix(0.15, 1, bars) * ramp(0.75, 0.05, leaves);
}

/** Pots on a table by a window. List them from the back to the front. */
export function stillLife(wall: number, table: number, pots: Pot[]): Scene {
  return (film, random) => {
    const [plaster, cloth] = [rgb(wall), rgb(table)];
    const thrown = pots.map(throwPot);
    const drift = random(0, 99);

    film.expose((colour, x, y, index) => {
      let sun = windowLight(x, y, drift);
      let room = 0.95 - 0.4 * x - 0.22 * fade(Math.abs(y - TABLE_EDGE) * 60);
      for (const pot of thrown) {
        sun *= sunPast(pot, x, y);
        const fromFoot = length(x - pot.x, (y - pot.foot) / TILT / 1.2) - radiusAt(pot, 0);
        room *= 1 - 0.85 * fade(Math.max(0, fromFoot) * 30);
      }
      colour.set(plaster).mix(cloth, ramp(0.002, -0.002, y - TABLE_EDGE));
      colour.scale(0.86 + 0.28 * cloudy(x * 1.2 + drift, y < TABLE_EDGE ? y * 9 : y * 1.2));
      colour.light(SUN, 0.78 * sun, ROOM, room);
      for (const pot of thrown) paintPot(colour, film, pot, x, y, index);
    });
  };
}
