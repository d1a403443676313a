import { toBase64, type Bytes } from '@glassine/core/bytes';
import type { FrameView, FromFrame } from '@glassine/core/signatures/frameMessages';
import { useEffect, type ReactNode } from 'react';
import { useServices } from '../../../services/useServices';
import { useFrame, type Send } from './useFrame';

const PIECE_BYTES = 384 * 1024;

interface Props {
  /** Undefined while the document is on its way. */
  bytes: Bytes | undefined;
  label: string;
  /** Sent again whenever its identity changes. */
  view: FrameView;
  onEvent?: (message: FromFrame, reply: Send) => void;
}

/** One piece a turn, so that a large document never freezes the screen. Returns a way to stop. */
function sendDocument(send: Send, bytes: Bytes): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function sendFrom(offset: number): void {
    const end = offset + PIECE_BYTES;
    send({
      type: 'piece',
      offset,
      total: bytes.length,
      bytes: toBase64(bytes.subarray(offset, end)),
    });
    if (end < bytes.length) timer = setTimeout(() => sendFrom(end));
  }
  sendFrom(0);
  return () => clearTimeout(timer);
}

export function PdfView({ bytes, label, view, onEvent }: Props): ReactNode {
  const { PdfFrame } = useServices();
  const { send, wiring } = useFrame(onEvent);

  useEffect(() => send?.({ type: 'view', view }), [send, view]);
  useEffect(() => (send && bytes ? sendDocument(send, bytes) : undefined), [send, bytes]);

  return <PdfFrame {...wiring} label={label} inert={view.mode === 'cover'} />;
}
