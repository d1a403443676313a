import type { PDFDocument } from '@cantoo/pdf-lib';
import { signingDate } from '../dates';
import type { Findings, Signature } from '../formats/evidence';
import { fieldsOfSeat } from '../formats/fields';
import { band, COLUMN, exactly, heading, MARGIN, rule, STYLES, UNDER_HEADING } from './addedPages';
import { clipped, COLORS, inked, type Marks } from './marks';
import { addSheet, type Faces, type Sheet } from './sheet';

const LINE_WIDTH = 230;
const BESIDE_LINE = LINE_WIDTH + 28;
const ROW_HEIGHT = 108;

function signatureRow(sheet: Sheet, { answers, statement }: Signature, top: number): Marks {
  const room = band(top + 8, 66, LINE_WIDTH);
  const beside = { x: MARGIN + BESIDE_LINE, width: COLUMN - BESIDE_LINE, height: 16 };
  const date = signingDate(statement.signedAt, answers.utcOffsetMinutes);
  return [
    ...clipped(room, inked(answers.signature, room, COLORS.ink)),
    ...rule(top + 78, LINE_WIDTH),
    ...sheet.text(answers.name, { ...beside, y: top + 30 }, STYLES.name),
    ...sheet.text(exactly(statement.email), { ...beside, y: top + 48 }, STYLES.value),
    ...sheet.text(`Signed electronically on ${date}`, { ...beside, y: top + 63 }, STYLES.label),
  ];
}

/** Adds a page for those whose signature is nowhere on the document's own pages. */
export function addSignaturePage(
  document: PDFDocument,
  faces: Faces,
  { terms, signatures }: Findings,
): void {
  const unplaced = signatures.filter(
    ({ statement, answers }) =>
      !fieldsOfSeat(terms.fields, statement.seat).some(
        ({ id, kind }) => kind === 'signature' && answers.ticked.includes(id),
      ),
  );
  if (unplaced.length === 0) return;
  const sheet = addSheet(document, faces);
  sheet.paint([
    ...heading(sheet, 'Signatures', terms.title),
    ...unplaced.flatMap((signature, index) =>
      signatureRow(sheet, signature, UNDER_HEADING + index * ROW_HEIGHT),
    ),
  ]);
}
