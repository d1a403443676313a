import type { ReactNode } from 'react';

export function ProfileCard(): ReactNode {
  return null;
}
