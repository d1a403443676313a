import UTIF from 'utif2';
import { turnUpright } from '../orientation';
import type { Pixels } from './pixels';

export function decodeTiff(file: ArrayBuffer): Pixels {
  const [page] = UTIF.decode(file);
  if (!page) throw new Error('The file holds no TIFF picture');
  UTIF.decodeImage(file, page);
  const { t274: orientation, t34675: profile } = page as Partial<Record<string, ArrayLike<number>>>;
  const pixels = new Uint32Array(UTIF.toRGBA8(page).buffer as ArrayBuffer);
  const turned = turnUpright({ pixels, width: page.width, height: page.height }, orientation?.[0]);
  return {
    image: new ImageData(new Uint8ClampedArray(turned.pixels.buffer), turned.width, turned.height),
    iccProfile: profile && Uint8Array.from(profile),
  };
}
