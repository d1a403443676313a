import type { JSX } from 'preact';

export function SelectionBar(): JSX.Element | null {
  return null;
}
