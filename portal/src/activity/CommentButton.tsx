import type { JSX } from 'preact';

interface Props {
  fileId: string;
  variant: 'tile' | 'inline' | 'lightbox';
  expanded?: boolean;
  onClick: () => void;
}

export function CommentButton(_props: Props): JSX.Element | null {
  return null;
}
