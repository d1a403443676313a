import type { ReactNode } from 'react';

export function GalleriesList(): ReactNode {
  return null;
}
