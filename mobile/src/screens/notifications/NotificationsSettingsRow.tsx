import type { ReactNode } from 'react';

export function NotificationsSettingsRow(): ReactNode {
  return null;
}
