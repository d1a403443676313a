import type { PropsWithChildren, ReactNode } from 'react';

export function AccountGate({ children }: PropsWithChildren): ReactNode {
  return children;
}
