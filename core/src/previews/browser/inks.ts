/**
 * Red, green and blue of coated paper under each mix of solid inks: none, cyan, magenta, both,
 * and the same four over yellow.
 */
const OVERPRINTS = [
  [255, 0, 236, 46, 255, 0, 237, 54],
  [255, 174, 0, 49, 242, 166, 28, 54],
  [255, 239, 140, 146, 0, 81, 36, 57],
] as const;
const LIGHT_THROUGH_BLACK = 0.13;

const mix = (from: number, to: number, share: number): number => from + (to - from) * share;

/** How CMYK samples look in print. Browsers apply a press's own profile only inside a JPEG. */
export function inksToRgba(
  samples: Uint8Array,
  pixelCount: number,
  sampleBytes: number,
): Uint8Array {
  const rgba = new Uint8Array(4 * pixelCount).fill(255);
  const pixelBytes = samples.length / pixelCount;
  const ink = (pixel: number, plate: number): number =>
    (samples[pixel * pixelBytes + (plate + 1) * sampleBytes - 1] ?? 0) / 255;

  OVERPRINTS.forEach(([paper, c, m, cm, y, cy, my, cmy], channel) => {
    for (let pixel = 0; pixel < pixelCount; pixel++) {
      const cyan = ink(pixel, 0);
      const magenta = ink(pixel, 1);
      const onPaper = mix(mix(paper, c, cyan), mix(m, cm, cyan), magenta);
      const onYellow = mix(mix(y, cy, cyan), mix(my, cmy, cyan), magenta);
      const underBlack = mix(1, LIGHT_THROUGH_BLACK, ink(pixel, 3));
      rgba[4 * pixel + channel] = mix(onPaper, onYellow, ink(pixel, 2)) * underBlack;
    }
  });
  return rgba;
}
