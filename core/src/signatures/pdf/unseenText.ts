import { PDFHexString, type PDFContext, type PDFPage, type PDFRef } from '@cantoo/pdf-lib';
import type { Box } from '../formats/fields';
import { glyphs, type Marks } from './marks';
import { addResource } from './pageContent';
import { seenOrder } from './seenOrder';

const GLYPH_WIDTH = 500;
const EM = 1000;

const codeOf = (index: number): string => index.toString(16).padStart(2, '0');

/** Without the byte order mark. */
const utf16 = (letter: string): string => PDFHexString.fromText(letter).asString().slice(4);

/** A face whose glyphs draw nothing, and stand for these letters. */
function blankFont(context: PDFContext, letters: string[]): PDFRef {
  const meanings = [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <00> <ff> endcodespacerange',
    ...letters.map(
      (letter, index) => `1 beginbfchar <${codeOf(index)}> <${utf16(letter)}> endbfchar`,
    ),
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ];
  return context.register(
    context.obj({
      Type: 'Font',
      Subtype: 'Type3',
      FontBBox: [0, 0, GLYPH_WIDTH, EM],
      FontMatrix: [1 / EM, 0, 0, 1 / EM, 0, 0],
      CharProcs: { blank: context.register(context.stream(`${GLYPH_WIDTH} 0 d0`)) },
      Encoding: { Differences: [0, ...letters.map(() => 'blank')] },
      FirstChar: 0,
      LastChar: letters.length - 1,
      Widths: letters.map(() => GLYPH_WIDTH),
      ToUnicode: context.register(context.stream(meanings.join('\n'))),
    }),
  );
}

/** Lays the words over their lettering, so that they can be searched for and copied. */
export function unseenText(page: PDFPage, text: string, box: Box): Marks {
  // A PDF holds letters in the order that they are seen.
  const letters = [...seenOrder(text)];
  const font = addResource(page, 'Font', blankFont(page.doc.context, letters));
  const codes = PDFHexString.of(letters.map((_, index) => codeOf(index)).join(''));
  const stretch = (box.width * EM) / (letters.length * GLYPH_WIDTH * box.height);
  return glyphs(codes, font, box.height, { x: box.x, y: box.y + 0.8 * box.height }, stretch);
}
