import type { ReactNode } from 'react';

export function SidebarWorkspace(): ReactNode {
  return null;
}
