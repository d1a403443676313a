import type { JSX } from 'preact';

export function VisitWatcher(): JSX.Element | null {
  return null;
}
