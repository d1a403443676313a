import { blobUrl } from '@glassine/core/downloads/browser/blobUrl';
import { createBrowserPreviews } from '@glassine/core/previews/browser/browserPreviews';
import { PICTURE_TYPE } from '@glassine/core/previews/sizes';
import type { ServiceFactory } from '../../types/general';
import type { PreviewsServices } from '../../types/previews';

export const previewsServices: ServiceFactory<PreviewsServices> = () => ({
  previews: createBrowserPreviews({
    document,
    startWorker: () => new Worker('/workers/previews.js', { type: 'module' }),
  }),
  pictureUrl: (jpeg) => blobUrl(new Blob([jpeg], { type: PICTURE_TYPE })),
});
