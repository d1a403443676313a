import { textToBytes } from '../../bytes';
import { sourceFromFile } from '../../uploads/picking/source';
import { readExif } from '../exif';
import { mimeTypeOf } from '../kinds';
import { previewPhoto, toPreviewSet, type Rendered } from '../photo';
import type { PreviewSet } from '../previews';
import { hasAt } from '../scanning';
import { renderBitmap, renderMarked } from './canvas';
import { renderLargeJpeg } from './largeJpeg';
import type { PreviewJob, PreviewReply } from './messages';
import { renderPixels, type Pixels } from './pixels';

interface WorkerScope {
  addEventListener(type: 'message', listener: (event: MessageEvent<PreviewJob>) => void): void;
  postMessage(reply: PreviewReply): void;
}

/** Only Safari reads HEIC and TIFF. The others fetch a decoder when they first meet one. */
async function decodeOurselves(blob: Blob): Promise<Pixels> {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  const has = (offset: number, text: string): boolean => hasAt(bytes, offset, textToBytes(text));
  if (has(4, 'ftyp')) return (await import('./heic')).decodeHeic(bytes);
  if (has(0, 'II') || has(0, 'MM')) return (await import('./tiff')).decodeTiff(bytes.buffer);
  throw new Error('No decoder reads this file');
}

const renderBlob = async (blob: Blob): Promise<Rendered> =>
  (await renderLargeJpeg(blob)) ??
  createImageBitmap(blob).then(renderBitmap, async () => renderPixels(await decodeOurselves(blob)));

async function run(job: PreviewJob): Promise<PreviewSet> {
  if (job.task === 'frame') return toPreviewSet(await renderBitmap(job.frame));
  if (job.task === 'watermark')
    return { facts: {}, pictures: { ...(await renderMarked(job.picture, job.mark)) } };
  const { blob, typed } = job;
  const source = sourceFromFile(new File([blob], typed.name, { type: mimeTypeOf(typed) }));
  if (job.task === 'exif') {
    return { facts: { capturedAt: (await readExif(source)).capturedAt }, pictures: null };
  }
  return previewPhoto(source, (embedded) => renderBlob(embedded ? new Blob([embedded]) : blob));
}

/** The whole of a preview worker: its entry file calls this with `self`. */
export function servePreviews(scope: WorkerScope): void {
  scope.addEventListener('message', async ({ data }) => {
    scope.postMessage(await run(data).catch(() => null));
  });
}
