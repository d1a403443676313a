import type { PDFDocument } from '@cantoo/pdf-lib';
import { signingDate } from '../dates';
import { fieldsOfSeat } from '../formats/fields';
import type { Signed } from '../formats/placedAnswers';
import type { Terms } from '../formats/terms';
import { band, COLUMN, exactly, heading, MARGIN, rule, STYLES, UNDER_HEADING } from './addedPages';
import { clipped, COLORS, inked, type Marks } from './marks';
import { addSheet, type Faces, type Sheet } from './sheet';

const LINE_WIDTH = 230;
const BESIDE_LINE = LINE_WIDTH + 28;
const ROW_HEIGHT = 108;
const GUARDIAN_WIDTH = 90;

function signatureRow(
  sheet: Sheet,
  terms: Terms,
  { seat, answers, signedAt }: Signed,
  top: number,
): Marks {
  const room = band(top + 8, 66, LINE_WIDTH);
  const beside = { x: MARGIN + BESIDE_LINE, width: COLUMN - BESIDE_LINE, height: 16 };
  const { email = '', role } = terms.signers.find((signer) => signer.seat === seat) ?? {};
  const { minor, email: given = email } = answers.inPerson ?? {};
  const date = signingDate(signedAt, answers.utcOffsetMinutes);
  const under = band(top + 82, 14, COLUMN - GUARDIAN_WIDTH);
  return [
    ...clipped(room, inked(answers.signature, room, COLORS.ink)),
    ...rule(top + 78, LINE_WIDTH),
    ...(role ? sheet.text(role, { ...beside, y: top + 14 }, STYLES.label) : []),
    ...sheet.text(answers.name, { ...beside, y: top + 30 }, STYLES.name),
    ...sheet.text(exactly(given), { ...beside, y: top + 48 }, STYLES.value),
    ...sheet.text(`Signed electronically on ${date}`, { ...beside, y: top + 63 }, STYLES.label),
    ...(minor ? sheet.text('Parent or guardian of', under, STYLES.label) : []),
    ...(minor ? sheet.text(minor, { ...under, x: MARGIN + GUARDIAN_WIDTH }, STYLES.value) : []),
  ];
}

/**
 * Adds a page for those whose signature is nowhere on the document's own pages, and for guardians,
 * since those pages do not say for whom they signed.
 */
export function addSignaturePage(
  document: PDFDocument,
  faces: Faces,
  terms: Terms,
  signed: Signed[],
): void {
  const unplaced = signed.filter(
    ({ seat, answers }) =>
      answers.inPerson?.minor ??
      !fieldsOfSeat(terms.fields, seat).some(
        ({ id, kind }) => kind === 'signature' && answers.ticked.includes(id),
      ),
  );
  if (unplaced.length === 0) return;
  const sheet = addSheet(document, faces);
  sheet.paint([
    ...heading(sheet, 'Signatures', terms.title),
    ...unplaced.flatMap((each, index) =>
      signatureRow(sheet, terms, each, UNDER_HEADING + index * ROW_HEIGHT),
    ),
  ]);
}
