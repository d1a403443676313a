import { unlessCancelled, within } from '../../cancelling';
import { MINUTE, SECOND } from '../../clock';
import { toFile, type Download } from '../download';
import type { Watching } from '../streams';
import type { BrowserWindow } from './browserWindow';
import type { StreamAnswer } from './offerStreams';

/** Browsers stop a service worker that has had no event for half a minute. */
const KEEP_AWAKE_MS = 10 * SECOND;
/** How long a browser is given to take over what it was handed. */
const HAND_OVER_MS = MINUTE;

const ATTACHMENT_TYPE = 'application/octet-stream';

/** Nothing reaches the browser's downloads until every byte has been checked. */
export async function saveFromMemory(
  window: BrowserWindow,
  download: Download,
  watching: Watching,
): Promise<void> {
  const file = await toFile({ ...download, mimeType: ATTACHMENT_TYPE }, watching);
  const link = window.document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = download.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), HAND_OVER_MS);
}

/** The browser writes to a file of its own, and puts it in place only on `close`. */
export async function saveToHandle(
  handle: FileSystemFileHandle,
  download: Download,
  watching: Watching,
): Promise<void> {
  const writable = await handle.createWritable();
  try {
    for await (const bytes of download.stream(watching)) await writable.write(bytes);
  } catch (error) {
    await writable.abort();
    throw error;
  }
  await writable.close();
}

function attachmentHead({ name, size, isOpenEnded }: Download): StreamAnswer['head'] {
  const escape = (mark: string): string => `%${mark.charCodeAt(0).toString(16)}`;
  const encodedName = encodeURIComponent(name).replace(/['()]/g, escape);
  const headers = {
    'content-type': ATTACHMENT_TYPE,
    'content-disposition': `attachment; filename*=UTF-8''${encodedName}`,
    // With the length known, Chromium marks a download that stops short as failed.
    ...(!isOpenEnded && { 'content-length': String(size) }),
  };
  return { status: 200, headers };
}

/** Streams into the browser's own downloads. `offer` puts the answer at `path`. */
export async function saveThroughWorker(
  window: BrowserWindow,
  download: Download,
  watching: Watching,
  stream: { path: string; offer(answer: StreamAnswer): void },
): Promise<void> {
  const controller = within(watching.signal);
  const frame = window.document.createElement('iframe');
  const nudge = (): void => window.navigator.serviceWorker?.controller?.postMessage('stay awake');
  const nudging = setInterval(nudge, KEEP_AWAKE_MS);
  try {
    const saved = new Promise<void>((onEnd, onFailure) => {
      const body = download.stream({ ...watching, signal: controller.signal });
      stream.offer({ head: attachmentHead(download), body, onEnd, onFailure });
    });
    frame.style.display = 'none';
    frame.src = stream.path;
    window.document.body.append(frame);
    await unlessCancelled(saved, watching.signal);
  } finally {
    controller.abort();
    clearInterval(nudging);
    setTimeout(() => frame.remove(), HAND_OVER_MS);
  }
}
