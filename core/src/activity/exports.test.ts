import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { picksCsv } from './exports';

const photo = {
  name: 'a.jpg',
  cameraName: 'DSC_1.NEF',
  selected: true,
  hearted: false,
  comments: [],
};
const rowsOf = (csv) => Papa.parse(csv, { delimiter: ',', newline: '\r\n' }).data;

test('the CSV keeps quotes, commas, lines and any script', () => {
  const comments = [
    { author: 'Zoë', text: 'Say "ja", 请\nwarmer' },
    { author: 'Studio', text: 'Done' },
  ];
  const csv = picksCsv('Zoë', [{ ...photo, comments }]);
  expect(csv.startsWith('\uFEFF')).toBe(true);
  expect(rowsOf(csv)[1]).toEqual([
    'a.jpg',
    'DSC_1.NEF',
    'Zoë',
    'Yes',
    'No',
    'Zoë: Say "ja", 请\nwarmer\nStudio: Done',
  ]);
});

test('no cell can start a spreadsheet formula', () => {
  const formula = fc
    .tuple(
      fc.constantFrom('=', '+', '-', '@', ' =', '\t=', '\n='),
      fc.string({ unit: fc.constantFrom(...'A1(",\n') }),
    )
    .map((pieces) => pieces.join(''));
  fc.assert(
    fc.property(formula, (text) => {
      const [, row] = rowsOf(
        picksCsv(text, [{ ...photo, name: text, comments: [{ author: text, text }] }]),
      );
      expect([row[0], row[2], row[5]]).toEqual([`'${text}`, `'${text}`, `'${text}: ${text}`]);
    }),
    { seed: 1 },
  );
});
