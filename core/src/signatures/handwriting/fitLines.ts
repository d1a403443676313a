import type { Size } from '../formats/fields';

export const LINE_HEIGHT = 1.2;
export const FIELD_TEXT_POINTS = 11;
const SMALLEST_POINTS = 2;

/** Lines break at spaces, and between Chinese or Japanese characters. */
const PIECES = /[\u2e80-\u9fff]|[^ \u2e80-\u9fff]+ *| +/g;

/** The width of a text at a size of one point. */
type Measure = (text: string) => number;

export function breakLines(text: string, width: number, measure: Measure): string[] {
  const lines: string[] = [];
  let line = '';
  for (const piece of text.match(PIECES) ?? []) {
    if (line && measure((line + piece).trimEnd()) > width) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += piece;
  }
  return [...lines, line.trimEnd()];
}

/** The largest size, up to `largest`, at which all of the text is inside the box. */
export function fitLines(
  text: string,
  box: Size,
  measure: Measure,
  largest: number = FIELD_TEXT_POINTS,
): { lines: string[]; points: number } {
  for (let points = largest; ; points -= 0.5) {
    const lines = breakLines(text, box.width / points, measure);
    const fits =
      lines.length * points * LINE_HEIGHT <= box.height &&
      lines.every((line) => measure(line) * points <= box.width);
    if (fits || points <= SMALLEST_POINTS) return { lines, points };
  }
}
