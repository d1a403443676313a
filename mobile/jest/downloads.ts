import { sourceFromBytes } from '@glassine/core/uploads/picking/source';
import type { DownloadsServices } from '../src/services/types/downloads';
import type { ServiceFactory } from '../src/services/types/general';

const local = (name: string) => ({ url: `file:///decrypted/${name}`, release() {} });

export const downloadsServices: ServiceFactory<DownloadsServices> = () => ({
  downloads: {
    destinations: ['photos', 'files'],
    openDestination: async () => async () => {},
    maxArchiveBytes: () => Infinity,
    localCopy: async ({ name, mimeType }) => ({
      ...sourceFromBytes(name, mimeType, new Uint8Array()),
      ...local(name),
    }),
    playable: async ({ name }) => local(name),
    playsRanges: () => false,
    wipe() {},
  },
});
