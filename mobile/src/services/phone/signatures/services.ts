import type { SignaturesServices } from '../../types/signatures';
import type { ServiceFactory } from '../../types/general';

export const signaturesServices: ServiceFactory<SignaturesServices> = () => ({});
