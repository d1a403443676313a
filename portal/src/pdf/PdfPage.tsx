import type { PDFPageProxy } from 'pdfjs-dist';
import type { ComponentChildren, JSX, RefObject } from 'preact';
import { useEffect, useRef, useState } from 'preact/hooks';
import { pdf as text } from '../locales/en/pdf';
import { FormValues } from './FormValues';
import { PagePicture } from './PagePicture';
import { PageText } from './PageText';

interface Props {
  page: PDFPageProxy;
  width: number;
  scroller: RefObject<HTMLElement>;
  onDrawn?: () => void;
  children?: ComponentChildren;
}

/** A sheet that is drawn only while it is near the screen. What lies on it is always there. */
export function PdfPage({ page, width, scroller, onDrawn, children }: Props): JSX.Element {
  const sheet = useRef<HTMLDivElement>(null);
  const [isNear, setNear] = useState(page.pageNumber === 1);
  const [wasDrawn, setDrawn] = useState(false);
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
      {isNear && <PagePicture page={page} width={width} onDrawn={setDrawn} />}
      {isNear && wasDrawn && <PageText page={page} />}
      {isNear && wasDrawn && <FormValues page={page} />}
      {children}
    </div>
  );
}
