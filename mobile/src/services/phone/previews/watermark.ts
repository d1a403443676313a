import { pause } from '@glassine/core/cancelling';
import { systemClock } from '@glassine/core/clock';
import {
  PREVIEW,
  THUMBNAIL,
  encodeWithin,
  halvings,
  pictureSize,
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
  MipmapMode,
  PaintStyle,
  Skia,
  StrokeJoin,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkParagraph,
} from '@shopify/react-native-skia';
import { decode, drawn, keeping, sizeOf, toJpeg, whole, type Keep } from './skia';

/** Wider than any mark's text, which therefore stays on one line. */
const LINE_ROOM = 100_000;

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
  return keeping(async (keep) => {
    const clean = decode(keep, picture);
    const size = pictureSize(sizeOf(clean), PREVIEW);
    const large = drawn(keep, size, (canvas) => {
      place(canvas, clean, whole(size));
      paintMark(keep, canvas, size, mark);
    });
    const small = shrink(keep, large, pictureSize(size, THUMBNAIL));
    return {
      preview: await encodeWithin(MARKED_PREVIEW, toJpeg(large)),
      thumbnail: await encodeWithin(THUMBNAIL, toJpeg(small)),
    };
  });
};
