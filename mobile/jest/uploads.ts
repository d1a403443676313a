import { HANDLES_ONLY } from '@glassine/core/uploads/picking/heldSources';
import type { ServiceFactory } from '../src/services/types/general';
import type { UploadsServices } from '../src/services/types/uploads';

export const uploadsServices: ServiceFactory<UploadsServices> = () => ({
  uploader: {
    pick: jest.fn(async () => ({ files: [] })),
    sources: HANDLES_ONLY,
    transfer: jest.fn(() => Promise.reject(new Error('No server'))),
    keepAwake: jest.fn(() => jest.fn()),
    notify: jest.fn(async () => undefined),
  },
});
