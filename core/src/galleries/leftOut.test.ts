import { expect, test } from 'vitest';
import { testFile, testFolder, treeOf } from '../../../dev/testing/libraryItems';
import { addItems } from './addItems';
import { EMPTY_ARRANGEMENT, removeFiles } from './arrangement';
import { addLeftOut, leftOutOf, setTakesRaws } from './leftOut';

const shoot = testFolder('Wedding');
const raws = testFolder('RAW', { parentId: shoot.id });
const file = (name: string, time?: string, { id } = shoot) =>
  testFile(name, { parentId: id, record: { name, capturedAt: time && `2027-01-04T${time}:00` } });
const files = [
  file('a.jpg', '09:00'),
  file('A.CR3', '09:00'),
  file('b.HIF', '10:00'),
  file('b.CR3', '10:00', raws),
  file('a.NEF', '11:00', raws),
  file('c.psd', '10:10'),
  file('d.jxl', '10:20'),
  file('Invoice.docx'),
];
const [jpeg, raw] = files;
const library = treeOf([shoot, raws, ...files]);
const gallery = addItems(EMPTY_ARRANGEMENT, library, [shoot]);

const outline = ({ sections }, tree = library) =>
  sections.map(({ fileIds }) => fileIds.map((id) => tree.get(id).name).join(' '));
const listed = (arrangement, tree = library) =>
  leftOutOf(arrangement, tree).map(({ file, reason }) => `${file.name} ${reason}`);

test('a gallery takes each frame’s JPEG, and names all that it leaves out', () => {
  expect(outline(gallery)).toEqual(['a.jpg b.HIF c.psd d.jxl', 'a.NEF']);
  expect(listed(gallery)).toEqual(['A.CR3 raw', 'b.CR3 raw', 'Invoice.docx cannotShow']);
  expect(listed(gallery, treeOf([shoot, raws, ...files, file('late.jpg')]))[0]).toBe(
    'late.jpg notAdded',
  );
  expect(listed(addLeftOut(gallery, library, files))).toEqual([]);
});

test('files that are chosen together are paired too, and a RAW chosen later is taken', () => {
  const chosen = addItems(EMPTY_ARRANGEMENT, library, [jpeg, raw]);
  expect([outline(chosen), listed(chosen)]).toEqual([['a.jpg'], ['A.CR3 raw']]);
  expect(outline(addItems(chosen, library, [jpeg, raw]))).toEqual(['A.CR3 a.jpg']);
});

test('a photo that was removed does not come back as its RAW', () => {
  const fewer = removeFiles(gallery, [jpeg.id]);
  expect(addItems(fewer, library, [shoot])).toEqual(fewer);
});

test('asking for both puts each RAW beside its JPEG, later ones too, and can be taken back', () => {
  const both = setTakesRaws(gallery, library, true);
  expect(outline(both)[0]).toContain('A.CR3 a.jpg b.CR3 b.HIF');
  const later = treeOf([shoot, raws, ...files, file('e.jpg', '12:00'), file('e.CR3', '12:00')]);
  expect(outline(addItems(both, later, [shoot]), later)[0]).toContain('e.CR3 e.jpg');
  expect(setTakesRaws(both, library, false)).toEqual({ ...gallery, takesRaws: false });
});
