import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { AnnotationMode } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { JSX } from 'preact';
import { useEffect, useLayoutEffect, useRef, useState } from 'preact/hooks';
import { pdf as text } from '#words/pdf';

/** Half of what iOS allows one canvas, since a few pages are alive at once. */
const MOST_PIXELS = 8_000_000;
const SETTLE_MS = 150;

/** While a pinch goes on the old picture is stretched, and it is drawn again once that settles. */
function useSettled(width: number): number {
  const [settled, setSettled] = useState(width);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(width), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [width]);
  return settled;
}

interface Props {
  page: PDFPageProxy;
  document?: PDFDocumentProxy;
  /** The form's boxes to leave out, joined with commas. */
  hiddenIds?: string;
  width: number;
  /** Called once the picture, or its failure, is on the screen. */
  onDrawn?: (drawn: true) => void;
}

export function PagePicture({
  page,
  document: pdf,
  hiddenIds,
  width,
  onDrawn,
}: Props): JSX.Element {
  const holder = useRef<HTMLDivElement>(null);
  const drawnWidth = useSettled(width);

  useLayoutEffect(() => {
    const size = page.getViewport({ scale: 1 });
    const sharp = (drawnWidth * devicePixelRatio) / size.width;
    const scale = Math.min(sharp, Math.sqrt(MOST_PIXELS / (size.width * size.height)));
    const viewport = page.getViewport({ scale });
    const canvas = document.createElement('canvas');
    canvas.width = Math.round(viewport.width);
    canvas.height = Math.round(viewport.height);
    const hidden = hiddenIds ? hiddenIds.split(',') : [];
    for (const id of hidden) pdf?.annotationStorage.setValue(id, { noView: true });
    const task = page.render({ canvas, viewport, annotationMode: AnnotationMode.ENABLE_STORAGE });
    function show(content: Node | string): void {
      holder.current?.replaceChildren(content);
      requestAnimationFrame(() => setTimeout(() => onDrawn?.(true)));
    }
    task.promise.then(
      () => show(canvas),
      (error: Error) => {
        if (error.name === 'RenderingCancelledException') return;
        show(text.unreadablePage);
      },
    );
    return () => {
      task.cancel();
      for (const id of hidden) pdf?.annotationStorage.remove(id);
    };
  }, [page, pdf, hiddenIds, drawnWidth, onDrawn]);

  useEffect(() => () => void page.cleanup(), [page]);

  return <div class="pdf-picture" ref={holder} />;
}
