import type { Bytes } from '@glassine/core/bytes';
import type { FrameView } from '@glassine/core/signatures/frameMessages';
import { useMemo, type ReactNode } from 'react';
import { PdfView } from './PdfView';

interface Props {
  bytes: Bytes | undefined;
  label: string;
  /** Room to leave for controls that float over the pages. */
  insets?: { top: number; bottom: number };
}

/** A PDF to scroll and zoom. It fills its parent. */
export function PdfPages({ bytes, label, insets }: Props): ReactNode {
  const { top = 0, bottom = 0 } = insets ?? {};
  const view = useMemo<FrameView>(
    () => ({ mode: 'pages', label, insets: { top, bottom } }),
    [label, top, bottom],
  );
  return <PdfView bytes={bytes} label={label} view={view} />;
}
