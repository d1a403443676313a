import type { FromFrame, ToFrame } from '@glassine/core/signatures/frameMessages';
import { useRef, useState } from 'react';
import type { PdfFrameHandle, PdfFrameProps } from '../../../services/types/signatures';

export type Send = (message: ToFrame) => void;

interface Frame {
  /** Null until the page has loaded, and a new function each time that it loads again. */
  send: Send | null;
  wiring: Pick<PdfFrameProps, 'ref' | 'onMessage'>;
}

/** The app's end of the conversation with a `PdfFrame`. */
export function useFrame(onEvent?: (message: FromFrame, reply: Send) => void): Frame {
  const ref = useRef<PdfFrameHandle>(null);
  const [send, setSend] = useState<Send | null>(null);

  function onMessage(text: string): void {
    const message = JSON.parse(text) as FromFrame;
    const post: Send = (outgoing) => ref.current?.post(JSON.stringify(outgoing));
    if (message.type !== 'ready') return onEvent?.(message, post);
    setSend(() => post);
  }

  return { send, wiring: { ref, onMessage } };
}
