import type { JSX } from 'preact';

interface Props {
  fileId: string;
  variant: 'tile' | 'inline' | 'lightbox';
}

export function HeartButton(_props: Props): JSX.Element | null {
  return null;
}
