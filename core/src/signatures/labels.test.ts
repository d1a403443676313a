import { expect, it } from 'vitest';
import { printedLabel } from './labels';

/** Sets a line in type 6 points wide, with a checkbox at each #. */
function labelsIn(line: string) {
  const placed = (pattern: RegExp) =>
    [...line.matchAll(pattern)].map(({ 0: text, index }) => ({
      text,
      x: index * 6,
      y: 100,
      width: text.length * 6,
      height: 10,
    }));
  const boxes = placed(/#/g);
  const printed = [
    ...placed(/[^# ]+/g),
    { text: 'Next line', x: 12, y: 114, width: 54, height: 10 },
  ];
  return boxes.map((box) => printedLabel(box, boxes, printed));
}

it.each([
  ['# Agree to privacy policy', ['Agree to privacy policy']],
  ['# Female # Male', ['Female', 'Male']],
  ['May we tag you? # Yes # No', ['Yes', 'No']],
  ['# Print ☐ Web', ['Print']],
  ['# Print        Another column', ['Print']],
  ['Yes # No # If not, say why', [undefined, undefined]],
  ['#        Far away', [undefined]],
  ['# ______', [undefined]],
])('reads “%s” as %j', (line, labels) => {
  expect(labelsIn(line)).toEqual(labels);
});
