import type { ReactNode } from 'react';

export function BrandSettingsRow(): ReactNode {
  return null;
}
