import { blobUrl } from '@glassine/core/downloads/browser/blobUrl';
import {
  MAX_BLOB_BYTES,
  createBrowserDownloads,
} from '@glassine/core/downloads/browser/browserDownloads';
import { toFile } from '@glassine/core/downloads/download';
import { mimeTypeOf } from '@glassine/core/previews/kinds';
import { sourceFromFile } from '@glassine/core/uploads/picking/source';
import type { DownloadsServices } from '../../types/downloads';
import type { ServiceFactory } from '../../types/general';
import { STREAM_PREFIX } from './streamPrefix';

export const downloadsServices: ServiceFactory<DownloadsServices> = () => {
  const browser = createBrowserDownloads(window, STREAM_PREFIX);
  return {
    downloads: {
      destinations: ['browser'],
      openDestination: async () => browser.save,
      maxArchiveBytes: () => (browser.canStream() ? Infinity : MAX_BLOB_BYTES),
      async localCopy(download, watching) {
        const file = await toFile(download, watching);
        return { ...sourceFromFile(file), ...blobUrl(file) };
      },
      playable: (typed, file, watching) => browser.playable(file, mimeTypeOf(typed), watching),
      playsRanges: browser.playsRanges,
      // A browser's decrypted copies are in memory, and go with the views that hold them.
      wipe() {},
    },
  };
};
