import {
  PageSizes,
  PDFDocument,
  rgb,
  StandardFonts,
  type PDFFont,
  type PDFPage,
} from '@cantoo/pdf-lib';
import type { Bytes } from '@glassine/core/bytes';
import type { Field, FieldKind } from '@glassine/core/signatures/formats/fields';
import { PREFILL_SEAT, SENDER_SEAT } from '@glassine/core/rules/signatureLimits';

const [WIDTH, HEIGHT] = PageSizes.A4;
const MARGIN = 64;
const COLUMN = 210;
const RIGHT = WIDTH - MARGIN - COLUMN;
const SIGNATURE_LINE = 690;
const DETAIL_LINE = 750;
const TEXT = rgb(0.13, 0.11, 0.1);
const FAINT = rgb(0.44, 0.41, 0.37);

const CLAUSES = [
  [
    'Permission',
    'I give the Photographer permission to use the photographs taken of me at this session in print and online, for editorial work, advertising and the Photographer’s own portfolio.',
  ],
  [
    'Ownership',
    'The photographs, and the copyright in them, belong to the Photographer. I may share the finished pictures for personal use, with a credit to the studio.',
  ],
  [
    'Retouching',
    'The photographs may be cropped, graded and retouched, but not altered in a way that is misleading or unkind to me.',
  ],
  [
    'Fee',
    'I have received the fee that we agreed, and no further payment is due for the uses described here.',
  ],
  [
    'Agreement',
    'I am eighteen or older, or my parent or guardian signs with me. I have read this document and understand it.',
  ],
] as const;

const BOOKING_CLAUSES = [
  ['The day', 'The Photographer will cover the wedding on'],
  ['The venue', 'The ceremony and the reception take place at'],
  ['Fee', 'A third is due on signing. The whole fee is'],
  [
    'Delivery',
    'The finished photographs are delivered in a private gallery within six weeks of the day.',
  ],
  [
    'Cancelling',
    'The couple may cancel up to ninety days before, and then lose only what was due on signing.',
  ],
] as const;

interface Wording {
  clauses: readonly (readonly [heading: string, words: string])[];
  /** Under the second signature's line. */
  second: string;
}

function drawPage(
  page: PDFPage,
  title: string,
  { clauses, second }: Wording,
  fonts: Record<'serif' | 'body' | 'bold', PDFFont>,
): void {
  const put = (
    text: string,
    x: number,
    top: number,
    size: number,
    font = fonts.body,
    color = TEXT,
  ): void =>
    page.drawText(text, {
      x,
      y: HEIGHT - top,
      size,
      font,
      color,
      maxWidth: WIDTH - 2 * MARGIN,
      lineHeight: 17,
    });
  const line = (caption: string, x: number, top: number): void => {
    const y = HEIGHT - top;
    page.drawLine({ start: { x, y }, end: { x: x + COLUMN, y }, thickness: 0.75, color: FAINT });
    put(caption, x, top + 14, 9, fonts.body, FAINT);
  };

  put(title, MARGIN, 112, 40, fonts.serif);
  clauses.forEach(([heading, words], index) => {
    put(`${index + 1}. ${heading}`, MARGIN, 172 + index * 82, 12, fonts.bold);
    put(words, MARGIN, 192 + index * 82, 11.5);
  });
  put('The studio may tag me when it shares the pictures.', MARGIN + 26, 588, 11.5);
  line('Signature', MARGIN, SIGNATURE_LINE);
  line(second, RIGHT, SIGNATURE_LINE);
  line('Name', MARGIN, DETAIL_LINE);
  line('Date', RIGHT, DETAIL_LINE);
}

/** A short agreement, repeated on each page. The same title gives the same bytes. */
export async function drawAgreement(
  title = 'Model release',
  pages = 1,
  wording: Wording = { clauses: CLAUSES, second: 'For the studio' },
): Promise<Bytes> {
  const document = await PDFDocument.create({ updateMetadata: false });
  const fonts = {
    serif: document.embedStandardFont(StandardFonts.TimesRoman),
    body: document.embedStandardFont(StandardFonts.Helvetica),
    bold: document.embedStandardFont(StandardFonts.HelveticaBold),
  };
  for (let page = 0; page < pages; page++)
    drawPage(document.addPage(PageSizes.A4), title, wording, fonts);
  return (await document.save()) as Bytes;
}

function fieldAt(
  kind: FieldKind,
  seat: number,
  x: number,
  bottom: number,
  width: number,
  height: number,
): Field {
  const box = {
    x: x / WIDTH,
    y: (bottom - height) / HEIGHT,
    width: width / WIDTH,
    height: height / HEIGHT,
  };
  return { id: crypto.randomUUID(), kind, seat, page: 0, ...box, required: kind !== 'checkbox' };
}

/** The first signer's fields, on the lines of `drawAgreement`. */
export const agreementFields = (): Field[] => [
  { ...fieldAt('checkbox', 0, MARGIN, 592, 16, 16), label: 'The studio may tag me' },
  fieldAt('signature', 0, MARGIN, SIGNATURE_LINE, COLUMN, 68),
  fieldAt('name', 0, MARGIN, DETAIL_LINE, COLUMN, 24),
  fieldAt('date', 0, RIGHT, DETAIL_LINE, COLUMN, 24),
];

export const countersignatureField = (): Field =>
  fieldAt('signature', SENDER_SEAT, RIGHT, SIGNATURE_LINE, COLUMN, 68);

export const drawBooking = (): Promise<Bytes> =>
  drawAgreement('Wedding booking', 1, { clauses: BOOKING_CLAUSES, second: 'Signature' });

/** For two signers of `drawBooking`, after the three that the sender fills in. */
export const bookingFields = (): Field[] => [
  ...(
    [
      ['Wedding date', 'date'],
      ['Venue', 'text'],
      ['Fee', 'amount'],
    ] as const
  ).map(([label, format], index) => ({
    ...fieldAt('text', PREFILL_SEAT, RIGHT - 14, 199 + index * 82, COLUMN, 22),
    label,
    format,
  })),
  ...agreementFields(),
  { ...countersignatureField(), seat: 1 },
];

/** The same PDF with a line added to its first page. */
export async function withEditedPage(bytes: Uint8Array): Promise<Bytes> {
  const document = await PDFDocument.load(bytes, { updateMetadata: false });
  document.getPage(0).drawText('The fee is waived.', { x: MARGIN, y: 40, size: 11 });
  return (await document.save()) as Bytes;
}
