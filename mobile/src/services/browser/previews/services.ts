import type { PreviewsServices } from '../../types/previews';
import type { ServiceFactory } from '../../types/general';

export const previewsServices: ServiceFactory<PreviewsServices> = () => ({});
