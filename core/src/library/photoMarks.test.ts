import { expect, test } from 'vitest';
import { testFile } from '../../../dev/testing/libraryItems';
import { partedRecords } from './item';
import { marksOf } from './photoMarks';

const starred = (name: string, stars?: number, originalName = name) =>
  testFile(name, {
    studio: { originalName, factsVersion: 1, marks: stars ? { stars } : undefined },
  });

const starsIn = (...files) => files.map((file) => marksOf({ children: () => files }, file).stars);

test('a sidecar’s marks replace its photo’s, whatever the case of its name', () => {
  expect(starsIn(starred('IMG_1.CR3', 1), starred('img_1.XMP', 4))).toEqual([4, undefined]);
  expect(starsIn(starred('a.NEF'), starred('a.NEF.xmp', 2), starred('a.xmp', 3))[0]).toBe(2);
  expect(starsIn(starred('a.jpg', 1), starred('a.xmp', 5))[0]).toBe(5);
});

test('stars cleared in the catalogue are gone, but a sidecar not yet read hides none', () => {
  expect(starsIn(starred('a.CR3', 1), starred('a.xmp'))[0]).toBeUndefined();
  expect(starsIn(starred('a.CR3', 1), testFile('a.xmp'))[0]).toBe(1);
});

test('a JPEG borrows the sidecar of its RAW only if it has no marks of its own', () => {
  expect(starsIn(starred('a.jpg'), starred('a.CR3'), starred('a.xmp', 3))[0]).toBe(3);
  expect(starsIn(starred('a.jpg', 5), starred('a.CR3'), starred('a.xmp', 3))[0]).toBe(5);
});

test('a renamed photo keeps its sidecar, and a namesake does not take it', () => {
  const [renamed, namesake] = [starred('Kiss.CR3', 0, 'a.CR3'), starred('a (2).CR3', 1, 'a.CR3')];
  expect(starsIn(renamed, namesake, starred('a.xmp', 4))).toEqual([4, 1, undefined]);
});

test('a sidecar that is uploaded again replaces the first, unless a namesake came with it', () => {
  const first = [starred('a.CR3'), starred('a.xmp', 2)];
  const again = starred('a (2).xmp', 5, 'a.xmp');
  expect(starsIn(...first, again)[0]).toBe(5);
  expect(starsIn(starred('a (2).CR3', 0, 'a.CR3'), ...first, again).slice(0, 2)).toEqual([5, 2]);
});

test('marks and a RAW’s name are never written into the record that links read', () => {
  const marks = { stars: 2, keywords: ['mother-in-law'] };
  const exportedFrom = { name: 'DSC_1.NEF' };
  expect(partedRecords({ record: { name: 'a.jpg', marks, exportedFrom } })).toEqual({
    record: { name: 'a.jpg' },
    studio: { marks, exportedFrom },
  });
});
