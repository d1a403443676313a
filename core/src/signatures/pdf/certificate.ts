import type { PDFDocument } from '@cantoo/pdf-lib';
import { certifiedTime } from '../dates';
import type { Findings, Signature } from '../formats/evidence';
import type { Box } from '../formats/fields';
import { isRemote, type RemoteStatement, type Statement } from '../formats/receipt';
import type { Signed } from '../formats/placedAnswers';
import { roleOf, type Terms } from '../formats/terms';
import type { Writing } from '../handwriting/writing';
import { band, COLUMN, exactly, heading, MARGIN, rule, STYLES, UNDER_HEADING } from './addedPages';
import { block, clipped, COLORS, inked, type Marks } from './marks';
import { addSheet, type Faces, type Sheet, type TextStyle } from './sheet';

const SIGNERS_PER_PAGE = 3;
const ROW = 12.5;
/** Two lines, which a browser's name for itself nearly always takes. */
const BROWSER_ROW = 22;
const LABEL_WIDTH = 96;
const PADDING = 12;
const SUMMARY_HEIGHT = 5 * ROW + 2 * PADDING;
export const UNDER_SUMMARY = UNDER_HEADING + SUMMARY_HEIGHT;
export const HEAD_HEIGHT = 62;
const SIGNER_HEIGHT = 182;
const SIGNATURE_WIDTH = 150;
const FOOT = 776;

export type Fact = [label: string, value: string | Writing, style?: TextStyle, height?: number];

export function factRows(sheet: Sheet, facts: Fact[], { x, y, width }: Omit<Box, 'height'>): Marks {
  let top = y;
  return facts.flatMap(([label, value, style = STYLES.value, height = ROW]) => {
    const row = { y: top, height };
    top += height;
    return [
      ...sheet.text(label, { ...row, x, width: LABEL_WIDTH }, STYLES.label),
      ...sheet.text(
        typeof value === 'string' ? exactly(value) : value,
        { ...row, x: x + LABEL_WIDTH, width: width - LABEL_WIDTH },
        style,
      ),
    ];
  });
}

export function summary(
  sheet: Sheet,
  terms: Terms,
  statement: Pick<Statement, 'senderEmail' | 'documentHash'>,
): Marks {
  const facts: Fact[] = [
    [terms.inPerson ? 'Sender' : 'Sent by', statement.senderEmail],
    ['Pages of original', String(terms.pageCount)],
    ['Request', terms.requestId, STYLES.code],
    ['Original, SHA-256', terms.fileHash, STYLES.code],
    ['Document hash', statement.documentHash, STYLES.code],
  ];
  const inside = { x: MARGIN + PADDING, y: UNDER_HEADING + PADDING, width: COLUMN - 2 * PADDING };
  return [
    ...block(band(UNDER_HEADING, SUMMARY_HEIGHT), COLORS.paper),
    ...factRows(sheet, facts, inside),
  ];
}

const proofOf = ({ confirmedAt }: RemoteStatement): string =>
  confirmedAt === null
    ? 'By signing in to the sender’s account'
    : `By an emailed code, ${certifiedTime(confirmedAt)}`;

/** The name over one more line, with the signature beside them. */
export function signerHead(
  sheet: Sheet,
  terms: Terms,
  { seat, answers }: Signed,
  line: string,
  top: number,
): Marks {
  const nameWidth = COLUMN - SIGNATURE_WIDTH - PADDING;
  const room = {
    x: MARGIN + COLUMN - SIGNATURE_WIDTH,
    y: top + 12,
    width: SIGNATURE_WIDTH,
    height: 46,
  };
  const role = roleOf(terms, seat);
  return [
    ...(role ? sheet.text(role, band(top + 7, 12, nameWidth), STYLES.label) : []),
    ...sheet.text(answers.name, band(top + 18, 18, nameWidth), STYLES.name),
    ...sheet.text(exactly(line), band(top + 36, 14, nameWidth), STYLES.value),
    ...clipped(room, inked(answers.signature, room, COLORS.ink)),
  ];
}

function signer(sheet: Sheet, terms: Terms, signature: Signature, top: number): Marks {
  const { statement, receipt } = signature;
  if (!isRemote(statement)) return [];
  const facts: Fact[] = [
    ['Address verified', proofOf(statement)],
    ['Sent', certifiedTime(statement.sentAt)],
    ['Viewed', certifiedTime(statement.viewedAt)],
    ['Signed', `${certifiedTime(statement.signedAt)}, having agreed to sign electronically`],
    ['IP address', statement.ipAddress],
    ['Browser', statement.browser, STYLES.small, BROWSER_ROW],
    ['Answers hash', statement.answersHash, STYLES.code],
    ['Receipt key', receipt.publicKey, STYLES.code],
  ];
  return [
    ...signerHead(sheet, terms, signature, statement.email, top),
    ...factRows(sheet, facts, band(top + HEAD_HEIGHT, 0)),
    ...rule(top + SIGNER_HEIGHT),
  ];
}

export function foot(sheet: Sheet, statement: Statement, page: number, pages: number): Marks {
  const since = isRemote(statement) ? 'it was signed' : 'the server received it';
  const words =
    `This PDF carries the original, each signer’s answers and their receipts. To check that ` +
    `nothing has changed since ${since}, open ${exactly(statement.service)}/verify and choose it there.`;
  return [
    ...sheet.text(words, band(FOOT, 24), STYLES.label),
    ...sheet.text(
      `Glassine · Certificate page ${page} of ${pages}`,
      band(FOOT + 26, 12),
      STYLES.label,
    ),
  ];
}

/** Ends the document with who signed, when, from where, and the hashes that tie it all together. */
export function addCertificate(
  document: PDFDocument,
  faces: Faces,
  { terms, signatures }: Findings,
): void {
  const pages = Math.ceil(signatures.length / SIGNERS_PER_PAGE);
  signatures.forEach(({ statement }, first) => {
    if (first % SIGNERS_PER_PAGE !== 0) return;
    const sheet = addSheet(document, faces);
    sheet.paint([
      ...heading(sheet, 'Certificate of signing', terms.title),
      ...summary(sheet, terms, statement),
      ...signatures
        .slice(first, first + SIGNERS_PER_PAGE)
        .flatMap((signature, row) =>
          signer(sheet, terms, signature, UNDER_SUMMARY + row * SIGNER_HEIGHT),
        ),
      ...foot(sheet, statement, first / SIGNERS_PER_PAGE + 1, pages),
    ]);
  });
}
