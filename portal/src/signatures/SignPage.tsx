import type { JSX } from 'preact';

export function SignPage(): JSX.Element | null {
  return null;
}
