import type { PreviewsServices } from '../src/services/types/previews';
import type { ServiceFactory } from '../src/services/types/general';

export const previewsServices: ServiceFactory<PreviewsServices> = () => ({});
