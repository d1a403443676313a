import type { UploadsServices } from '../src/services/types/uploads';
import type { ServiceFactory } from '../src/services/types/general';

export const uploadsServices: ServiceFactory<UploadsServices> = () => ({});
