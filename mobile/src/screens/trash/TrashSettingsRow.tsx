import type { ReactNode } from 'react';

export function TrashSettingsRow(): ReactNode {
  return null;
}
