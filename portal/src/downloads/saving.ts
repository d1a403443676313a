import { reportDownload } from '@glassine/core/api/contracts/visitors';
import { keepScreenOn } from '@glassine/core/browser/leaving';
import type { Download } from '@glassine/core/downloads/download';
import type { LinkAccess } from '@glassine/core/visitors/sharedItems';
import { previewing } from '../activity/preview';
import { browserDownloads, streamingSettled } from './browserDownloads';
import { createTransfer, type Transfer } from './transfer';

/** Tells the sender. The visitor has their files either way, so a failure is not theirs to hear. */
export function countDownload({ api }: LinkAccess, fileCount: number): void {
  if (previewing.value) return;
  api.call(reportDownload, { body: { fileCount } }).catch(() => null);
}

export function transferToDisk(download: Download, onSaved: () => void): Transfer {
  return createTransfer(download, async (_, watching) => {
    await streamingSettled;
    await browserDownloads.save(download, watching).finally(keepScreenOn(window));
    onSaved();
  });
}
