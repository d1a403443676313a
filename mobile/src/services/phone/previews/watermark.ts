import type { Bytes } from '@glassine/core/bytes';
import { pause } from '@glassine/core/cancelling';
import { systemClock } from '@glassine/core/clock';
import {
  PREVIEW,
  THUMBNAIL,
  encodeWithin,
  fitWithin,
  halvings,
  type PixelSize,
} from '@glassine/core/previews/sizes';
import {
  layOutMark,
  MARK_TEXT,
  MARKED_PREVIEW,
  shadowOf,
  type Box,
} from '@glassine/core/watermarks/layout';
import type { DrawWatermark, Watermark } from '@glassine/core/watermarks/watermark';
import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  PaintStyle,
  Skia,
  StrokeJoin,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkParagraph,
} from '@shopify/react-native-skia';

/** Wider than any mark's text, which therefore stays on one line. */
const LINE_ROOM = 100_000;

/** The garbage collector cannot see how large a native bitmap is, so each is noted for release. */
type Keep = <Native extends { dispose(): void }>(native: Native | null) => Native;

const sizeOf = (image: SkImage): PixelSize => ({ width: image.width(), height: image.height() });
const whole = (size: PixelSize): Box => ({ x: 0, y: 0, ...size });

const decode = (keep: Keep, bytes: Bytes): SkImage =>
  keep(Skia.Image.MakeImageFromEncoded(keep(Skia.Data.fromBytes(bytes))));

/** In memory and not on the GPU, which iOS refuses to an app that has left the screen. */
function drawn(keep: Keep, size: PixelSize, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = keep(Skia.Surface.Make(size.width, size.height));
  draw(surface.getCanvas());
  return keep(surface.makeImageSnapshot());
}

function place(canvas: SkCanvas, image: SkImage, box: Box, paint?: SkPaint): void {
  const from = whole(sizeOf(image));
  const mipmap = 2 * box.width < from.width ? MipmapMode.Linear : MipmapMode.None;
  canvas.drawImageRectOptions(image, from, box, FilterMode.Linear, mipmap, paint ?? Skia.Paint());
}

const shrink = (keep: Keep, image: SkImage, target: PixelSize): SkImage =>
  [...halvings(sizeOf(image), target), target].reduce(
    (larger, size) => drawn(keep, size, (canvas) => place(canvas, larger, whole(size))),
    image,
  );

/** A paragraph, unlike plain text, joins letters and finds a system font for any script. */
function lineOf(text: string, fontSize: number, outlineWidth?: number): SkParagraph {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(outlineWidth ? MARK_TEXT.outline : MARK_TEXT.colour));
  if (outlineWidth) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeJoin(StrokeJoin.Round);
    paint.setStrokeWidth(outlineWidth);
  }
  const line = Skia.ParagraphBuilder.Make()
    .pushStyle({ fontSize, fontStyle: { weight: MARK_TEXT.weight } }, paint)
    .addText(text)
    .build();
  line.layout(LINE_ROOM);
  return line;
}

function textSize(text: string): PixelSize {
  const line = lineOf(text, MARK_TEXT.measuredAt);
  return { width: line.getLongestLine(), height: line.getHeight() };
}

function paintMark(keep: Keep, picture: SkCanvas, size: PixelSize, mark: Watermark): void {
  const logo = mark.logo && decode(keep, mark.logo.bytes);
  const layout = layOutMark(mark, size, logo ? sizeOf(logo) : textSize(mark.text));
  const { ink, fontSize, edge } = layout;
  const stamp = drawn(keep, layout.stamp, (canvas) => {
    if (logo && mark.logo) {
      const shadowed = Skia.Paint();
      const colour = Skia.Color(shadowOf(mark.logo));
      shadowed.setImageFilter(Skia.ImageFilter.MakeDropShadow(0, 0, edge, edge, colour));
      place(canvas, logo, ink, shadowed);
    } else {
      lineOf(mark.text, fontSize, 2 * edge).paint(canvas, ink.x, ink.y);
      lineOf(mark.text, fontSize).paint(canvas, ink.x, ink.y);
    }
  });

  const faded = Skia.Paint();
  faded.setAlphaf(mark.opacity);
  picture.rotate(layout.degrees, size.width / 2, size.height / 2);
  for (const copy of layout.copies) place(picture, stamp, copy, faded);
}

export const drawWatermark: DrawWatermark = async (picture, mark, signal) => {
  // Skia draws on the JavaScript thread, so touches get a turn before each photo.
  await pause(systemClock, 0, signal);
  const held: { dispose(): void }[] = [];
  const keep: Keep = (native) => {
    if (!native) throw new Error('The picture could not be drawn');
    held.push(native);
    return native;
  };
  const toJpeg =
    (image: SkImage) =>
    async (quality: number): Promise<Bytes> =>
      new Uint8Array(image.encodeToBytes(ImageFormat.JPEG, Math.round(100 * quality)));

  try {
    const clean = decode(keep, picture);
    const size = fitWithin(sizeOf(clean), PREVIEW.edge);
    const large = drawn(keep, size, (canvas) => {
      place(canvas, clean, whole(size));
      paintMark(keep, canvas, size, mark);
    });
    const small = shrink(keep, large, fitWithin(size, THUMBNAIL.edge));
    return {
      preview: await encodeWithin(MARKED_PREVIEW, toJpeg(large)),
      thumbnail: await encodeWithin(THUMBNAIL, toJpeg(small)),
    };
  } finally {
    for (const native of held.reverse()) native.dispose();
  }
};
