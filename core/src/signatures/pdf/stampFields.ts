import type { PDFDocument } from '@cantoo/pdf-lib';
import { toPoints, type Box } from '../formats/fields';
import type { PlacedAnswer } from '../formats/placedAnswers';
import { FIELD_TEXT_POINTS } from '../handwriting/fitLines';
import { checkbox, clipped, COLORS, inked, type Marks } from './marks';
import { openSheet, type Faces, type Sheet, type TextStyle } from './sheet';

const ANSWER: TextStyle = { face: 'regular', points: FIELD_TEXT_POINTS, color: COLORS.text };

function answerMarks(sheet: Sheet, { writing, ink, ticked }: PlacedAnswer, box: Box): Marks {
  if (writing) return sheet.text(writing, box, ANSWER);
  if (ink) return inked(ink, box, COLORS.ink);
  return ticked === undefined ? [] : checkbox(box, ticked);
}

/** Each answer is clipped to its box, so that it can hide nothing else. */
export function stampFields(document: PDFDocument, faces: Faces, answers: PlacedAnswer[]): void {
  for (const index of new Set(answers.map(({ field }) => field.page))) {
    const sheet = openSheet(document.getPage(index), faces);
    const marks = answers.flatMap((answer) => {
      if (answer.field.page !== index) return [];
      const box = toPoints(answer.field, sheet);
      return clipped(box, answerMarks(sheet, answer, box));
    });
    sheet.paint(marks);
  }
}
