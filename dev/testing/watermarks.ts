import { bytesToText, textToBytes, type Bytes } from '@glassine/core/bytes';
import { paintMark } from '@glassine/core/previews/browser/paintMark';
import { pictureSize, THUMBNAIL, type PixelSize } from '@glassine/core/previews/sizes';
import { markWaitingPhotos } from '@glassine/core/watermarks/markPhotos';
import type { DrawWatermark } from '@glassine/core/watermarks/watermark';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { createCanvas, loadImage, type SKRSContext2D } from '@napi-rs/canvas';
import sharp from 'sharp';

const newContext = ({ width, height }: PixelSize): SKRSContext2D =>
  createCanvas(width, height).getContext('2d');

/** The browser's own drawing, on Node's canvas, which has the same calls under other types. */
const drawOnCanvas: DrawWatermark = async (picture, mark) => {
  const image = await loadImage(picture);
  const context = newContext(image);
  context.drawImage(image, 0, 0);
  const logo = mark.logo && (await loadImage(mark.logo.bytes));
  paintMark(context as never, mark, logo as never, newContext as never);
  const preview = await context.canvas.encode('jpeg', 75);
  const thumbnail = await sharp(preview).resize(pictureSize(image, THUMBNAIL)).toBuffer();
  return { preview: new Uint8Array(preview), thumbnail: new Uint8Array(thumbnail) };
};

/** A JPEG is drawn on. The text that `addFiles` stores becomes "PROOF on preview of a.jpg". */
export const drawInNode: DrawWatermark = async (picture, mark) => {
  if (picture[0] === 0xff) return drawOnCanvas(picture, mark);
  const ink = mark.logo ? bytesToText(mark.logo.bytes) : mark.text;
  const words: Bytes = textToBytes(`${ink} on ${bytesToText(picture)}`);
  return { preview: words, thumbnail: words };
};

/** What an editor's device does in the background once a link is watermarked. */
export const markPhotos = (open: OpenWorkspace): Promise<void> =>
  markWaitingPhotos(open, drawInNode);
