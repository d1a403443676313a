import { TEXT_ONLY } from '@glassine/core/messages/drafts';
import { cancellation } from '@glassine/core/cancelling';
import { sourceFromBytes } from '@glassine/core/uploads/picking/source';
import { createElement } from 'react';
import { View } from 'react-native';
import { createFakeBilling } from '../../dev/fakeBilling';
import { createFakePush } from '../../dev/fakePush';
import { memoryStore } from '../../dev/standIns/memoryDevice';
import { viewerServices } from '../src/services/phone/viewerServices';
import type { DownloadsServices } from '../src/services/types/downloads';
import type { ServiceFactory } from '../src/services/types/general';
import type { Services } from '../src/services/types/services';
import type { SignaturesServices } from '../src/services/types/signatures';
import { accountsServices } from './accounts';
import { generalServices } from './general';
import { previewsServices } from './previews';
import { uploadsServices } from './uploads';

const local = (name: string) => ({ url: `file:///decrypted/${name}`, release() {} });

const downloadsServices: ServiceFactory<DownloadsServices> = () => ({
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

const signaturesServices: ServiceFactory<SignaturesServices> = () => ({
  PdfFrame: ({ label }) => createElement(View, { 'aria-label': label }),
  frameCache: null,
  releaseStorage: memoryStore(),
  takePhoto: jest.fn(async () => null),
  sharePdf: jest.fn(async () => undefined),
});

export function testServices(overrides: Partial<Services> = {}): Services {
  const general = { ...generalServices(), ...overrides };
  return {
    ...general,
    ...accountsServices(general),
    ...uploadsServices(general),
    ...previewsServices(general),
    ...downloadsServices(general),
    ...viewerServices(general),
    ...signaturesServices(general),
    composerAbilities: async () => TEXT_ONLY,
    composeMail: jest.fn(async () => true),
    copyRichText: null,
    desktop: null,
    exportOutlets: { ways: ['folder'], open: () => Promise.reject(cancellation()) },
    keptStorage: { ...generalServices().storage, freeBytes: async () => Infinity },
    push: createFakePush(),
    billing: createFakeBilling(),
    ...overrides,
  };
}
