import { toPoints, type Size } from '@glassine/core/signatures/formats/fields';
import type { PlacedAnswer } from '@glassine/core/signatures/formats/placedAnswers';
import { checkmark } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useMemo } from 'preact/hooks';
import { Icon } from '../kit/Icon';
import { pdf as text } from '#words/pdf';
import { InkPicture } from '../signatures/InkPicture';
import { boxStyle } from './boxStyle';
import { fittingPoints } from './letter';

function Answer({ answer, pageSize }: { answer: PlacedAnswer; pageSize: Size }): JSX.Element {
  const { field, by, writing, ink, ticked } = answer;
  const { width, height } = toPoints(field, pageSize);
  const words = writing?.text;
  const points = useMemo(
    () => words && fittingPoints(words, { width, height }),
    [words, width, height],
  );
  const style = { ...boxStyle(field), '--points': points };
  if (ticked !== undefined) {
    return (
      <div
        class="pdf-answer pdf-answer-box"
        style={style}
        role="img"
        aria-label={text.box(ticked, field.label)}
      >
        {ticked && <Icon icon={checkmark} />}
      </div>
    );
  }
  return (
    <div class="pdf-answer" style={style}>
      {ink ? (
        <InkPicture ink={ink} label={by && text.signedBy(by)} />
      ) : (
        <span dir="auto">{words}</span>
      )}
    </div>
  );
}

/** What the sender and earlier signers put on one page, as the signed PDF will show it. */
export function PlacedAnswers({
  answers,
  page,
  pageSize,
}: {
  answers: PlacedAnswer[];
  page: number;
  pageSize: Size;
}): JSX.Element {
  return (
    <>
      {answers
        .filter(({ field }) => field.page === page)
        .map((answer) => (
          <Answer key={answer.field.id} answer={answer} pageSize={pageSize} />
        ))}
    </>
  );
}
