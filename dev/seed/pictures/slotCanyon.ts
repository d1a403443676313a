import { Colour, rgb } from './colour';
import type { Scene } from './film';
import { clamp, fade, ramp } from './maths';
import { cloudy, smooth } from './noise';

const FOLDS = 9;
const SHADOW = rgb(0x2a1226);
const PLUM = rgb(0x74282e);
const EMBER = rgb(0xcf6a38);
const GLOW = rgb(0xffc27a, 1.5);
const DAYLIGHT = rgb(0xffeccb, 2);

const stone = new Colour();

function paintFold(fold: number, inside: number, y: number, drift: number): void {
  const rounding = Math.sqrt(Math.max(0, inside) + 0.002);
  const bed =
    y +
    rounding * (0.5 + smooth(fold * 1.7 + drift, y * 1.3)) +
    0.07 * smooth(inside * 5 + fold, y * 4 + drift);
  const strata = cloudy(bed * 2.6 + fold * 0.3, inside * 0.05);
  const flutes = smooth(bed * 8 + fold * 5, inside * 3 + drift);
  const reach = 0.3 + (0.72 * fold) / FOLDS + 0.38 * y;
  const light =
    reach * (0.34 + 0.22 * (fold % 2) + 0.5 * fade(rounding * rounding * 11) + 0.42 * flutes) +
    0.36 * (strata - 0.5) * (0.3 + reach);
  stone
    .set(SHADOW)
    .mix(PLUM, ramp(-0.05, 0.35, light))
    .mix(EMBER, ramp(0.2, 0.8, light))
    .mix(GLOW, ramp(0.6, 1.25, light));
  stone.scale(0.72 + 0.56 * cloudy(inside * 9, y * 9));
}

/** Sandstone walls fold in from each side in turn, and the further ones catch more light. */
export const slotCanyon: Scene = (film, random) => {
  const drift = random(0, 99);
  const sideOf = (fold: number): number => (fold % 2 === 0 ? 1 : -1);
  const edges = Float32Array.from({ length: film.height * FOLDS }, (_, index) => {
    const fold = index % FOLDS;
    const y = film.yOf(Math.floor(index / FOLDS));
    const gap = 0.27 * (1 - fold / (FOLDS - 1)) ** 1.3 + 0.07 * (y - 0.2);
    const winding =
      0.2 * smooth(y * 1.5, drift) + 0.17 * smooth(y * 2.7 + fold * 0.37, drift + fold * 2.3);
    return winding + sideOf(fold) * gap + 0.014 * cloudy(y * 0.8, fold * 0.1);
  });

  film.expose((colour, x, y, index) => {
    const first = Math.floor(index / film.width) * FOLDS;
    let clear = 1;
    colour.scale(0);
    for (let fold = 0; fold < FOLDS && clear > 0; fold++) {
      const inside = sideOf(fold) * (x - (edges[first + fold] as number));
      const cover = film.covers(inside);
      if (cover === 0) continue;
      paintFold(fold, inside, y, drift);
      colour.add(stone, clear * cover);
      clear *= 1 - cover;
    }
    colour.add(DAYLIGHT, clear * clamp(0.5 + y));
  });
};
