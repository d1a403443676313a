import { createElement } from 'react';
import { View } from 'react-native';
import { memoryStore } from '../../dev/standIns/memoryDevice';
import type { ServiceFactory } from '../src/services/types/general';
import type { SignaturesServices } from '../src/services/types/signatures';

export const signaturesServices: ServiceFactory<SignaturesServices> = () => ({
  PdfFrame: ({ label }) => createElement(View, { 'aria-label': label }),
  frameCache: null,
  releaseStorage: memoryStore(),
  takePhoto: jest.fn(async () => null),
  sharePdf: jest.fn(async () => undefined),
});
