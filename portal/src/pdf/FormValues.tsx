import type { PDFPageProxy } from 'pdfjs-dist';
import type { JSX } from 'preact';
import { useCallback } from 'preact/hooks';
import { classes } from '../kit/classes';
import { useAsync } from '../kit/useAsync';
import { boxStyle } from './boxStyle';

/** What pdf.js tells of a form's text box. */
interface TextBox {
  id: string;
  rect: number[];
  fieldType?: string;
  fieldValue?: string;
  multiLine?: boolean;
  hidden?: boolean;
  password?: boolean;
  defaultAppearanceData: { fontSize: number };
}

const LINE_HEIGHT = 1.35;
const PADDING_POINTS = 2;

async function filledBoxes(page: PDFPageProxy): Promise<TextBox[]> {
  const annotations: TextBox[] = await page.getAnnotations();
  return annotations.filter(
    (box) => box.fieldType === 'Tx' && box.fieldValue && !box.hidden && !box.password,
  );
}

function Value({ box, page }: { box: TextBox; page: PDFPageProxy }): JSX.Element {
  const view = page.getViewport({ scale: 1 });
  const [x1, y1, x2, y2] = view.convertToViewportRectangle(box.rect);
  const [width, height] = [Math.abs(x2 - x1), Math.abs(y2 - y1)];
  const lines = (height - PADDING_POINTS) / (box.defaultAppearanceData.fontSize * LINE_HEIGHT);
  const style = boxStyle({
    x: Math.min(x1, x2) / view.width,
    y: Math.min(y1, y2) / view.height,
    width: width / view.width,
    height: height / view.height,
  });
  return (
    <span
      class={classes('pdf-value', box.multiLine && lines < 0.5 && 'pdf-value-drawn')}
      style={{ ...style, '--box-height': `${height}px` }}
    >
      {box.fieldValue}
    </span>
  );
}

/**
 * What was typed into a form, for screen readers. pdf.js draws nothing in a box for several lines
 * that is under half a line tall, so there it is shown too: a signer must see all that they sign.
 */
export function FormValues({ page }: { page: PDFPageProxy }): JSX.Element {
  const { value: boxes = [] } = useAsync(useCallback(() => filledBoxes(page), [page]));
  return (
    <>
      {boxes.map((box) => (
        <Value key={box.id} box={box} page={page} />
      ))}
    </>
  );
}
