export type NotificationsServices = Record<never, never>;
