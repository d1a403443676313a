import UTIF from 'utif2';
import { uprightImage } from './canvas';
import { inksToRgba } from './inks';
import type { Pixels } from './pixels';

const CMYK = 5;

export function decodeTiff(file: ArrayBuffer): Pixels {
  const [page] = UTIF.decode(file);
  if (!page) throw new Error('The file holds no TIFF picture');
  UTIF.decodeImage(file, page);
  const { data, width, height } = page;
  const tags = page as Partial<Record<string, ArrayLike<number>>>;
  const { t258: bits, t262: colourModel, t274: orientation, t34675: profile } = tags;
  // The library's own CMYK conversion needs `window`, which a worker lacks.
  const rgba =
    colourModel?.[0] === CMYK
      ? inksToRgba(data, width * height, (bits?.[0] ?? 8) / 8)
      : UTIF.toRGBA8(page);
  return {
    image: uprightImage({ data: rgba, width, height }, orientation?.[0]),
    iccProfile: profile && Uint8Array.from(profile),
  };
}
