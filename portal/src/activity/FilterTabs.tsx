import type { JSX } from 'preact';

export function FilterTabs(): JSX.Element | null {
  return null;
}
