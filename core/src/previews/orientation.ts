import type { PixelSize } from './sizes';

interface Raster extends PixelSize {
  pixels: Uint32Array<ArrayBuffer>;
}

const isSideways = (orientation: number): boolean => orientation >= 5;

/** The size of a stored picture once its EXIF orientation is applied. */
export const uprightSize = ({ width, height }: PixelSize, orientation: number): PixelSize =>
  isSideways(orientation) ? { width: height, height: width } : { width, height };

/** For the one decoder that does not apply the orientation itself. */
export function turnUpright(stored: Raster, orientation = 1): Raster {
  if (orientation === 1) return stored;
  const size = uprightSize(stored, orientation);
  const fromRight = [2, 3, 7, 8].includes(orientation);
  const fromBottom = [3, 4, 6, 7].includes(orientation);
  const [stepX, stepY] = isSideways(orientation) ? [size.width, 1] : [1, size.width];

  const pixels = new Uint32Array(stored.pixels.length);
  stored.pixels.forEach((pixel, index) => {
    const column = index % stored.width;
    const row = (index - column) / stored.width;
    const x = fromRight ? stored.width - 1 - column : column;
    const y = fromBottom ? stored.height - 1 - row : row;
    pixels[x * stepX + y * stepY] = pixel;
  });
  return { ...size, pixels };
}
