import type { NotificationsServices } from '../src/services/types/notifications';
import type { ServiceFactory } from '../src/services/types/general';

export const notificationsServices: ServiceFactory<NotificationsServices> = () => ({});
