import type { ViewerServices } from '../src/services/types/viewer';
import type { ServiceFactory } from '../src/services/types/general';

export const viewerServices: ServiceFactory<ViewerServices> = () => ({});
