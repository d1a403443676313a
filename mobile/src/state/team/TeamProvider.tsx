import type { PropsWithChildren, ReactNode } from 'react';

export function TeamProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
