import {
  degrees,
  drawObject,
  PageSizes,
  setFillingColor,
  StandardFonts,
  type Color,
  type PDFDocument,
  type PDFFont,
  type PDFPage,
  type PDFRef,
} from '@cantoo/pdf-lib';
import type { Box, Size } from '../formats/fields';
import { fitLines, LINE_HEIGHT } from '../handwriting/fitLines';
import { UNITS_PER_EM } from '../handwriting/ink';
import type { Writing } from '../handwriting/writing';
import { fitInk, glyphs, inked, transformed, type Marks } from './marks';
import { addResource, paintOn } from './pageContent';
import { viewOf } from './pageView';
import { unseenText } from './unseenText';

/** How far down its line a baseline sits, in ems. */
const BASELINE = 0.92;

export type Faces = Record<'regular' | 'bold' | 'mono', PDFFont>;

export interface TextStyle {
  face: keyof Faces;
  /** The size, unless the text must be smaller to fit its box. */
  points: number;
  color: Color;
}

/** One page to draw on, whichever way it is turned or cropped. */
export interface Sheet extends Size {
  /** Sets text in a box: at the left, halfway down, on as many lines as it needs. */
  text(writing: Writing | string, box: Box, style: TextStyle): Marks;
  picture(image: PDFRef, box: Box): Marks;
  paint(marks: Marks): void;
}

export const embedFaces = (document: PDFDocument): Faces => ({
  regular: document.embedStandardFont(StandardFonts.Helvetica),
  bold: document.embedStandardFont(StandardFonts.HelveticaBold),
  mono: document.embedStandardFont(StandardFonts.Courier),
});

/** Letter by letter, because the library's own measure allows for kerning that it never applies. */
const widthIn = (font: PDFFont, text: string): number =>
  [...text].reduce((width, letter) => width + font.widthOfTextAtSize(letter, 1), 0);

export function openSheet(page: PDFPage, faces: Faces): Sheet {
  const { matrix, width, height } = viewOf(page);

  function typeset(text: string, box: Box, style: TextStyle): Marks {
    const font = faces[style.face];
    const name = addResource(page, 'Font', font.ref);
    const { lines, points } = fitLines(text, box, (line) => widthIn(font, line), style.points);
    const top = box.y + (box.height - lines.length * LINE_HEIGHT * points) / 2;
    const marks = lines.flatMap((line, index) => {
      const y = top + (index * LINE_HEIGHT + BASELINE) * points;
      return glyphs(font.encodeText(line), name, points, { x: box.x, y });
    });
    return [setFillingColor(style.color), ...marks];
  }

  return {
    width,
    height,
    text(writing, box, style) {
      const { text, ink }: Writing = typeof writing === 'string' ? { text: writing } : writing;
      if (!ink) return typeset(text, box, style);
      const room = fitInk(ink, box, style.points / UNITS_PER_EM);
      return [...inked(ink, room, style.color), ...unseenText(page, text, room)];
    },
    picture: (image, box) =>
      transformed(
        [box.width, 0, 0, -box.height, box.x, box.y + box.height],
        [drawObject(addResource(page, 'XObject', image))],
      ),
    paint: (marks) => paintOn(page, transformed(matrix, marks)),
  };
}

export function addSheet(document: PDFDocument, faces: Faces): Sheet {
  const [width, height] = PageSizes.A4;
  const page = document.addPage([width, height]);
  // A new page would inherit these from the original's page tree.
  page.setCropBox(0, 0, width, height);
  page.setRotation(degrees(0));
  return openSheet(page, faces);
}
