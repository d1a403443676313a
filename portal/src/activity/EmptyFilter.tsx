import type { JSX } from 'preact';

export function EmptyFilter(): JSX.Element | null {
  return null;
}
