import type { ServiceFactory } from '../../types/general';
import type { NotificationsServices } from '../../types/notifications';
import { createPhonePush } from './push';

export const notificationsServices: ServiceFactory<NotificationsServices> = () => ({
  push: createPhonePush(),
});
