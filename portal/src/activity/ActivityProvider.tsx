import type { ComponentChildren, JSX } from 'preact';

export function ActivityProvider({ children }: { children: ComponentChildren }): JSX.Element {
  return <>{children}</>;
}
