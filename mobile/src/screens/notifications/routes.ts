import type { Routes } from '../../navigation/types';

export type NotificationsParams = Record<never, never>;

export const notificationsRoutes: Routes<NotificationsParams> = {};
