import type { UploadsServices } from '../../types/uploads';
import type { ServiceFactory } from '../../types/general';

export const uploadsServices: ServiceFactory<UploadsServices> = () => ({});
