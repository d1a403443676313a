import type { ReactNode } from 'react';

export function SignOutSettings(): ReactNode {
  return null;
}
