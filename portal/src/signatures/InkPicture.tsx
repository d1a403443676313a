import { toSvgPath, type Ink } from '@glassine/core/signatures/handwriting/ink';
import type { JSX } from 'preact';
import './paper.css';

export function InkPicture({ ink, label }: { ink: Ink; label?: string }): JSX.Element {
  return (
    <svg
      class="sign-ink"
      viewBox={`0 0 ${ink.width} ${ink.height}`}
      preserveAspectRatio="xMinYMid"
      role="img"
      aria-label={label}
      aria-hidden={!label}
    >
      <path d={toSvgPath(ink)} />
    </svg>
  );
}
