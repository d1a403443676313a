import type { PropsWithChildren, ReactNode } from 'react';

export function SharingProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
