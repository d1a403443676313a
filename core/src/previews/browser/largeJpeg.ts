import { JPEG_HEADER_BYTES, readJpegHeader } from '../jpegHeader';
import type { Rendered } from '../photo';
import { PREVIEW, halvings, pictureSize, type PixelSize } from '../sizes';
import { renderBitmap } from './canvas';

/** A browser whose frames have no `rotation` would leave a portrait on its side. */
const decodesUpright = (): boolean =>
  typeof ImageDecoder !== 'undefined' && 'rotation' in VideoFrame.prototype;

async function decodeAt(blob: Blob, { width, height }: PixelSize): Promise<VideoFrame> {
  const data = await blob.arrayBuffer();
  const decoder = new ImageDecoder({
    type: 'image/jpeg',
    data,
    transfer: [data],
    desiredWidth: width,
    desiredHeight: height,
  });
  return (await decoder.decode().finally(() => decoder.close())).image;
}

/**
 * A JPEG's decoder can halve it for nothing, so the full-size bitmap need never exist. Null for
 * any other file, and for a damaged one, of which `createImageBitmap` may still make something.
 */
export async function renderLargeJpeg(blob: Blob): Promise<Rendered | null> {
  const header = await blob.slice(0, JPEG_HEADER_BYTES).arrayBuffer();
  const stored = readJpegHeader(new Uint8Array(header));
  const reduced = stored && halvings(stored, pictureSize(stored, PREVIEW)).at(-1);
  if (!reduced || !decodesUpright()) return null;
  const frame = await decodeAt(blob, reduced).catch(() => null);
  if (!frame) return null;

  const { width, height } = stored;
  const isTurned = frame.displayWidth > frame.displayHeight !== width > height;
  return renderBitmap(frame, isTurned ? { width: height, height: width } : { width, height });
}
