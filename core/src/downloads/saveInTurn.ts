import type { Clock } from '../clock';
import type { Download } from './download';
import type { Watching } from './streams';

const PROGRESS_EVERY_MS = 250;

export type Saver = (download: Download, watching: Watching) => Promise<void>;

/** The destination will not have this one file, and may have the next. */
export class FileRefused extends Error {}

export const totalSize = (downloads: readonly Download[]): number =>
  downloads.reduce((total, { size }) => total + size, 0);

/** Saves one after another, and reports their joint progress a few times a second. */
export async function saveInTurn(
  downloads: readonly Download[],
  save: Saver,
  clock: Clock,
  { onProgress, ...watching }: Watching,
): Promise<void> {
  let savedBytes = 0;
  let reportedAt = -Infinity;

  function report(doneBytes: number): void {
    if (clock.now() - reportedAt < PROGRESS_EVERY_MS) return;
    reportedAt = clock.now();
    onProgress?.(savedBytes + doneBytes);
  }

  for (const download of downloads) {
    await save(download, { ...watching, onProgress: report });
    savedBytes += download.size;
  }
}
