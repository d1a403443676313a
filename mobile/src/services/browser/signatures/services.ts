import type { ServiceFactory } from '../../types/general';
import type { SignaturesServices } from '../../types/signatures';
import { PdfFrame } from './PdfFrame';

export const signaturesServices: ServiceFactory<SignaturesServices> = () => ({ PdfFrame });
