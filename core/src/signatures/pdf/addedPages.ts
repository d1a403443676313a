import { PageSizes } from '@cantoo/pdf-lib';
import type { Box } from '../formats/fields';
import { needsLettering, type Writing } from '../handwriting/writing';
import { block, COLORS, type Marks } from './marks';
import type { Sheet, TextStyle } from './sheet';

// What the signature page and the certificate have in common.

export const MARGIN = 52;
export const COLUMN = PageSizes.A4[0] - 2 * MARGIN;
export const UNDER_HEADING = 132;

export const STYLES = {
  heading: { face: 'bold', points: 22, color: COLORS.text },
  title: { face: 'regular', points: 13, color: COLORS.muted },
  // Not bold, since a name in another script is lettered in one weight.
  name: { face: 'regular', points: 13, color: COLORS.text },
  value: { face: 'regular', points: 9, color: COLORS.text },
  small: { face: 'regular', points: 8, color: COLORS.text },
  label: { face: 'regular', points: 9, color: COLORS.muted },
  code: { face: 'mono', points: 8, color: COLORS.text },
} satisfies Record<string, TextStyle>;

/** A box from the left margin, across the page unless given a width. */
export const band = (y: number, height: number, width = COLUMN): Box => ({
  x: MARGIN,
  y,
  width,
  height,
});

export const rule = (y: number, width = COLUMN): Marks => block(band(y, 0.6, width), COLORS.rule);

/** A receipt's words have no lettering, so other scripts are spelt out as in a web address. */
export const exactly = (text: string): string => (needsLettering(text) ? encodeURI(text) : text);

export const heading = (sheet: Sheet, words: string, title: Writing): Marks => [
  ...block({ x: 0, y: 0, width: sheet.width, height: 8 }, COLORS.ink),
  ...sheet.text(words, band(56, 28), STYLES.heading),
  ...sheet.text(title, band(86, 24), STYLES.title),
];
