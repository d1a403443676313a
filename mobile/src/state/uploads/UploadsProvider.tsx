import type { PropsWithChildren, ReactNode } from 'react';

export function UploadsProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
