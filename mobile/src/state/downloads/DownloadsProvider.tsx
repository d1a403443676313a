import type { PropsWithChildren, ReactNode } from 'react';

export function DownloadsProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
