import type { ReactNode } from 'react';

export function ActivityBell(): ReactNode {
  return null;
}
