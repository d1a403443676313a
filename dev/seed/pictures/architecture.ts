import { Colour, rgb } from './colour';
import type { Scene } from './film';
import { HOURS, type Hour } from './hours';
import { clamp, fade, fraction, length, mix, ramp } from './maths';
import { cloudy, smooth, speck } from './noise';
import { paintSky } from './sky';

const SUN = rgb(0xfff1dc, 0.95);
const SKYLIGHT = rgb(0x9a98ac);
const SEA = rgb(0x1f6d92);
const PAVING = rgb(0xe8d8c4);
const GLASS = rgb(0x1b3a4e);

const part = new Colour();

function paintPlaster(paint: Colour, x: number, y: number, sun: number, sky: number): Colour {
  const roughness = cloudy(x * 5, y * 5) - cloudy(x * 5 + 0.004, y * 5 - 0.004);
  const weathering = 0.78 + 0.44 * cloudy(x * 0.9, y * 0.35);
  return part.set(paint, weathering).light(SUN, sun * (1 + 1.5 * roughness), SKYLIGHT, sky);
}

function paintSeaView(colour: Colour, hour: Hour, x: number, up: number, drift: number): void {
  paintSky(colour, hour, x, Math.abs(up), drift);
  if (up > 0) return;
  const away = 0.1 / (0.01 - up);
  colour.mix(SEA, clamp(0.6 - 4 * up + 0.9 * (cloudy(x * away, away * 2) - 0.5)));
}

/** A wall of arches with the sea behind it, and the sun coming through on to the floor. */
export function arcade(paintHex: number, bay: number, hour: Hour): Scene {
  return (film, random) => {
    const paint = rgb(paintHex);
    const [floor, spring, thickness, eyeLevel] = [-0.2, bay * 0.18, 1.13, -0.06];
    const drift = random();
    const inArch = (x: number, y: number): number =>
      bay * 0.33 - length((fraction(x / bay + 0.5) - 0.5) * bay, Math.max(0, y - spring));

    function paintFloor(x: number, y: number): Colour {
      const away = (floor - eyeLevel) / (y - eyeLevel);
      const reach = thickness - away;
      const through = Math.min(
        inArch(x * away + reach * 0.3, floor + reach * 0.75),
        inArch(x * away + Math.max(0, 1 - away) * 0.3, floor),
      );
      const joints = Math.min(
        Math.abs(fraction(x * away * 11) - 0.5),
        Math.abs(fraction(away * 9) - 0.5),
      );
      const sun = ramp(-0.008, 0.008, through / (0.2 + reach));
      return paintPlaster(PAVING, x * away, away, 0.1 + sun, 0.9)
        .mix(paint, 0.1)
        .scale(mix(0.8, 1, ramp(0, 0.03, joints)));
    }

    film.expose((colour, x, y) => {
      const farY = eyeLevel + (y - eyeLevel) * thickness;
      const opening = film.covers(inArch(x, y));
      if (opening > 0 || y < floor + film.pixel) {
        paintSeaView(colour, hour, x, y - eyeLevel, drift);
        const bayMiddle = Math.round(x / bay) * bay;
        const reveal = film.covers(
          length(x * thickness - bayMiddle, Math.max(0, farY - spring)) - bay * 0.33,
        );
        const sun = ramp(0.1, -0.25, (x - bayMiddle + Math.max(0, y - spring) * 0.6) / bay);
        if (reveal > 0) colour.mix(paintPlaster(paint, x * 3, y, 0.3 + 0.95 * sun, 0.6), reveal);
        if (farY < floor + film.pixel) colour.mix(paintFloor(x, y), film.covers(floor - farY));
      }
      const wall = (1 - opening) * film.covers(y - floor);
      if (wall > 0)
        colour.mix(
          paintPlaster(paint, x, y, 0.16 + 0.3 * fade(Math.abs(y - floor) * 4), 0.85),
          wall,
        );
    });
  };
}

/** Flights of steps that cross in front of one another, each shading the one behind. */
export function stairways(paintHexes: number[]): Scene {
  return (film, random) => {
    const drift = random();
    const flights = paintHexes.map((hex, order) => ({
      paint: rgb(hex),
      way: order % 2 === 0 ? 1 : -1,
      tread: 0.05 - order * 0.008,
      start: random(-0.3, -0.1),
      level: -0.4 + order * 0.15 + random(-0.02, 0.02),
    }));

    function inFlight(
      { way, tread, start, level }: (typeof flights)[number],
      x: number,
      y: number,
    ): number {
      const along = (x * way - start) / tread;
      const nearest = Math.max(0, Math.min(7, Math.round(along)));
      const top = level + nearest * tread * 0.72;
      return Math.max(top - y, Math.min(top + tread * 0.72 - y, (along - nearest) * tread));
    }

    film.expose((colour, x, y) => {
      let [clear, sun, sky] = [1, 1, 1];
      colour.scale(0);
      for (const flight of flights) {
        const inside = inFlight(flight, x, y);
        const cover = film.covers(inside);
        const edge = 0.35 * ramp(0.004, 0.001, inside);
        if (cover > 0)
          colour.add(
            paintPlaster(
              flight.paint,
              x + flight.level,
              y,
              0.1 + sun * (0.5 + 0.4 * fade(Math.abs(inside) * 5) + edge),
              sky * 0.8,
            ),
            clear * cover,
          );
        clear *= 1 - cover;
        if (clear === 0) return;
        sun *= ramp(0.006, -0.006, inFlight(flight, x - 0.07, y - 0.065));
        sky *= 1 - 0.35 * fade(Math.abs(inside) * 14);
      }
      paintSky(part, HOURS.morning, x, 0.25 + y * 0.7, drift);
      colour.add(part, clear);
    });
  };
}

/** Looking up at balconies that ripple across a tower. */
export function balconies(paintHex: number, hour: Hour): Scene {
  return (film, random) => {
    const paint = rgb(paintHex);
    const drift = random(0, 99);
    const lean = random(0.15, 0.4);

    film.expose((colour, x, y) => {
      const away = 1 / (1 - 0.75 * y - 0.3 * x);
      const along = (x + lean * y * 0.3) * away;
      const up = (y - lean * x) * away;
      const swell = smooth(along * 2.6 + drift, up * 1.9);
      const turn = (smooth(along * 2.6 + drift + 0.05, up * 1.9) - swell) * 20;
      const storey = up * 13 + swell * 1.7;
      const within = fraction(storey);
      const sharp = 16 * film.pixel * away * away;

      paintSky(colour, hour, x, 0.3 + y * 0.5, drift);
      const tower = film.covers(
        (0.3 + 0.1 * swell - 0.035 * ramp(0.28, 0.8, 1 - within) - along) / away,
      );
      if (tower === 0) return;
      const pane = speck(Math.floor(along * 30), Math.floor(storey));
      const mullion = ramp(0.03, 0.1, Math.abs(fraction(along * 30 + 0.5) - 0.5));
      const face = ramp(0.68 - sharp, 0.68 + sharp, within) * ramp(1, 1 - 2 * sharp, within);
      const glass = Math.max(
        ramp(0.27 + sharp, 0.27 - sharp, within + 0.35 * swell),
        ramp(1 - 2 * sharp, 1, within),
      );
      paintPlaster(
        paint,
        along,
        up,
        mix(0.22 * within * within, clamp(0.72 + 0.4 * turn), face),
        mix(0.15 + within, 0.9, face),
      );
      part.mix(GLASS, glass).add(hour.sky, glass * mullion * (0.04 + 0.3 * pane * pane));
      colour.mix(part, tower);
    });
  };
}
