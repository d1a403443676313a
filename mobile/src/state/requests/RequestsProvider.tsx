import type { PropsWithChildren, ReactNode } from 'react';

export function RequestsProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
