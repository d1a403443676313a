import type { Bytes } from '@glassine/core/bytes';
import { dataUrl } from '@glassine/core/previews/dataUrl';
import type { Rendered } from '@glassine/core/previews/photo';
import {
  BLURHASH,
  PICTURE_TYPE,
  PREVIEW,
  THUMBNAIL,
  encodeWithin,
  fitWithin,
  halvings,
  type PixelSize,
} from '@glassine/core/previews/sizes';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { Blurhash } from 'react-native-blurhash';

type Picture = Parameters<typeof ImageManipulator.manipulate>[0];

/** The manipulator works off the JavaScript thread, and turns the picture upright as it loads. */
async function load(picture: Picture, size?: PixelSize): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(picture);
  if (size) context.resize(size);
  return context.renderAsync().finally(() => context.release());
}

async function toJpeg(image: ImageRef, compress: number): Promise<Bytes> {
  const file = new File((await image.saveAsync({ format: SaveFormat.JPEG, compress })).uri);
  return file.bytes().finally(() => file.delete());
}

export async function render(picture: Picture): Promise<Rendered> {
  let image = await load(picture);
  const size = { width: image.width, height: image.height };

  // The garbage collector cannot see how large a native bitmap is, so each is released by hand.
  async function shrinkTo(edge: number): Promise<void> {
    const target = fitWithin(size, edge);
    for (const step of [...halvings(image, target), target]) {
      const larger = image;
      image = await load(larger, step);
      larger.release();
    }
  }

  try {
    await shrinkTo(PREVIEW.edge);
    const preview = await encodeWithin(PREVIEW, (quality) => toJpeg(image, quality));
    await shrinkTo(THUMBNAIL.edge);
    const thumbnail = await encodeWithin(THUMBNAIL, (quality) => toJpeg(image, quality));
    await shrinkTo(BLURHASH.edge);
    const tiny = dataUrl(PICTURE_TYPE, await toJpeg(image, 1));
    const blurhash = await Blurhash.encode(tiny, BLURHASH.across, BLURHASH.down);
    return { ...size, preview, thumbnail, blurhash };
  } finally {
    image.release();
  }
}
