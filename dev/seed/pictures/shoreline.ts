import { rgb } from './colour';
import type { Scene } from './film';
import { fade, ramp } from './maths';
import { cloudy, craggy, smooth } from './noise';

const DRY_SAND = rgb(0xecd9bb);
const WET_SAND = rgb(0xbda283);
const SHALLOWS = rgb(0x5cc4b8);
const LAGOON = rgb(0x12909c);
const OPEN_SEA = rgb(0x07405c);
const FOAM = rgb(0xfbfdfc, 1.2);

/** Surf on a beach, from straight above. */
export const shoreline: Scene = (film, random) => {
  const angle = random(-0.9, 0.9);
  const [sine, cosine] = [Math.sin(angle), Math.cos(angle)];
  const drift = random(0, 50);

  film.expose((colour, x, y) => {
    const along = x * cosine - y * sine + drift;
    const out = x * sine + y * cosine + 0.16;
    const churn = cloudy(along * 0.9, out * 0.9);
    const fine = cloudy(along * 3.1, out * 2.3);
    const depth =
      out +
      0.09 * smooth(along * 3, 0.5) +
      0.035 * smooth(along * 9, out * 5) +
      0.03 * (churn - 0.5);

    colour.set(DRY_SAND).mix(WET_SAND, ramp(-0.1, -0.02, depth + 0.05 * smooth(along * 4, 7.5)));
    colour.scale(0.9 + 0.2 * fine);
    if (depth < -0.004) return;

    const lace = craggy(along * 2.2 + churn * 0.22, out * 1.7 + fine * 0.07);
    colour.mix(SHALLOWS, ramp(-0.02, 0.13, depth));
    colour
      .mix(LAGOON, ramp(0.06, 0.28, depth))
      .mix(OPEN_SEA, ramp(0.15, 0.6, depth + 0.5 * (churn - 0.5)));
    colour.scale(0.85 + 0.3 * lace + 2.2 * (fine - cloudy(along * 3.1, out * 2.3 + 0.004)));

    const behindBreaker = depth - 0.14 + 0.1 * smooth(along * 2.4, 3.5) + 0.07 * (fine - 0.5);
    const swash = ramp(-0.004, 0.002, depth) * fade(Math.abs(depth) * 26);
    const breaker =
      ramp(-0.008, 0.004, behindBreaker) * fade(Math.abs(behindBreaker) * 13) * (0.4 + 1.3 * churn);
    const froth = Math.max(swash, breaker);
    colour.mix(
      FOAM,
      ramp(0.8, 1.45, froth + 0.8 * lace + 0.4 * (fine - 0.5)) * ramp(0, 0.15, froth),
    );
  });
};
