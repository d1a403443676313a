import type { Download } from '@glassine/core/downloads/download';
import type { Saver } from '@glassine/core/downloads/saveInTurn';
import { createContext } from 'react';

export interface DownloadJob {
  id: number;
  title: string;
  doneBytes: number;
  totalBytes: number;
  /** Why it stands still, while it keeps trying. */
  fault?: unknown;
  cancel(): void;
}

export type StartJob = (title: string, downloads: Download[], save: Saver) => Promise<void>;

// Apart, so that progress redraws the tray and not every screen that can start a download.
export const DownloadJobsContext = createContext<DownloadJob[]>([]);
export const StartJobContext = createContext<StartJob>(() => {
  throw new Error('useSave needs DownloadsProvider above it.');
});
