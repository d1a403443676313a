import type { PropsWithChildren, ReactNode } from 'react';

export function PicturesProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
