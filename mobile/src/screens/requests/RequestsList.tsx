import type { ReactNode } from 'react';

export function RequestsList(): ReactNode {
  return null;
}
