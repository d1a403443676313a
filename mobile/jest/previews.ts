import { dataUrl } from '@glassine/core/previews/dataUrl';
import { NO_PREVIEWS } from '@glassine/core/previews/previews';
import type { ServiceFactory } from '../src/services/types/general';
import type { PreviewsServices } from '../src/services/types/previews';

export const previewsServices: ServiceFactory<PreviewsServices> = () => ({
  previews: {
    make: async () => NO_PREVIEWS,
    metadata: async () => NO_PREVIEWS,
    captureTime: async () => undefined,
  },
  drawWatermark: () => Promise.reject(new Error('This device draws nothing')),
  shrinkJpeg: async (jpeg) => jpeg,
  pictureUrl: (jpeg) => ({ url: dataUrl('image/jpeg', jpeg), release() {} }),
});
