import { concatBytes } from '@noble/hashes/utils.js';
import { textToBytes, type Bytes } from '../../bytes';
import type { Rendered } from '../photo';
import { hasText, viewOf } from '../scanning';
import { drawOpaque, renderBitmap, toJpeg } from './canvas';

const MAX_PROFILE_BYTES = 65_000;
const NEARLY_LOSSLESS = 0.98;

/** What a decoder of ours gives: upright pixels, still in the file's own colour space. */
export interface Pixels {
  image: ImageData;
  iccProfile?: Bytes;
}

const isUsable = (profile: Bytes): boolean =>
  profile.length <= MAX_PROFILE_BYTES && hasText(profile, 16, 'RGB ');

/** Replaces the application segments, where the canvas claimed sRGB, with this profile. */
function withProfile(jpeg: Bytes, profile: Bytes): Bytes {
  const view = viewOf(jpeg);
  let picture = 2;
  while ((view.getUint16(picture) & 0xfff0) === 0xffe0) picture += 2 + view.getUint16(picture + 2);
  const body = concatBytes(textToBytes('ICC_PROFILE\0\x01\x01'), profile);
  const length = body.length + 2;
  const start = Uint8Array.of(0xff, 0xd8, 0xff, 0xe2, length >> 8, length & 0xff);
  return concatBytes(start, body, jpeg.subarray(picture));
}

/** A browser converts colour only while it decodes, so profiled pixels pass through a JPEG. */
export async function renderPixels({ image, iccProfile }: Pixels): Promise<Rendered> {
  const bitmap = await createImageBitmap(image);
  if (!iccProfile || !isUsable(iccProfile)) return renderBitmap(bitmap);
  const jpeg = await toJpeg(drawOpaque(bitmap, image).large, NEARLY_LOSSLESS);
  const converted = await createImageBitmap(new Blob([withProfile(jpeg, iccProfile)]));
  return { ...(await renderBitmap(converted)), width: image.width, height: image.height };
}
