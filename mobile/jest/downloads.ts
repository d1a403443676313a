import type { DownloadsServices } from '../src/services/types/downloads';
import type { ServiceFactory } from '../src/services/types/general';

export const downloadsServices: ServiceFactory<DownloadsServices> = () => ({});
