import type { ServiceFactory } from '../../types/general';
import type { NotificationsServices } from '../../types/notifications';
import { createBrowserPush } from './push';

export const notificationsServices: ServiceFactory<NotificationsServices> = ({ serverUrl }) => ({
  push: createBrowserPush(serverUrl),
});
