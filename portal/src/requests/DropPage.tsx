import type { JSX } from 'preact';

export function DropPage(): JSX.Element | null {
  return null;
}
