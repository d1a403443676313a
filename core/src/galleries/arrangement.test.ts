import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { testFile, testFolder, treeOf } from '../../../dev/testing/libraryItems';
import { addItems } from './addItems';
import {
  EMPTY_ARRANGEMENT,
  NO_SECTION,
  ORDERS,
  fileIdsOf,
  moveOnto,
  moveToSection,
  orderBy,
  photoIdOf,
  removeFiles,
  renameSection,
  restore,
  shiftSection,
  swapFiles,
  type Arrangement,
} from './arrangement';

const shoot = testFolder('Wedding');
const [day10, day2] = ['Day 10', 'Day 2'].map((name) => testFolder(name, { parentId: shoot.id }));
const party = testFolder('Party', { parentId: day2!.id });
const photo = (name: string, parentId: string, time: string) =>
  testFile(name, { parentId, record: { name, capturedAt: `2027-01-04T${time}:00` } });
const [a, b, c, d, e, retouched] = [
  photo('IMG_10.jpg', shoot.id, '09:00'),
  photo('IMG_2.jpg', shoot.id, '10:00'),
  photo('c.jpg', day2!.id, '11:00'),
  photo('d.jpg', party.id, '12:00'),
  photo('e.jpg', day10!.id, '13:00'),
  testFile('Final.jpg', { record: { name: 'Final.jpg', capturedAt: '2027-01-04T09:00:00' } }),
];
const sidecar = testFile('IMG_2.xmp', { parentId: shoot.id });
const library = treeOf([shoot, day10!, day2!, party, a, b, c, d, e, retouched, sidecar]);
const whole = addItems(EMPTY_ARRANGEMENT, library, [shoot]);

const outline = ({ sections }: Arrangement) =>
  sections.map(
    ({ name, fileIds }) => `${name}: ${fileIds.map((id) => library.get(id)?.name).join(' ')}`,
  );

describe('adding', () => {
  test('a folder’s subfolders become sections, and its sidecars stay out', () => {
    expect(outline(whole)).toEqual([
      ': IMG_10.jpg IMG_2.jpg',
      'Day 2: c.jpg',
      'Day 2 · Party: d.jpg',
      'Day 10: e.jpg',
    ]);
  });

  test.each([
    [
      ['Getting ready', 'Ceremony'],
      ['Getting ready', 'Ceremony'],
    ],
    [
      ['2 The day', '1 Highlights'],
      ['Highlights', 'The day'],
    ],
  ])('sections follow the day, unless their folders are numbered: %s', (asShot, expected) => {
    const folders = asShot.map((name) => testFolder(name, { parentId: shoot.id }));
    const photos = folders.map(({ id }, hour) => photo('a.jpg', id, `1${hour}:00`));
    const { sections } = addItems(EMPTY_ARRANGEMENT, treeOf([shoot, ...folders, ...photos]), [
      shoot,
    ]);
    expect(sections.map(({ name }) => name)).toEqual(expected);
  });

  test('the same folder again brings only what is new, into the same sections', () => {
    const earlier = addItems(EMPTY_ARRANGEMENT, treeOf([shoot, day10, day2, party, b, c, d, e]), [
      shoot,
    ]);
    expect(addItems(earlier, library, [shoot])).toEqual(whole);
  });

  test('what was removed or replaced returns only when it is asked for', () => {
    const pairs = [{ oldFileId: a.id, newFileId: retouched.id }];
    const edited = orderBy(swapFiles(removeFiles(whole, [b.id]), library, pairs), library, 'name');
    const first = (...given) => outline(addItems(edited, library, ...given))[0];
    expect(first([shoot])).toBe(': Final.jpg');
    expect(first([b])).toBe(': Final.jpg IMG_2.jpg');
    expect(first([shoot], [])).toBe(': Final.jpg IMG_2.jpg IMG_10.jpg');
  });

  test('a further folder becomes a section of its own', () => {
    const first = addItems(EMPTY_ARRANGEMENT, library, [a]);
    expect(outline(addItems(first, library, [day10!]))).toEqual([': IMG_10.jpg', 'Day 10: e.jpg']);
  });
});

test('names are ordered as people count', () => {
  expect(outline(orderBy(whole, library, 'name'))[0]).toBe(': IMG_2.jpg IMG_10.jpg');
});

test('moving by hand reaches the first place and the last, and later additions keep it', () => {
  const moved = moveOnto(moveOnto(whole, [c.id], a.id), [b.id], e.id);
  expect(outline(addItems(moved, library, [retouched]))).toEqual([
    ': c.jpg IMG_10.jpg Final.jpg',
    'Day 2 · Party: d.jpg',
    'Day 10: e.jpg IMG_2.jpg',
  ]);
});

test('a replacement keeps its place, and stops the sorting only if that would move it', () => {
  const pairs = [{ oldFileId: a.id, newFileId: retouched.id }];
  expect(swapFiles(whole, library, pairs).order).toBe('captured');
  const swapped = swapFiles(orderBy(whole, library, 'name'), library, pairs);
  expect([swapped.order, outline(swapped)[0]]).toEqual(['manual', ': IMG_2.jpg Final.jpg']);
});

test('Undo brings removed photos back to their places, and keeps what was added since', () => {
  const later = addItems(removeFiles(whole, [a.id, c.id]), library, [retouched]);
  expect(outline(restore(later, whole)).slice(0, 2)).toEqual([
    ': IMG_10.jpg IMG_2.jpg Final.jpg',
    'Day 2: c.jpg',
  ]);
});

test('no run of moves loses or doubles a file, or breaks the sections', () => {
  const everyId = fileIdsOf(whole);
  const ids = fc.subarray([...everyId, retouched.id]);
  const name = fc.constantFrom(NO_SECTION, 'Day 2', 'Day 10', 'New');
  const step = fc.oneof(
    fc
      .tuple(ids, fc.constantFrom(...everyId, retouched.id))
      .map((given) => (now: Arrangement) => moveOnto(now, ...given)),
    fc.tuple(ids, name).map((given) => (now: Arrangement) => moveToSection(now, library, ...given)),
    fc.tuple(name, name).map((given) => (now: Arrangement) => renameSection(now, ...given)),
    fc
      .tuple(name, fc.constantFrom(-1, 1))
      .map((given) => (now: Arrangement) => shiftSection(now, ...given)),
    fc.constantFrom(...ORDERS).map((order) => (now: Arrangement) => orderBy(now, library, order)),
  );
  const staysWhole = fc.property(fc.array(step), (steps) => {
    const result = steps.reduce((now, change) => change(now), whole);
    const names = result.sections.map((section) => section.name);
    expect(fileIdsOf(result).sort()).toEqual([...everyId].sort());
    expect(new Set(names).size).toBe(names.length);
    expect(names.indexOf(NO_SECTION)).toBeLessThan(1);
    expect(result.sections.every(({ fileIds }) => fileIds.length > 0)).toBe(true);
  });
  fc.assert(staysWhole, { seed: 7, numRuns: 500 });
});

test('a section keeps its id through a rename and its Undo, and one that joins another takes that one’s', () => {
  const saved = { ...whole, sections: whole.sections.map((one, at) => ({ ...one, id: `s${at}` })) };
  const idsOf = ({ sections }) => sections.map(({ id, name }) => `${id} ${name}`);
  const renamed = renameSection(saved, 'Day 2', 'Sunday');
  expect(idsOf(renamed)[1]).toBe('s1 Sunday');
  const added = moveToSection(
    addItems(renamed, library, [retouched]),
    library,
    [retouched.id],
    'Sunday',
  );
  expect(idsOf(restore(added, saved))).toEqual(idsOf(saved));
  expect(idsOf(renameSection(saved, 'Day 2', 'Day 10'))).toEqual([
    's0 ',
    's3 Day 10',
    's2 Day 2 · Party',
  ]);
});

test('through any swaps, removals, additions and undos, a photo keeps its id and shares it with none', () => {
  const file = fc.constantFrom(a, b, c, retouched, sidecar);
  const steps = fc.array(fc.tuple(fc.constantFrom('swap', 'remove', 'add', 'undo'), file, file), {
    maxLength: 30,
    size: 'max',
  });
  const keepsIds = fc.property(steps, (all) => {
    let [earlier, now] = [whole, whole];
    for (const [kind, one, other] of all) {
      const before = now;
      const present = fileIdsOf(before);
      if (kind === 'swap' && (!present.includes(one.id) || present.includes(other.id))) continue;
      if (kind === 'remove') earlier = before;
      now = {
        swap: () => swapFiles(before, library, [{ oldFileId: one.id, newFileId: other.id }]),
        remove: () => removeFiles(before, [one.id]),
        add: () => addItems(before, library, [one]),
        undo: () => restore(before, earlier),
      }[kind]();

      const photoIds = fileIdsOf(now).map((id) => photoIdOf(now, id));
      expect(new Set(photoIds).size).toBe(photoIds.length);
      for (const id of present) {
        const holder = kind === 'swap' && id === one.id ? other.id : id;
        expect(photoIdOf(now, holder)).toBe(photoIdOf(before, id));
      }
    }
  });
  fc.assert(keepsIds, { seed: 7, numRuns: 300 });
});
