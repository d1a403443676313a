import { MAX_LABEL_LENGTH } from '../rules/signatureLimits';
import type { Box } from './formats/fields';

/** A stretch of a page's text. Like the boxes here, it is measured in points from the top left. */
export interface PrintedText extends Box {
  text: string;
}

const WIDEST_GAP = 24;
/** A box printed as a character, in a symbol font's private range too. */
const PRINTED_BOX = /[□○◯☐-☒❏-❒\p{Co}]/u;

const endOf = ({ x, width }: Box): number => x + width;
const centreOf = ({ x, width }: Box): number => x + width / 2;
const fromLeft = (one: Box, other: Box): number => one.x - other.x;

const areInLine = (one: Box, other: Box): boolean =>
  Math.abs(one.y + one.height / 2 - (other.y + other.height / 2)) <
  0.6 * Math.min(one.height, other.height);

/** Cutting may leave half of an emoji. */
export const cutToLabel = (words: string): string =>
  words.length <= MAX_LABEL_LENGTH
    ? words
    : `${words.slice(0, MAX_LABEL_LENGTH - 1).replace(/[\ud800-\udbff]$/, '')}…`;

function wordsAfter(box: Box, next: Box | undefined, line: readonly PrintedText[]): string {
  const limit = next ? centreOf(next) : Infinity;
  let [words, end] = ['', endOf(box)];
  for (const run of line.filter(({ x }) => x > centreOf(box) && x < limit)) {
    if (run.x - end > WIDEST_GAP) break;
    if (endOf(run) > limit) return '';
    // A word that changes font is two runs with next to no gap.
    words += (run.x - end > run.height / 10 ? ' ' : '') + run.text;
    end = endOf(run);
  }
  return words.split(PRINTED_BOX)[0]?.trim() ?? '';
}

/**
 * The words printed after a checkbox. A wrong label is worse than none, so there is none where a
 * line's words may come before their boxes, as in "Yes ☐ No ☐".
 */
export function printedLabel(
  box: Box,
  checkboxes: readonly Box[],
  printed: readonly PrintedText[],
): string | undefined {
  const line = printed.filter((run) => run.text.trim() && areInLine(run, box)).sort(fromLeft);
  const boxes = checkboxes.filter((other) => areInLine(other, box)).sort(fromLeft);
  const before = line.filter(({ x }) => x <= centreOf(boxes[0] ?? box)).map(({ text }) => text);
  if (/\p{L}[^:?]*$/u.test(before.join(' '))) return undefined;
  const words = wordsAfter(
    box,
    boxes.find(({ x }) => x > box.x),
    line,
  );
  return /[\p{L}\p{N}]/u.test(words) ? cutToLabel(words) : undefined;
}
