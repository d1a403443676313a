import type { PropsWithChildren, ReactNode } from 'react';

export function ViewerProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
