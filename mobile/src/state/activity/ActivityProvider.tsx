import type { PropsWithChildren, ReactNode } from 'react';

export function ActivityProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
