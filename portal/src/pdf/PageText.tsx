import { TextLayer, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { JSX } from 'preact';
import { useEffect, useRef } from 'preact/hooks';

/** The page's words, unseen over its picture, for selecting and for screen readers. */
export function PageText({ page }: { page: PDFPageProxy }): JSX.Element {
  const holder = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const container = holder.current;
    if (!container) return;
    const viewport = page.getViewport({ scale: 1 });
    const layer = new TextLayer({
      textContentSource: page.streamTextContent(),
      container,
      viewport,
    });
    // Scrolling away cancels it, and a page whose text can't be read still has its picture.
    layer.render().catch(() => container.replaceChildren());
    return () => layer.cancel();
  }, [page]);

  return <div class="pdf-text" ref={holder} />;
}
