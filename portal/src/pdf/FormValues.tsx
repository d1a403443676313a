import type { JSX } from 'preact';
import { classes } from '../kit/classes';
import { boxStyle } from './boxStyle';
import type { FormBox } from './formBoxes';

const LINE_HEIGHT = 1.35;
const PADDING_POINTS = 2;

const isTyped = ({ fieldType, fieldValue, hidden, password, isReplaced }: FormBox): boolean =>
  fieldType === 'Tx' && Boolean(fieldValue) && !hidden && !password && !isReplaced;

function Value({ typed, pageHeight }: { typed: FormBox; pageHeight: number }): JSX.Element {
  const height = typed.box.height * pageHeight;
  const lines = (height - PADDING_POINTS) / (typed.defaultAppearanceData.fontSize * LINE_HEIGHT);
  return (
    <span
      class={classes('pdf-value', typed.multiLine && lines < 0.5 && 'pdf-value-drawn')}
      style={{ ...boxStyle(typed.box), '--box-height': `${height}px` }}
    >
      {typed.fieldValue}
    </span>
  );
}

/**
 * What was typed into a form, for screen readers. pdf.js draws nothing in a box for several lines
 * that is under half a line tall, so there it is shown too: a signer must see all that they sign.
 */
export function FormValues({
  boxes,
  pageHeight,
}: {
  boxes: FormBox[];
  pageHeight: number;
}): JSX.Element {
  return (
    <>
      {boxes.filter(isTyped).map((typed) => (
        <Value key={typed.id} typed={typed} pageHeight={pageHeight} />
      ))}
    </>
  );
}
