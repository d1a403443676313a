import type { ReactNode } from 'react';

export function LinksList(): ReactNode {
  return null;
}
