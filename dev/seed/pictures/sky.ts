import { Colour, rgb } from './colour';
import type { Hour } from './hours';
import { clamp, fade, length, ramp } from './maths';
import { cloudy, smooth, speck } from './noise';

const STARLIGHT = rgb(0xe6ecff);
const GALAXY = rgb(0xc9b2b8);
const AURORA_FOOT = rgb(0x4dffa8);
const AURORA_CROWN = rgb(0x7a4cc8);
const STARS_ACROSS = 190;

const cloud = new Colour();

/** Light scattered towards the eye from around the sun. `across` and `up` are the ray's slopes. */
export function glare({ glow }: Hour, across: number, up: number): number {
  const away = length(across - glow.across, 1.7 * (up - glow.up));
  return glow.strength * (0.45 * fade(away * 4.5) + fade(away * 22));
}

function addStars(colour: Colour, across: number, up: number, drift: number): void {
  const offBand = across * 0.82 - up * 0.57 + 0.12 + 0.14 * (cloudy(across + drift, up) - 0.5);
  const band = fade(offBand * offBand * 110);
  const dust =
    ramp(0.38, 0.62, cloudy(across * 1.3 + drift, up * 1.3 + 0.4)) * fade(offBand * offBand * 700);
  const glow = cloudy(across * 2.1, up * 2.1 + drift);
  colour.add(GALAXY, band * glow * glow * (1 - 0.9 * dust) * ramp(0, 0.2, up));

  const column = Math.floor(across * STARS_ACROSS);
  const row = Math.floor(up * STARS_ACROSS);
  const away = length(
    across * STARS_ACROSS - column - 0.2 - 0.6 * speck(column, row + 999),
    up * STARS_ACROSS - row - 0.2 - 0.6 * speck(column + 999, row),
  );
  const brightness = (0.008 + 0.03 * band) / (speck(column, row) + 0.003);
  colour.add(STARLIGHT, brightness * ramp(0.2, 0, away) * ramp(0, 0.15, up));
}

function addAurora(colour: Colour, across: number, up: number, drift: number): void {
  for (let curtain = 0; curtain < 3; curtain++) {
    const along = across * (1 + up * 0.7) + up * 0.15;
    const foot =
      0.13 +
      curtain * (0.09 + 0.16 * along) +
      0.17 * smooth(along * 2.6 + drift * 9, curtain * 3.3 + 0.4);
    const above = up - foot;
    if (above < -0.05) continue;
    const rays = cloudy(along * 0.9 + curtain * 0.3, drift + up * 0.012);
    const strength =
      ramp(-0.04, 0.025, above) *
      rays *
      ramp(-0.5, 0.4, smooth(along * 2 + 7, curtain * 5.7 + drift));
    const height = Math.max(0, above);
    colour.add(AURORA_FOOT, strength * fade((height * 9) / rays));
    colour.add(AURORA_CROWN, strength * height * 5 * fade(height * 9));
  }
}

function addClouds(colour: Colour, hour: Hour, across: number, up: number, drift: number): void {
  const distance = 0.13 / (up + 0.09);
  const x = across * distance * 0.9 + drift;
  const z = distance + drift * 3;
  const thickness = cloudy(x, z);
  const cover = ramp(0.98 - hour.cloudCover, 1.24 - hour.cloudCover, thickness);
  if (cover === 0) return;
  const lit = clamp(
    0.62 + 6 * (thickness - cloudy(x + 0.008 * hour.from[0], z + 0.011)) - 0.35 * cover,
  );
  cloud.set(hour.darkCloud).mix(hour.litCloud, lit);
  colour.mix(cloud, 0.92 * cover * ramp(0, 0.09, up));
}

/** `drift` picks the weather. */
export function paintSky(
  colour: Colour,
  hour: Hour,
  across: number,
  rise: number,
  drift: number,
): void {
  const up = Math.max(0, rise);
  colour
    .set(hour.horizon)
    .mix(hour.sky, 1 - fade(up * 9))
    .mix(hour.zenith, 1 - fade(up * up * 13));
  if (hour.night) addStars(colour, hour.night === 'stars' ? across : across + 3, up, drift);
  else addClouds(colour, hour, across, up, drift);
  if (hour.night === 'aurora') addAurora(colour, across, up, drift);

  const { glow } = hour;
  const disc = glow.hasDisc ? ramp(0.011, 0.003, length(across - glow.across, up - glow.up)) : 0;
  colour.add(hour.sun, glare(hour, across, up) + 5 * disc);
}
