import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Ledger } from './ledger';

const awkward = fc.constantFrom(
  'a',
  'A',
  'ß',
  'SS',
  '?',
  '_',
  '.',
  ' ',
  ' (2)',
  '/',
  'é',
  'e\u0301',
  '\ud83d',
  '~',
);
const names = fc.array(
  fc.oneof(fc.string({ unit: awkward, maxLength: 4 }), fc.string({ unit: 'binary' })),
  { maxLength: 40 },
);

test('every name gets a path of its own inside the export, and keeps it in the next run', () => {
  const holds = fc.asyncProperty(names, names, async (first, later) => {
    let saved = [];
    const save = (ledger, prefix, all) =>
      all.map((name, index) => {
        const id = prefix + index;
        ledger.record(id, ledger.place({ id, parentId: null, name }, 'file'));
        return ledger.pathOf(id);
      });
    const ledger = new Ledger([], async (page) => void (saved = page));
    const earlier = save(ledger, 'first', first);
    await ledger.commit();

    const resumed = new Ledger(saved, async () => {});
    const paths = [...save(resumed, 'later', later), ...earlier];
    expect(save(resumed, 'first', first)).toEqual(earlier);
    expect(new Set(paths.map((path) => path.toUpperCase().normalize('NFD'))).size).toBe(
      paths.length,
    );
    for (const path of paths) {
      expect(path).toMatch(/^[^./\\][^/\\]*$/);
      expect(decodeURIComponent(encodeURIComponent(path))).toBe(path);
    }
  });
  return fc.assert(holds, { seed: 22, numRuns: 300 });
});
