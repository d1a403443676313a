import { isCancellation } from '../../cancelling';
import { MB } from '../../rules/sizes';
import { fileDownload, toFile, type Download, type LocalUrl } from '../download';
import type { RemoteFile } from '../remoteFile';
import type { Watching } from '../streams';
import { blobUrl } from './blobUrl';
import type { BrowserWindow } from './browserWindow';
import { offerStreams } from './offerStreams';
import { rangeAnswer } from './rangeAnswer';
import { saveFromMemory, saveThroughWorker, saveToHandle } from './savers';

/** The most that a browser which cannot stream is asked to hold. iPhones fail near 1 GB. */
export const MAX_BLOB_BYTES = 400 * MB;

/** Up to here a Blob costs nothing, and it works in every browser. */
const SMALL_BYTES = 32 * MB;

export interface BrowserDownloads {
  /** Whether a download of any size can go to disk without being held in memory. */
  canStream(): boolean;
  /** Whether `playable` fetches only what is played. */
  playsRanges(): boolean;
  /** Call it straight from a tap, since it may open a save dialog. */
  save(download: Download, watching?: Watching): Promise<void>;
  /** For `<video>` and `<audio>`. Without a service worker the whole file is fetched first. */
  playable(file: RemoteFile, mimeType: string, watching?: Watching): Promise<LocalUrl>;
}

/** Make one per page. The service worker passes the same `prefix` to `answerStream`. */
export function createBrowserDownloads(window: BrowserWindow, prefix: string): BrowserDownloads {
  const offers = offerStreams(window.navigator.serviceWorker);
  const hasWorker = (): boolean => Boolean(window.navigator.serviceWorker?.controller);
  const newPath = (): string => prefix + window.crypto.randomUUID();

  async function saveBestWay(download: Download, watching: Watching): Promise<void> {
    const isLarge = download.size > SMALL_BYTES;
    if ((isLarge || download.isOpenEnded) && hasWorker()) {
      const path = newPath();
      await saveThroughWorker(window, download, watching, {
        path,
        offer: (answer) =>
          offers.set(path, () => {
            offers.delete(path);
            watching.onFileBegun?.();
            return answer;
          }),
      });
    } else if (isLarge && window.showSaveFilePicker) {
      const handle = await window.showSaveFilePicker({ suggestedName: download.name });
      await saveToHandle(handle, download, watching);
    } else {
      await saveFromMemory(window, download, watching);
    }
  }

  return {
    canStream: () => hasWorker() || Boolean(window.showSaveFilePicker),
    playsRanges: hasWorker,
    async save(download, watching = {}) {
      // The page does the decrypting, so leaving it ends the download.
      const guard = new AbortController();
      const askFirst = (event: Event): void => event.preventDefault();
      window.addEventListener('beforeunload', askFirst, { signal: guard.signal });
      await saveBestWay(download, watching).finally(() => guard.abort());
    },
    async playable(file, claimedType, watching) {
      const mimeType = /^(audio|video)\/[\w.-]+$/.test(claimedType) ? claimedType : 'video/mp4';
      if (!hasWorker()) {
        return blobUrl(await toFile(fileDownload({ name: 'media', mimeType }, file), watching));
      }
      const url = newPath();
      const onFault = watching?.onFault;
      offers.set(url, (range, signal) => ({
        ...rangeAnswer(file, mimeType, range, { signal, onFault }),
        // A media element would report any failure as a format that it cannot play.
        onFailure: (error) => !isCancellation(error) && onFault?.(error),
      }));
      return { url, release: () => offers.delete(url) };
    },
  };
}
