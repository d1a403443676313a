import type { ReactNode } from 'react';

export function HomeGalleries(): ReactNode {
  return null;
}
