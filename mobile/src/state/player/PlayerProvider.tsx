import type { PropsWithChildren, ReactNode } from 'react';

export function PlayerProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
