import type { Routes } from '../../navigation/types';
import { NotificationsScreen } from './NotificationsScreen';

export type NotificationsParams = { Notifications: undefined };

export const notificationsRoutes: Routes<NotificationsParams> = {
  Notifications: { screen: NotificationsScreen, path: 'settings/notifications' },
};
