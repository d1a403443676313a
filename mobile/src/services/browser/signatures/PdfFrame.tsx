import { useEffect, useImperativeHandle, useRef, type CSSProperties, type ReactNode } from 'react';
import type { PdfFrameProps } from '../../types/signatures';
import { FRAME_PAGE } from './frameCache';

const style: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
  // A frame is see-through only while its colour scheme is that of the page inside.
  colorScheme: 'light',
};

export function PdfFrame({ ref, label, inert, onMessage }: PdfFrameProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({ post: (text) => frame.current?.contentWindow?.postMessage(text) }),
    [],
  );

  useEffect(() => {
    function listen({ source, origin, data }: MessageEvent<string>): void {
      if (source === frame.current?.contentWindow && origin === window.origin) onMessage(data);
    }
    window.addEventListener('message', listen);
    return () => window.removeEventListener('message', listen);
  }, [onMessage]);

  return <iframe ref={frame} title={label} src={FRAME_PAGE} inert={inert} style={style} />;
}
