import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testFile, treeOf } from '../../../dev/testing/libraryItems';
import { HOUR, MINUTE, SECOND } from '../clock';
import { addItems } from './addItems';
import { EMPTY_ARRANGEMENT, fileIdsOf, restore } from './arrangement';
import { asTyped, camerasAmong, fromTyped, lineUp, shiftToMatch, typeInto } from './lineUp';

const shot = (name: string, time: string, serial = name[0]) =>
  testFile(name, {
    record: { name, capturedAt: `2026-06-13T${time}` },
    studio: { camera: { model: 'Canon EOS R5', serial } },
  });
const files = [
  ...['12:00', '12:10', '12:20'].map((time, index) => shot(`a${index}`, `${time}:00+02:00`)),
  shot('b0', '13:03:20'),
  shot('b1', '13:18:20'),
];
const late = shot('b2', '13:08:20');
const library = treeOf([...files, late]);
const gallery = addItems(EMPTY_ARRANGEMENT, library, files);
const names = (arrangement, tree = library) =>
  fileIdsOf(arrangement)
    .map((id) => tree.get(id).name)
    .join(' ');

test('one shared moment moves a second body’s photos into place, and its later ones too', () => {
  const shift = shiftToMatch(files, undefined, files[3], files[0]);
  const { id } = camerasAmong(files)[1];
  const lined = lineUp(gallery, library, id, shift);
  expect([shift, names(lined)]).toEqual([-(HOUR + 3 * MINUTE + 20 * SECOND), 'a0 b0 a1 b1 a2']);
  expect(shiftToMatch(files, lined.clockShifts, files[3], files[0])).toBe(shift);
  expect(lineUp(lined, library, id, shift)).toEqual(lined);
  expect(names(addItems(lined, library, [late]))).toBe('a0 b0 b2 a1 b1 a2');
  expect(restore(lined, gallery)).toEqual(gallery);
});

test('a shift outlasts the reading of its camera’s serial number, and moves no other body', () => {
  const unread = files.map((file) =>
    file.name[0] === 'b' ? { ...file, studio: { camera: { model: 'Canon EOS R5' } } } : file,
  );
  const lined = lineUp(gallery, treeOf(unread), camerasAmong(unread)[1].id, -HOUR);
  expect(names(addItems(lined, library, [late]))).toBe('a0 b0 b2 a1 b1 a2');
});

test('a typed offset is read as people type it', () => {
  expect(fromTyped({ isEarlier: true, hours: ' 1,5 ', seconds: '３０' })).toBe(-90.5 * MINUTE);
  const asHours = (text, isEarlier = false) => fromTyped(typeInto({ isEarlier }, 'hours', text));
  expect([asHours('-1'), asHours('− 1', true), asHours('+1', true)]).toEqual([-HOUR, -HOUR, HOUR]);
  expect(asHours('1:30')).toBe(90 * MINUTE);
  expect(asHours('-01:03:20')).toBe(-(63 * MINUTE + 20 * SECOND));
  for (const text of ['1:3', '1:75', '1e3', '1,000', '--1']) expect(asHours(text)).toBeNaN();
  expect(fromTyped({ isEarlier: false, minutes: '0:50' })).toBeNaN();
  fc.assert(
    fc.property(
      fc.integer(),
      (seconds) => fromTyped(asTyped(seconds * SECOND)) === seconds * SECOND,
    ),
    { seed: 2 },
  );
});
