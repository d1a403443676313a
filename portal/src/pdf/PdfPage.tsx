import type { Field } from '@glassine/core/signatures/formats/fields';
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import type { ComponentChildren, JSX, RefObject } from 'preact';
import { useEffect, useRef, useState } from 'preact/hooks';
import { pdf as text } from '#words/pdf';
import { useFormBoxes } from './formBoxes';
import { FormValues } from './FormValues';
import { PagePicture } from './PagePicture';
import { PageText } from './PageText';

interface Props {
  page: PDFPageProxy;
  document?: PDFDocumentProxy;
  replacing?: Field[];
  width: number;
  scroller: RefObject<HTMLElement>;
  onDrawn?: () => void;
  children?: ComponentChildren;
}

/** A sheet that is drawn only while it is near the screen. What lies on it is always there. */
export function PdfPage({
  page,
  document,
  replacing = [],
  width,
  scroller,
  onDrawn,
  children,
}: Props): JSX.Element {
  const sheet = useRef<HTMLDivElement>(null);
  const [isNear, setNear] = useState(page.pageNumber === 1);
  const [wasDrawn, setDrawn] = useState(false);
  const boxes = useFormBoxes(page, wasDrawn, replacing);
  const hiddenIds = boxes.flatMap(({ id, isReplaced }) => (isReplaced ? id : [])).join();
  useEffect(() => (wasDrawn ? onDrawn?.() : undefined), [wasDrawn, onDrawn]);

  useEffect(() => {
    const observer = new IntersectionObserver(
      (entries) => setNear(entries.at(-1)?.isIntersecting ?? false),
      { root: scroller.current, rootMargin: '60% 0px' },
    );
    if (sheet.current) observer.observe(sheet.current);
    return () => observer.disconnect();
  }, [scroller]);

  const size = page.getViewport({ scale: 1 });
  const scale = width / size.width;
  const style = {
    width: `${width}px`,
    height: `${size.height * scale}px`,
    '--total-scale-factor': scale * page.userUnit,
  };

  return (
    <div
      class="pdf-page"
      ref={sheet}
      style={style}
      role="group"
      aria-label={text.page(page.pageNumber)}
    >
      {isNear && (
        <PagePicture
          page={page}
          document={document}
          hiddenIds={hiddenIds}
          width={width}
          onDrawn={setDrawn}
        />
      )}
      {isNear && wasDrawn && <PageText page={page} />}
      {isNear && wasDrawn && <FormValues boxes={boxes} pageHeight={size.height} />}
      {children}
    </div>
  );
}
