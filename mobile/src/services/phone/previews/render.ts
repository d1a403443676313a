import type { Bytes } from '@glassine/core/bytes';
import { backdropFor, greyColour } from '@glassine/core/previews/backdrop';
import { dataUrl } from '@glassine/core/previews/dataUrl';
import { turnFor } from '@glassine/core/previews/orientation';
import type { Rendered } from '@glassine/core/previews/photo';
import {
  BLURHASH,
  PICTURE_TYPE,
  PREVIEW,
  THUMBNAIL,
  encodeWithin,
  fitWithin,
  halvings,
  pictureSize,
  type PicturePart,
  type PixelSize,
} from '@glassine/core/previews/sizes';
import UPNG from '@pdf-lib/upng';
import { Skia } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';
import {
  FlipType,
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { Blurhash } from 'react-native-blurhash';
import { decode, drawn, keeping, toJpeg } from './skia';

type Picture = Parameters<typeof ImageManipulator.manipulate>[0];

/** The manipulator works off the JavaScript thread, and applies a file's orientation as it loads. */
async function load(
  picture: Picture,
  change: (context: ImageManipulatorContext) => unknown,
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(picture);
  change(context);
  return context.renderAsync().finally(() => context.release());
}

async function save(image: ImageRef, format: SaveFormat, compress = 1): Promise<Bytes> {
  const file = new File((await image.saveAsync({ format, compress })).uri);
  return file.bytes().finally(() => file.delete());
}

export async function shrink(
  uri: string,
  size: PixelSize,
  quality: number,
  part?: PicturePart,
): Promise<Bytes> {
  const image = await load(uri, (context) => {
    if (part)
      context.crop({ originX: part.x, originY: part.y, width: part.width, height: part.height });
    context.resize(size);
  });
  return save(image, SaveFormat.JPEG, quality).finally(() => image.release());
}

async function backdropOf(image: ImageRef): Promise<number | null> {
  const png = UPNG.decode((await save(image, SaveFormat.PNG)).slice().buffer);
  const [pixels = new ArrayBuffer(0)] = UPNG.toRGBA8(png);
  return backdropFor({ ...png, data: new Uint8Array(pixels) });
}

/** Left to itself, iOS puts white behind a transparent picture, and Android black. */
async function flatten(image: ImageRef, grey: number | null, quality: number): Promise<Bytes> {
  if (grey === null) return save(image, SaveFormat.JPEG, quality);
  const png = await save(image, SaveFormat.PNG);
  return keeping((keep) => {
    const flat = drawn(keep, image, (canvas) => {
      canvas.drawColor(Skia.Color(greyColour(grey)));
      canvas.drawImage(decode(keep, png), 0, 0);
    });
    return toJpeg(flat)(quality);
  });
}

/** `orientation` is one that the picture itself does not state. */
export async function render(picture: Picture, orientation = 1): Promise<Rendered> {
  const { isMirrored, degrees } = turnFor(orientation);
  let image = await load(picture, (context) => {
    if (isMirrored) context.flip(FlipType.Horizontal);
    if (degrees) context.rotate(degrees);
  });
  const size = { width: image.width, height: image.height };
  const wanted = new Set<ImageRef>();

  // The garbage collector cannot see how large a native bitmap is, so each is released by hand.
  async function shrinkTo(target: PixelSize): Promise<ImageRef> {
    for (const step of [...halvings(image, target), target]) {
      const larger = image;
      image = await load(larger, (context) => context.resize(step));
      if (!wanted.has(larger)) larger.release();
    }
    wanted.add(image);
    return image;
  }

  try {
    const large = await shrinkTo(pictureSize(size, PREVIEW));
    const small = await shrinkTo(pictureSize(size, THUMBNAIL));
    const tiny = await shrinkTo(fitWithin(size, BLURHASH.edge));
    const grey = await backdropOf(tiny);
    const preview = await encodeWithin(PREVIEW, (quality) => flatten(large, grey, quality));
    const thumbnail = await encodeWithin(THUMBNAIL, (quality) => flatten(small, grey, quality));
    const tinyUrl = dataUrl(PICTURE_TYPE, await flatten(tiny, grey, 1));
    const blurhash = await Blurhash.encode(tinyUrl, BLURHASH.across, BLURHASH.down);
    return { ...size, preview, thumbnail, blurhash };
  } finally {
    for (const held of wanted.add(image)) held.release();
  }
}
