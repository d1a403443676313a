import type { JSX } from 'preact';

export function CommentsPanel(_props: { fileId: string }): JSX.Element | null {
  return null;
}
