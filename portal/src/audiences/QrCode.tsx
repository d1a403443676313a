import { drawQrCode } from '@glassine/core/sharing/qrCode';
import type { JSX } from 'preact';
import { useMemo } from 'preact/hooks';
import { guestLink as text } from '#words/audiences';

/** Scanners want dark on light under every theme. */
export function QrCode({ url }: { url: string }): JSX.Element {
  const { path, viewBox } = useMemo(() => drawQrCode(url), [url]);
  return (
    <svg
      class="qr-code"
      role="img"
      aria-label={text.code}
      viewBox={viewBox}
      shape-rendering="crispEdges"
    >
      <rect width="100%" height="100%" fill="#fff" />
      <path d={path} fill="#000" />
    </svg>
  );
}
