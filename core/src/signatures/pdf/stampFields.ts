import type { PDFDocument } from '@cantoo/pdf-lib';
import { signingDate } from '../dates';
import type { Findings, Signature } from '../formats/evidence';
import { toPoints, type Box, type Field } from '../formats/fields';
import { FIELD_TEXT_POINTS } from '../handwriting/fitLines';
import { checkbox, clipped, COLORS, inked, type Marks } from './marks';
import { openSheet, type Faces, type Sheet, type TextStyle } from './sheet';

const ANSWER: TextStyle = { face: 'regular', points: FIELD_TEXT_POINTS, color: COLORS.text };

function answerMarks(
  sheet: Sheet,
  field: Field,
  box: Box,
  { answers, statement }: Signature,
): Marks {
  const ticked = answers.ticked.includes(field.id);
  const text = answers.texts[field.id];
  switch (field.kind) {
    case 'signature':
    case 'initials':
      return ticked ? inked(answers[field.kind], box, COLORS.ink) : [];
    case 'name':
      return sheet.text(answers.name, box, ANSWER);
    case 'date':
      return sheet.text(signingDate(statement.signedAt, answers.utcOffsetMinutes), box, ANSWER);
    case 'text':
      return text ? sheet.text(text, box, ANSWER) : [];
    case 'checkbox':
      return checkbox(box, ticked);
  }
}

/** Each field takes its own signer's answer, clipped to its box so that it can hide nothing else. */
export function stampFields(
  document: PDFDocument,
  faces: Faces,
  { terms, signatures }: Findings,
): void {
  for (const index of new Set(terms.fields.map(({ page }) => page))) {
    const sheet = openSheet(document.getPage(index), faces);
    const marks = terms.fields.flatMap((field) => {
      const signature = signatures.find(({ statement }) => statement.seat === field.seat);
      if (field.page !== index || !signature) return [];
      const box = toPoints(field, sheet);
      return clipped(box, answerMarks(sheet, field, box, signature));
    });
    sheet.paint(marks);
  }
}
