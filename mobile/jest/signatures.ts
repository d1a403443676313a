import type { SignaturesServices } from '../src/services/types/signatures';
import type { ServiceFactory } from '../src/services/types/general';

export const signaturesServices: ServiceFactory<SignaturesServices> = () => ({});
