import type { ViewerServices } from '../../types/viewer';
import type { ServiceFactory } from '../../types/general';

export const viewerServices: ServiceFactory<ViewerServices> = () => ({});
