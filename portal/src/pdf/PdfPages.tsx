import type { Bytes } from '@glassine/core/bytes';
import { clamp } from '@glassine/core/clamp';
import type { Field, Size, Spot } from '@glassine/core/signatures/formats/fields';
import type { PlacedAnswer } from '@glassine/core/signatures/formats/placedAnswers';
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { Fragment, type ComponentChildren, type JSX } from 'preact';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'preact/hooks';
import { formatPercent } from '#words/format';
import { pdf as text } from '#words/pdf';
import { PdfPage } from './PdfPage';
import { PlacedAnswers } from './PlacedAnswers';
import { usePdf } from './usePdf';
import { useSize } from './useSize';
import { LEAST_ZOOM, MOST_ZOOM, useZoom } from './useZoom';
import './pdf.css';

const GUTTER = 12;
const WIDEST_PAGE = 820;
const ZOOM_STEP = 1.4;

interface Props {
  /** Undefined while the document is on its way. */
  bytes: Bytes | undefined;
  label: string;
  /** What has been filled in already. */
  answers?: PlacedAnswer[];
  /** The PDF's own boxes under these are not drawn. */
  replacing?: Field[];
  /** What lies on a page, given its number from 0 and its size in points. */
  overlay?: (page: number, size: Size) => ComponentChildren;
  /** What follows a page, at reading size whatever the zoom. */
  below?: (page: number) => ComponentChildren;
  onOpened?: (document: PDFDocumentProxy | undefined) => void;
  /** Told each page's size in points. */
  onMeasured?: (sizes: Size[]) => void;
  /** Told which spot is in the middle of the view. */
  onLook?: (spot: Spot) => void;
}

function sizeOf(page: PDFPageProxy): Size {
  const { width, height } = page.getViewport({ scale: 1 });
  return { width, height };
}

/** The middle of the view, but nearer each end a short first or last page gets its turn too. */
function readingLine(scroller: HTMLElement, sheets: DOMRect[]): number {
  const view = scroller.getBoundingClientRect();
  const middle = ({ y, height }: DOMRect = view): number => y + height / 2;
  const above = scroller.scrollTop;
  const below = scroller.scrollHeight - scroller.clientHeight - above;
  return above <= below
    ? Math.min(middle(view), middle(sheets[0]) + 2 * above)
    : Math.max(middle(view), middle(sheets.at(-1)) - 2 * below);
}

function middleOf(scroller: HTMLElement, pages: PDFPageProxy[]): Spot | undefined {
  const view = scroller.getBoundingClientRect();
  const sheets = Array.from(scroller.querySelectorAll('.pdf-page'), (sheet) =>
    sheet.getBoundingClientRect(),
  );
  const [x, y] = [view.x + view.width / 2, readingLine(scroller, sheets)];
  const index = Math.max(sheets.filter(({ top }) => top <= y).length - 1, 0);
  const [sheet, page] = [sheets[index], pages[index]];
  if (!sheet || !page) return undefined;
  return {
    page: index,
    x: clamp((x - sheet.x) / sheet.width, 0, 1),
    y: clamp((y - sheet.y) / sheet.height, 0, 1),
    pageSize: sizeOf(page),
  };
}

function returnTo(scroller: HTMLElement, spot: Spot): void {
  const view = scroller.getBoundingClientRect();
  const sheet = scroller.querySelectorAll('.pdf-page')[spot.page]?.getBoundingClientRect();
  if (sheet) scroller.scrollBy(0, sheet.y + spot.y * sheet.height - view.y - view.height / 2);
}

/** The one view of a PDF's pages, for the portal and, in a frame, the app. It fills its parent. */
export function PdfPages({
  bytes,
  label,
  answers = [],
  replacing,
  overlay,
  below,
  onOpened,
  onMeasured,
  onLook,
}: Props): JSX.Element {
  const scroller = useRef<HTMLDivElement>(null);
  const { document, pages, pageCount, problem, loadRest } = usePdf(bytes);
  const { zoom, zoomBy, gestures } = useZoom(scroller);
  const room = clamp(useSize(scroller).width - 2 * GUTTER, 0, WIDEST_PAGE);
  const width = Math.round(room * zoom);
  const place = useRef<Spot>();
  const [current, setCurrent] = useState(0);
  // Fields and controls mean nothing on a blank sheet, and laying them out would hold up its picture.
  const [drawn, setDrawn] = useState<PDFDocumentProxy>();
  const isShowing = document !== undefined && drawn === document;
  const onDrawn = useCallback(() => {
    setDrawn(document);
    loadRest?.();
  }, [document, loadRest]);

  const look = useCallback(() => {
    const spot = scroller.current && middleOf(scroller.current, pages);
    if (!spot) return;
    place.current = scroller.current?.scrollTop ? spot : undefined;
    setCurrent(spot.page);
    onLook?.(spot);
  }, [pages, onLook]);
  useEffect(look, [look, width]);
  // Turning a phone resizes every page, which would leave the reader many pages away.
  useLayoutEffect(() => {
    if (scroller.current && place.current) returnTo(scroller.current, place.current);
  }, [room]);
  useEffect(() => onOpened?.(document), [document, onOpened]);
  useEffect(() => onMeasured?.(pages.map(sizeOf)), [pages, onMeasured]);

  return (
    <div class="pdf">
      <div
        class="pdf-scroller"
        ref={scroller}
        role="document"
        aria-label={label}
        tabIndex={0}
        onScroll={look}
        {...gestures}
      >
        <div class="pdf-column" style={{ paddingInline: `${GUTTER}px` }}>
          {pages.length === 0 && (
            <div
              class="pdf-blank"
              style={{ width: `${width}px` }}
              role="status"
              aria-busy={!problem}
            >
              {problem ?? text.opening}
            </div>
          )}
          {width > 0 &&
            pages.map((page, index) => (
              <Fragment key={index}>
                <PdfPage
                  page={page}
                  document={document}
                  replacing={replacing}
                  width={width}
                  scroller={scroller}
                  onDrawn={onDrawn}
                >
                  {isShowing && (
                    <PlacedAnswers answers={answers} page={index} pageSize={sizeOf(page)} />
                  )}
                  {isShowing && overlay?.(index, sizeOf(page))}
                </PdfPage>
                {isShowing && below && (
                  <div class="pdf-below" style={{ width: `${Math.min(width, room)}px` }}>
                    {below(index)}
                  </div>
                )}
              </Fragment>
            ))}
        </div>
      </div>
      {isShowing && (
        <div class="pdf-controls">
          {pageCount > 1 && (
            <span class="pdf-position">{text.position(current + 1, pageCount)}</span>
          )}
          <button
            type="button"
            aria-label={text.zoomOut}
            aria-disabled={zoom <= LEAST_ZOOM}
            onClick={() => zoomBy(1 / ZOOM_STEP)}
          >
            −
          </button>
          <span>{formatPercent(Math.round(zoom * 100))}</span>
          <button
            type="button"
            aria-label={text.zoomIn}
            aria-disabled={zoom >= MOST_ZOOM}
            onClick={() => zoomBy(ZOOM_STEP)}
          >
            +
          </button>
        </div>
      )}
    </div>
  );
}
