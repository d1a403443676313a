import { layOutMark, MARK_TEXT, shadowOf, type MarkLayout } from '../../watermarks/layout';
import type { Watermark } from '../../watermarks/watermark';
import type { PixelSize } from '../sizes';

type Context = OffscreenCanvasRenderingContext2D;

function measureText(context: Context, text: string, fontSize: number): TextMetrics {
  context.font = `${MARK_TEXT.weight} ${fontSize}px system-ui, sans-serif`;
  return context.measureText(text);
}

function textSize(context: Context, text: string): PixelSize {
  const line = measureText(context, text, MARK_TEXT.measuredAt);
  return { width: line.width, height: line.fontBoundingBoxAscent + line.fontBoundingBoxDescent };
}

function paintText(stamp: Context, text: string, { ink, fontSize, edge }: MarkLayout): void {
  const baseline = ink.y + measureText(stamp, text, fontSize).fontBoundingBoxAscent;
  stamp.lineJoin = 'round';
  stamp.lineWidth = 2 * edge;
  stamp.strokeStyle = MARK_TEXT.outline;
  stamp.strokeText(text, ink.x, baseline, ink.width);
  stamp.fillStyle = MARK_TEXT.colour;
  stamp.fillText(text, ink.x, baseline, ink.width);
}

/** Draws the mark onto any 2D canvas. `logo` is the mark's logo, decoded. */
export function paintMark(
  picture: Context,
  mark: Watermark,
  logo: ImageBitmap | null,
  newContext: (size: PixelSize) => Context,
): void {
  const { width, height } = picture.canvas;
  const layout = layOutMark(mark, { width, height }, logo ?? textSize(picture, mark.text));
  const stamp = newContext(layout.stamp);
  if (logo && mark.logo) {
    const { ink, edge } = layout;
    stamp.imageSmoothingQuality = 'high';
    stamp.shadowColor = shadowOf(mark.logo);
    stamp.shadowBlur = 2 * edge;
    stamp.drawImage(logo, ink.x, ink.y, ink.width, ink.height);
  } else paintText(stamp, mark.text, layout);

  picture.globalAlpha = mark.opacity;
  picture.translate(width / 2, height / 2);
  picture.rotate((layout.degrees * Math.PI) / 180);
  picture.translate(-width / 2, -height / 2);
  for (const { x, y } of layout.copies) picture.drawImage(stamp.canvas, x, y);
}
