import type { NotificationsServices } from '../../types/notifications';
import type { ServiceFactory } from '../../types/general';

export const notificationsServices: ServiceFactory<NotificationsServices> = () => ({});
