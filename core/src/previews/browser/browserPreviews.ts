import pLimit from 'p-limit';
import { createWorkerPool, type RunInWorker } from '../../browser/workerPool';
import { pause, unlessCancelled } from '../../cancelling';
import { systemClock } from '../../clock';
import { blobUrl } from '../../downloads/browser/blobUrl';
import type { DrawWatermark } from '../../watermarks/watermark';
import { createPreviews, type Decoders } from '../createPreviews';
import { NO_PREVIEWS, type Previews, type PreviewSet, type PreviewSource } from '../previews';
import { posterSecond, withDuration } from '../video';
import type { PreviewJob, PreviewResult } from './messages';

const FRAME_WAITS_MS = [50, 100, 200, 400, 800, 1600];
/** Even a phone's browser can afford it, since a preview takes a tenth of an original's memory. */
const MARKS_AT_ONCE = 3;

interface VideoElement extends EventTarget {
  src: string;
  muted: boolean;
  preload: string;
  currentTime: number;
  readonly duration: number;
  readonly videoWidth: number;
  readonly videoHeight: number;
  removeAttribute(name: string): void;
  load(): void;
}

interface BrowserParts extends Pick<Decoders, 'spareCores'> {
  document: { createElement(tag: 'video'): VideoElement };
  /** Starts a module worker whose entry file calls `servePreviews`. */
  startWorker: () => Worker;
}

const blobOf = async (source: PreviewSource): Promise<Blob> =>
  source.blob ?? new Blob([await source.read({ start: 0, end: source.size })]);

function once(video: VideoElement, event: string, signal: AbortSignal): Promise<unknown> {
  const fired = new Promise((resolve, reject) => {
    video.addEventListener(event, resolve);
    video.addEventListener('error', () => reject(new Error('This browser cannot play the video')));
  });
  return unlessCancelled(fired, signal);
}

/** Drawing applies the video's rotation, which a bitmap taken straight from it may lose. */
function currentFrame(video: VideoElement): ImageBitmap | null {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context?.drawImage(video as unknown as CanvasImageSource, 0, 0);
  const isDrawn = context?.getImageData(0, 0, canvas.width, canvas.height).data.some(Boolean);
  return isDrawn ? canvas.transferToImageBitmap() : null;
}

/** WebKit can end a seek before it has the frame, and until then draws nothing. */
async function frameOnceDecoded(
  video: VideoElement,
  signal: AbortSignal,
): Promise<ImageBitmap | null> {
  for (const waitMs of FRAME_WAITS_MS) {
    const frame = currentFrame(video);
    if (frame) return frame;
    await pause(systemClock, waitMs, signal);
  }
  return currentFrame(video);
}

/** Workers have no `<video>`, so the page takes the frame and a worker does the rest. */
async function previewVideo(
  video: VideoElement,
  run: RunInWorker<PreviewJob, PreviewSet>,
  source: PreviewSource,
  signal: AbortSignal,
): Promise<PreviewSet> {
  const local = source.uri ? { url: source.uri, release() {} } : blobUrl(await blobOf(source));
  try {
    Object.assign(video, { muted: true, preload: 'metadata', src: local.url });
    await once(video, 'loadedmetadata', signal);
    video.currentTime = posterSecond(video.duration);
    await once(video, 'seeked', signal);
    const frame = await frameOnceDecoded(video, signal);
    const set = frame ? await run({ task: 'frame', frame }, signal, [frame]) : NO_PREVIEWS;
    return withDuration(set, video.duration);
  } finally {
    video.removeAttribute('src');
    video.load();
    local.release();
  }
}

export function createBrowserPreviews({
  document,
  startWorker,
  spareCores,
}: BrowserParts): Previews {
  const run = createWorkerPool<PreviewJob, PreviewResult>(startWorker);

  async function inWorker(
    task: 'photo' | 'metadata',
    source: PreviewSource,
    signal: AbortSignal,
  ): Promise<PreviewResult> {
    const typed = { name: source.name, mimeType: source.mimeType };
    return run({ task, typed, blob: await blobOf(source) }, signal);
  }

  return createPreviews({
    spareCores,
    photo: (source, signal) => inWorker('photo', source, signal),
    video: (source, signal) => previewVideo(document.createElement('video'), run, source, signal),
    metadata: (source, signal) => inWorker('metadata', source, signal),
  });
}

export function createBrowserWatermarks(startWorker: BrowserParts['startWorker']): DrawWatermark {
  const run = createWorkerPool<PreviewJob, PreviewSet>(startWorker);
  const limit = pLimit(MARKS_AT_ONCE);
  return async (picture, mark, signal) => {
    const { pictures } = await limit(() => run({ task: 'watermark', picture, mark }, signal));
    if (!pictures) throw new Error('The watermark was not drawn');
    return pictures;
  };
}
