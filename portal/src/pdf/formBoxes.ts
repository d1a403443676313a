import { replacesBox, type Box, type Field } from '@glassine/core/signatures/formats/fields';
import type { PDFPageProxy } from 'pdfjs-dist';
import { useCallback } from 'preact/hooks';
import { useAsync } from '../kit/useAsync';

/** What pdf.js tells of a box of the PDF's own form. */
interface Widget {
  id: string;
  subtype: string;
  rect: number[];
  fieldType?: string;
  fieldValue?: string;
  multiLine?: boolean;
  hidden?: boolean;
  password?: boolean;
  defaultAppearanceData: { fontSize: number };
}

export interface FormBox extends Widget {
  /** In fractions of the page. */
  box: Box;
  /** A field has taken its place, so the signed PDF will not show it. */
  isReplaced: boolean;
}

function boxOf({ rect }: Widget, page: PDFPageProxy): Box {
  const view = page.getViewport({ scale: 1 });
  const [x1, y1, x2, y2] = view.convertToViewportRectangle(rect);
  return {
    x: Math.min(x1, x2) / view.width,
    y: Math.min(y1, y2) / view.height,
    width: Math.abs(x2 - x1) / view.width,
    height: Math.abs(y2 - y1) / view.height,
  };
}

export function useFormBoxes(page: PDFPageProxy, isWanted: boolean, replacing: Field[]): FormBox[] {
  const { value: annotations = [] } = useAsync<Widget[]>(
    useCallback(async () => (isWanted ? page.getAnnotations() : []), [page, isWanted]),
  );
  const fields = replacing.filter((field) => field.page === page.pageNumber - 1);
  return annotations
    .filter(({ subtype }) => subtype === 'Widget')
    .map((widget) => {
      const box = boxOf(widget, page);
      return { ...widget, box, isReplaced: fields.some((field) => replacesBox(field, box)) };
    });
}
