import { JpegEmbedder, type PDFDocument } from '@cantoo/pdf-lib';
import { fromBase64, type Base64 } from '../../bytes';
import { SENDER_SEAT } from '../../rules/signatureLimits';
import { certifiedTime } from '../dates';
import type { Signature } from '../formats/evidence';
import type { Signed } from '../formats/placedAnswers';
import { isRemote, type Statement } from '../formats/receipt';
import type { Terms } from '../formats/terms';
import { band, heading, rule, STYLES } from './addedPages';
import {
  factRows,
  foot,
  HEAD_HEIGHT,
  signerHead,
  summary,
  UNDER_SUMMARY,
  type Fact,
} from './certificate';
import { block, COLORS, type Marks } from './marks';
import { addSheet, openSheet, type Faces, type Sheet } from './sheet';

const NOTE_TOP = UNDER_SUMMARY + 182;
const PHOTO_TOP = NOTE_TOP + 62;
const PHOTO_SIDE = 240;
const LEFT_OUT_ROW = 18;
const MARK_HEIGHT = 14;

const VOUCHED =
  'The server vouches only that it received these hashes from the sender’s account, and when. It did not see the signing. The names, the address, any photo and the time of signing are as the sender’s device reported them.';
const UNVOUCHED =
  'This copy was made on the sender’s device before the server had received anything, so it has no receipt and cannot be verified. Ask the sender for the final copy.';

function receiptFacts(signed: Signed | Signature): Fact[] {
  if (!('statement' in signed) || isRemote(signed.statement))
    return [['Received by server', 'Not yet']];
  return [
    ['Received by server', certifiedTime(signed.statement.receivedAt)],
    ['Answers hash', signed.statement.answersHash, STYLES.code],
    ['Receipt key', signed.receipt.publicKey, STYLES.code],
  ];
}

function factsOf(signed: Signed | Signature): Fact[] {
  const { email, minor } = signed.answers.inPerson ?? {};
  const forMinor: Fact[] = minor
    ? [
        ['Signed for', minor],
        ['Signed as', 'The parent or guardian of this minor'],
      ]
    : [];
  return [
    ...forMinor,
    ['Address', email ?? 'Not given'],
    ['Address verified', 'No'],
    ['Signed', `${certifiedTime(signed.signedAt)}, as the device reported it`],
    ['Consent', 'Agreed to sign electronically'],
    ...receiptFacts(signed),
  ];
}

const leftOutFacts = ({ leftOut = [] }: Terms): Fact[] =>
  leftOut.map(({ seat, role }) => [
    'Not signed by',
    role ?? (seat === SENDER_SEAT ? 'The sender' : `Signer ${seat + 1}`),
    { ...STYLES.value, face: 'bold', color: COLORS.warning },
    LEFT_OUT_ROW,
  ]);

/** The photo gives up the room that is `taken` above it. */
async function photoMarks(
  document: PDFDocument,
  sheet: Sheet,
  photo: Base64,
  taken: number,
): Promise<Marks> {
  const jpeg = await JpegEmbedder.for(fromBase64(photo));
  const scale = (PHOTO_SIDE - taken) / Math.max(jpeg.width, jpeg.height);
  const top = PHOTO_TOP + taken;
  const box = band(top + 18, jpeg.height * scale, jpeg.width * scale);
  return [
    ...sheet.text('Photo, attached with the signer’s consent', band(top, 12), STYLES.label),
    ...sheet.picture(await jpeg.embedIntoContext(document.context), box),
  ];
}

/** A page for each person who signed on the sender's device. Without receipts it is provisional. */
export async function addInPersonCertificate(
  document: PDFDocument,
  faces: Faces,
  terms: Terms,
  everyone: (Signed | Signature)[],
  sender: Pick<Statement, 'senderEmail' | 'documentHash'>,
): Promise<void> {
  const leftOut = leftOutFacts(terms);
  const taken = leftOut.length * LEFT_OUT_ROW;
  for (const [index, signed] of everyone.entries()) {
    const sheet = addSheet(document, faces);
    const statement = 'statement' in signed && signed.statement;
    const photo = signed.answers.inPerson?.photo;
    sheet.paint([
      ...heading(
        sheet,
        statement ? 'Certificate of signing' : 'Provisional record of signing',
        terms.title,
      ),
      ...summary(sheet, terms, sender),
      ...signerHead(sheet, terms, signed, 'Signed in person on the sender’s device', UNDER_SUMMARY),
      ...factRows(sheet, factsOf(signed), band(UNDER_SUMMARY + HEAD_HEIGHT, 0)),
      ...rule(NOTE_TOP),
      ...factRows(sheet, leftOut, band(NOTE_TOP + 6, 0)),
      ...sheet.text(statement ? VOUCHED : UNVOUCHED, band(NOTE_TOP + 10 + taken, 30), STYLES.label),
      ...(photo ? await photoMarks(document, sheet, photo, taken) : []),
      ...(statement ? foot(sheet, statement, index + 1, everyone.length) : []),
    ]);
  }
}

/** On every page, so that no page passes for the final one when it is printed alone. */
export function markProvisional(document: PDFDocument, faces: Faces): void {
  for (const page of document.getPages()) {
    const sheet = openSheet(page, faces);
    const strip = { x: 0, y: 0, width: sheet.width, height: MARK_HEIGHT };
    const words = { ...strip, x: sheet.width / 20, width: sheet.width * 0.9 };
    sheet.paint([
      ...block(strip, COLORS.warning),
      ...sheet.text('Provisional · This copy has no receipt yet', words, {
        face: 'bold',
        points: 9,
        color: COLORS.paper,
      }),
    ]);
  }
}
