import type { PropsWithChildren, ReactNode } from 'react';

export function SignaturesProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
