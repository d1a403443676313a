import { reportDownload } from '@glassine/core/api/contracts/visitors';
import { keepScreenOn } from '@glassine/core/browser/leaving';
import { within } from '@glassine/core/cancelling';
import type { Download } from '@glassine/core/downloads/download';
import type { Watching } from '@glassine/core/downloads/streams';
import { downloadsOff, mayDownload } from '@glassine/core/rules/linkRights';
import type { LinkAccess } from '@glassine/core/visitors/sharedItems';
import { previewing } from '../activity/preview';
import { runningDownloads, visitState } from '../link/visit';
import { browserDownloads, streamingSettled } from './browserDownloads';
import type { Quality } from './sharedFiles';

/** Tells the sender. The visitor has their files either way, so a failure is not theirs to hear. */
export function countDownload({ api }: LinkAccess, fileCount: number): void {
  if (previewing.value) return;
  api.call(reportDownload, { body: { fileCount } }).catch(() => null);
}

/** Ends as soon as the link stops allowing this size. The server cannot tell previews saved from seen. */
export async function whileAllowed<Result>(
  quality: Quality,
  watching: Watching,
  download: (watching: Watching) => Promise<Result>,
): Promise<Result> {
  const controller = within(watching.signal);
  let isRefused = false;
  const stopWatching = visitState.subscribe(({ link }) => {
    isRefused ||= link !== undefined && !mayDownload(link.rights, quality);
    if (isRefused) controller.abort();
  });
  const letScreenSleep = keepScreenOn(window);
  runningDownloads.value++;
  try {
    controller.signal.throwIfAborted();
    return await download({ ...watching, signal: controller.signal });
  } catch (error) {
    throw isRefused ? downloadsOff() : error;
  } finally {
    runningDownloads.value--;
    letScreenSleep();
    stopWatching();
  }
}

export async function saveToDisk(
  download: Download,
  quality: Quality,
  watching: Watching,
): Promise<void> {
  await streamingSettled;
  await whileAllowed(quality, watching, (allowed) => browserDownloads.save(download, allowed));
}
