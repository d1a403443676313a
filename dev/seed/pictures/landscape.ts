import { Colour, rgb } from './colour';
import type { Film, Scene } from './film';
import type { Hour } from './hours';
import type { Land } from './lands';
import { clamp, fade, ramp } from './maths';
import { cloudy, speck } from './noise';
import { castShadows, type Sunlight } from './shadows';
import { glare, paintSky } from './sky';
import { surveyLand, type Survey, type Viewpoint } from './survey';

const NEEDLES = rgb(0x2c4430);
const LARCH = rgb(0x8a7430);
const DEEP_WATER = rgb(0x1d6b6e);

const air = new Colour();

interface Setting extends Viewpoint, Survey {
  film: Film;
  hour: Hour;
  sunlight: Sunlight;
  drift: number;
}

function paintGround(colour: Colour, setting: Setting, across: number, away: number): void {
  const { land, hour } = setting;
  const x = setting.x + across * away;
  const z = setting.z + away;
  const step = away * 0.0009;
  const height = land.height(x, z, away);
  const slopeX = (land.height(x + step, z, away) - height) / step;
  const slopeZ = (land.height(x, z + step, away + step) - height) / step;
  const flatness = 1 / Math.sqrt(1 + slopeX * slopeX + slopeZ * slopeZ);
  const facing = (hour.from[1] - slopeX * hour.from[0] - slopeZ * hour.from[2]) * flatness;
  const direct = clamp(facing) * setting.sunlight(across, away);
  const bounced = 0.05 * clamp(0.5 - facing);
  land.surface(colour, x, z, height, flatness);
  colour.light(hour.sun, direct + bounced, hour.shade, 0.3 + 0.75 * flatness + 0.25 * facing);
}

function paintTree(
  colour: Colour,
  setting: Setting,
  across: number,
  away: number,
  index: number,
): void {
  const { hour } = setting;
  const isSunnySide = (setting.trees[index] === 2) === hour.from[0] > 0;
  const needles = 0.4 + speck(index, 0);
  const direct = (isSunnySide ? 0.36 : 0.15) * needles * setting.sunlight(across, away);
  colour.set(NEEDLES).mix(LARCH, ramp(0.7, 1.4, speck(Math.floor(away * 1e5), 1)));
  colour.light(hour.sun, direct * (1 - clamp(hour.from[2])), hour.shade, 0.9 * needles);
}

function addAir(colour: Colour, setting: Setting, across: number, up: number, away: number): void {
  const { land, hour, drift } = setting;
  const haze = 1 - fade(land.haze * (away - land.near));
  const glow = glare(hour, across, up);
  air
    .set(hour.shade, 1.15)
    .mix(hour.horizon, haze * haze * 0.9)
    .add(hour.sun, glow * haze);
  colour.mix(air, haze);
  if (land.mist === 0) return;

  const wisps = cloudy(across * away * 0.07 + drift, away * 0.035 + up * 1.1);
  const depth = land.mist * (0.45 + 1.1 * wisps) - (land.eye + up * away);
  air
    .set(hour.darkCloud)
    .mix(hour.horizon, clamp(1.9 * wisps - 0.35))
    .add(hour.sun, glow * 0.7);
  colour.mix(air, 0.95 * ramp(-0.2, 0.3, depth) * ramp(land.near * 0.6, 4.5, away));
}

function paintWater(colour: Colour, setting: Setting, across: number, down: number): void {
  const { film, land, hour, drift } = setting;
  const away = 0.16 / (down + 0.012);
  const swell = cloudy(across * away * 0.7 + drift, away * 1.1);
  const tilt = land.waves * 9 * (cloudy(across * away * 0.7 + drift, away * 1.1 + 0.006) - swell);
  const up = Math.abs(down + tilt * (0.12 + down * 2.4) + land.waves * 0.14 - 0.014);

  const mirrored =
    film.rowOf(land.horizon + up * land.lens) * film.width + film.columnOf(across * land.lens);
  if (setting.distances[mirrored] === Infinity) paintSky(colour, hour, across, up, drift);
  else film.read(colour, mirrored);
  air.set(DEEP_WATER).light(hour.sun, 0.22 * hour.from[1], hour.shade, 0.5);
  colour.mix(air, 0.75 - 0.6 * fade(Math.max(0, down + tilt) * 6));
}

export function landscape(land: Land, hour: Hour): Scene {
  return (film, random) => {
    const view = { land, x: random(20, 200), z: random(20, 200) };
    const drift = random();
    const { distances, trees } = surveyLand(film, view, random);
    const sunlight = castShadows(view, hour);
    const setting = { land, x: view.x, z: view.z, film, hour, drift, distances, trees, sunlight };

    film.expose((colour, x, y, index) => {
      const across = x / land.lens;
      const up = (y - land.horizon) / land.lens;
      const away = distances[index] as number;
      if (away === Infinity) {
        if (up < 0 && land.waves > 0) paintWater(colour, setting, across, -up);
        else paintSky(colour, hour, across, up, drift);
        return;
      }
      if (trees[index]) paintTree(colour, setting, across, away, index);
      else paintGround(colour, setting, across, away);
      addAir(colour, setting, across, up, away);
    });
  };
}
