import type { PixelSize } from './sizes';

/** White, charcoal and mid grey, in order of preference. */
const GREYS = [255, 40, 128];
/** How far an outline must be from the backdrop, out of 255, to be seen clearly. */
const LEAST_CONTRAST = 48;
const TOLERABLE_LOSS = 0.15;
const CLEAR = 8;
const SOLID = 240;

interface Rgba extends PixelSize {
  data: ArrayLike<number>;
}

/**
 * The grey, from 0 to 255, to put behind a picture that has transparency: one against which its
 * outline shows. Pictures are JPEGs, so it is the same on every theme. Null for an opaque picture.
 */
export function backdropFor({ data, width }: Rgba): number | null {
  let firstGap = 3;
  while (data[firstGap] === 255) firstGap += 4;
  if (firstGap >= data.length) return null;

  const sample = (at: number): number => data[at] ?? 255;
  const around = [0, -4, 4, -4 * width, 4 * width];
  const choices = GREYS.map((grey) => ({ grey, lost: 0 }));
  let outline = 0;
  for (let at = 0; at < data.length; at += 4) {
    const alpha = sample(at + 3);
    if (alpha < CLEAR || around.every((step) => sample(at + 3 + step) >= SOLID)) continue;
    const light = 0.21 * sample(at) + 0.72 * sample(at + 1) + 0.07 * sample(at + 2);
    outline += alpha;
    for (const choice of choices) {
      if (Math.abs(light - choice.grey) < LEAST_CONTRAST) choice.lost += alpha;
    }
  }
  const best = choices.reduce((a, b) => (b.lost < a.lost ? b : a));
  return (choices.find(({ lost }) => lost <= TOLERABLE_LOSS * outline) ?? best).grey;
}

export const greyColour = (grey: number): string => `rgb(${grey}, ${grey}, ${grey})`;
