import type { ReactNode } from 'react';

export function TeamSettingsRow(): ReactNode {
  return null;
}
