import type { ReactNode } from 'react';

export function HomeInvitations(): ReactNode {
  return null;
}
