import {
  degrees,
  PageSizes,
  PDFDocument,
  rgb,
  StandardFonts,
  type PDFFont,
  type PDFPage,
} from '@cantoo/pdf-lib';
import type { Bytes } from '../bytes';

export interface KitText {
  brand: string;
  title: string;
  facts: { label: string; value: string }[];
  wordsHeading: string;
  words: string[];
  /** Keep digits out of these: the whole page may be pasted back, and numbers order the words. */
  notes: { heading: string; body: string }[];
}

interface Sheet {
  page: PDFPage;
  regular: PDFFont;
  bold: PDFFont;
}

const [WIDTH, HEIGHT] = PageSizes.A4;
const MARGIN = 56;
const INNER = WIDTH - 2 * MARGIN;
const BANNER = 132;
const COLUMNS = 3;
const ROW = 32;

const BLUE = rgb(0.114, 0.306, 0.537);
const PAPER = rgb(0.957, 0.945, 0.925);
const INK = rgb(0.125, 0.114, 0.102);
const MUTED = rgb(0.341, 0.322, 0.294);
const WHITE = rgb(1, 1, 1);
const SKY = rgb(0.553, 0.733, 0.941);

/** A print slipping into its sleeve, from the sleeve's lower left corner. */
function drawMark(page: PDFPage, x: number, y: number): void {
  const print = { x: x + 6, y: y + 18, width: 40, height: 44, rx: 4, ry: 4 };
  page.drawRectangle({ ...print, rotate: degrees(-8), color: WHITE });
  page.drawRectangle({ x, y, width: 58, height: 37, rx: 8, ry: 8, color: SKY, opacity: 0.85 });
}

function drawHead({ page, regular, bold }: Sheet, { brand, title, facts }: KitText): void {
  page.drawRectangle({ x: 0, y: HEIGHT - BANNER, width: WIDTH, height: BANNER, color: BLUE });
  page.drawText(brand, { x: MARGIN, y: HEIGHT - 58, size: 14, font: bold, color: WHITE });
  page.drawText(title, { x: MARGIN, y: HEIGHT - 96, size: 30, font: bold, color: WHITE });
  drawMark(page, WIDTH - MARGIN - 58, HEIGHT - 99);
  facts.forEach(({ label, value }, index) => {
    const y = HEIGHT - BANNER - 40 - index * 22;
    const size = Math.min(12, (INNER - 80) / bold.widthOfTextAtSize(value, 1));
    page.drawText(label, { x: MARGIN, y, size: 12, font: regular, color: MUTED });
    page.drawText(value, { x: MARGIN + 80, y, size, font: bold, color: INK });
  });
}

function drawWords({ page, regular, bold }: Sheet, text: KitText, top: number): void {
  const rows = text.words.length / COLUMNS;
  const height = rows * ROW + 24;
  page.drawText(text.wordsHeading, { x: MARGIN, y: top + 14, size: 16, font: bold, color: INK });
  page.drawRectangle({
    x: MARGIN,
    y: top - height,
    width: INNER,
    height,
    rx: 16,
    ry: 16,
    color: PAPER,
  });
  text.words.forEach((word, index) => {
    const x = MARGIN + 44 + (index % COLUMNS) * (INNER / COLUMNS - 6);
    const y = top - 33 - Math.floor(index / COLUMNS) * ROW;
    const number = `${index + 1}.`;
    const numberX = x - 8 - regular.widthOfTextAtSize(number, 11);
    page.drawText(number, { x: numberX, y, size: 11, font: regular, color: MUTED });
    page.drawText(word, { x, y, size: 15, font: bold, color: INK });
  });
}

function drawNotes({ page, regular, bold }: Sheet, { notes }: KitText, top: number): void {
  const bodyStyle = { size: 11, lineHeight: 16, maxWidth: INNER, font: regular, color: MUTED };
  notes.forEach(({ heading, body }, index) => {
    const y = top - index * 72;
    page.drawText(heading, { x: MARGIN, y, size: 12, font: bold, color: INK });
    page.drawText(body, { x: MARGIN, y: y - 18, ...bodyStyle });
  });
}

/** One A4 page, whose text can be copied and pasted back whole. */
export async function buildKitPdf(text: KitText): Promise<Bytes> {
  const document = await PDFDocument.create();
  document.setTitle(`${text.brand} ${text.title}`);
  const sheet = {
    page: document.addPage(PageSizes.A4),
    regular: await document.embedFont(StandardFonts.Helvetica),
    bold: await document.embedFont(StandardFonts.HelveticaBold),
  };
  drawHead(sheet, text);
  drawWords(sheet, text, HEIGHT - 256);
  drawNotes(sheet, text, HEIGHT - 578);
  return (await document.save()) as Bytes;
}
