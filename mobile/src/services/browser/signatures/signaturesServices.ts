import { saveFromMemory } from '@glassine/core/downloads/browser/savers';
import type { Previews } from '@glassine/core/previews/previews';
import { pickInBrowser } from '@glassine/core/uploads/browser/pickers';
import type { SignaturesServices } from '../../types/signatures';
import { createStorage } from '../general/storage';
import { frameCache } from './frameCache';
import { PdfFrame } from './PdfFrame';

export const signaturesServices = (previews: Previews): SignaturesServices => ({
  PdfFrame,
  frameCache: 'caches' in window ? frameCache : null,
  releaseStorage: createStorage('glassine-releases', 'strict'),
  async takePhoto() {
    const [file] = await pickInBrowser(document.body, document.createElement('input'), 'camera');
    return file ? ((await previews.make(file)).pictures?.thumbnail ?? 'unreadable') : null;
  },
  sharePdf: (pdf) => saveFromMemory(window, pdf, {}),
});
