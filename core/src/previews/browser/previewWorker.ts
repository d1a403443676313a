import { sourceFromFile } from '../../uploads/picking/source';
import { mimeTypeOf } from '../kinds';
import { readMetadata } from '../metadata';
import { previewPhoto, toPreviewSet, type Rendered } from '../photo';
import { hasAt, hasText } from '../scanning';
import { renderBitmap, renderMarked, renderTurned } from './canvas';
import { renderLargeJpeg } from './largeJpeg';
import type { PreviewJob, PreviewReply, PreviewResult } from './messages';
import { renderPixels, type Pixels } from './pixels';

interface WorkerScope {
  addEventListener(type: 'message', listener: (event: MessageEvent<PreviewJob>) => void): void;
  postMessage(reply: PreviewReply): void;
}

const BARE_JPEG_XL = Uint8Array.of(0xff, 0x0a);

/** The decoder turns the picture upright and converts it to sRGB. Its memory never shrinks. */
async function decodeJpegXl(file: ArrayBuffer): Promise<Pixels> {
  const { default: decode, dispose } = await import('@jsquash/jxl/decode');
  return { image: await decode(file).finally(dispose) };
}

/** Only Safari reads most of these. The others fetch a decoder when they first meet one. */
async function decodeOurselves(blob: Blob): Promise<Pixels> {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  const has = (offset: number, text: string): boolean => hasText(bytes, offset, text);
  if (has(4, 'ftyp')) return (await import('./heic')).decodeHeic(bytes);
  if (has(0, 'II') || has(0, 'MM')) return (await import('./tiff')).decodeTiff(bytes.buffer);
  if (has(0, '8BPS')) return (await import('./photoshop')).decodePhotoshop(bytes.buffer);
  if (has(4, 'JXL ') || hasAt(bytes, 0, BARE_JPEG_XL)) return decodeJpegXl(bytes.buffer);
  throw new Error('No decoder reads this file');
}

const renderBlob = async (blob: Blob): Promise<Rendered> =>
  (await renderLargeJpeg(blob)) ??
  createImageBitmap(blob).then(renderBitmap, async () => renderPixels(await decodeOurselves(blob)));

async function run(job: PreviewJob): Promise<PreviewResult> {
  if (job.task === 'frame') return toPreviewSet(await renderBitmap(job.frame));
  if (job.task === 'watermark')
    return { facts: {}, pictures: { ...(await renderMarked(job.picture, job.mark)) } };
  const { blob, typed } = job;
  const source = sourceFromFile(new File([blob], typed.name, { type: mimeTypeOf(typed) }));
  if (job.task === 'metadata') return { ...(await readMetadata(source)), pictures: null };
  return previewPhoto(source, async (bytes, orientation) => {
    const file = bytes ? new Blob([bytes]) : blob;
    return orientation
      ? renderTurned(await createImageBitmap(file), orientation)
      : renderBlob(file);
  });
}

/** The whole of a preview worker: its entry file calls this with `self`. */
export function servePreviews(scope: WorkerScope): void {
  scope.addEventListener('message', async ({ data }) => {
    scope.postMessage(await run(data).catch(() => null));
  });
}
