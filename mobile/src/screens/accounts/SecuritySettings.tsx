import type { ReactNode } from 'react';

export function SecuritySettings(): ReactNode {
  return null;
}
