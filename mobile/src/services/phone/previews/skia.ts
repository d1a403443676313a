import type { Bytes } from '@glassine/core/bytes';
import type { PixelSize } from '@glassine/core/previews/sizes';
import type { Box } from '@glassine/core/watermarks/layout';
import { ImageFormat, Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

/** The garbage collector cannot see how large a native bitmap is, so each is noted for release. */
export type Keep = <Native extends { dispose(): void }>(native: Native | null) => Native;

export const sizeOf = (image: SkImage): PixelSize => ({
  width: image.width(),
  height: image.height(),
});
export const whole = (size: PixelSize): Box => ({ x: 0, y: 0, ...size });

/** On a phone, Skia takes all of an array's buffer, even when the array is only a part of it. */
export const decode = (keep: Keep, bytes: Bytes): SkImage =>
  keep(Skia.Image.MakeImageFromEncoded(keep(Skia.Data.fromBytes(bytes.slice()))));

/** In memory and not on the GPU, which iOS refuses to an app that has left the screen. */
export function drawn(keep: Keep, size: PixelSize, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = keep(Skia.Surface.Make(size.width, size.height));
  draw(surface.getCanvas());
  return keep(surface.makeImageSnapshot());
}

export const toJpeg =
  (image: SkImage) =>
  async (quality: number): Promise<Bytes> =>
    new Uint8Array(image.encodeToBytes(ImageFormat.JPEG, Math.round(100 * quality)));

/** Releases whatever the work kept, however it ends. */
export async function keeping<Result>(work: (keep: Keep) => Promise<Result>): Promise<Result> {
  const held: { dispose(): void }[] = [];
  try {
    return await work((native) => {
      if (!native) throw new Error('The picture could not be drawn');
      held.push(native);
      return native;
    });
  } finally {
    for (const native of held.reverse()) native.dispose();
  }
}
