import path from 'node:path';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createPathMaker, safeName } from './safeNames';

test.each([
  ['IMG_1.jpg', 'IMG_1.jpg'],
  ['.hidden', '.hidden'],
  ['..', '_'],
  ['..\\..\\boot.ini', '.._.._boot.ini'],
  ['C:/Windows', 'C__Windows'],
  ['What? <Final> "v2"*|.tif', 'What_ _Final_ _v2___.tif'],
  ['ends with dots. . ', 'ends with dots'],
  ['nul.jpg', '_nul.jpg'],
  ['COM1', '_COM1'],
  ['console.jpg', 'console.jpg'],
  ['photo\u202egpj.exe', 'photo_gpj.exe'],
  ['Zoe\u0308.jpg', 'Zoë.jpg'],
  [`${'写'.repeat(250)}.jpg`, `${'写'.repeat(78)}.jpg`],
])('%s is saved as %s', (name, saved) => expect(safeName(name)).toBe(saved));

test('no set of names escapes the folder or overwrites itself', () => {
  const pieces = fc.constantFrom(
    '.',
    '..',
    '/',
    '\\',
    ' ',
    'a',
    'A',
    'C:',
    '?',
    '\0',
    'CON',
    ' (2)',
  );
  const name = fc.string({ unit: pieces, maxLength: 3 });
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.array(name, { maxLength: 3 }), name)), (files) => {
      const pathOf = createPathMaker();
      const paths = files.map(([folders, file]) => {
        const resolved = path.win32.resolve('D:\\out', pathOf(folders, file)).toLowerCase();
        expect(resolved.split('\\')).toEqual([
          'd:',
          'out',
          ...[...folders, file].map(() => expect.stringMatching(/[^. ]$/)),
        ]);
        return `${resolved}\\`;
      });
      for (const one of paths)
        expect(paths.filter((other) => other.startsWith(one))).toHaveLength(1);
    }),
    { seed: 7, numRuns: 300 },
  );
});
