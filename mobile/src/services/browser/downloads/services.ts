import type { DownloadsServices } from '../../types/downloads';
import type { ServiceFactory } from '../../types/general';

export const downloadsServices: ServiceFactory<DownloadsServices> = () => ({});
