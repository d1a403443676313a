import { expect, test } from 'vitest';
import { testFile, testPictures } from '../../../dev/testing/libraryItems';
import type { FileItem } from '../library/item';
import { matchRetouched } from './matchRetouched';

const file = (name: string, record = {}) => testFile(name, { record: { name, ...record } });
const takenAt = (time: string) => ({ capturedAt: `2027-01-04T${time}:00` });
const pair = (old: FileItem, retouched: FileItem) => ({
  oldFileId: old.id,
  newFileId: retouched.id,
});

test.each(['DSC_41.jpg', 'dsc_41.TIF', 'DSC_41-Edit-2.jpg', 'DSC_41_final v2.png'])(
  '%s takes the place of DSC_41, and of no name that begins alike',
  (name) => {
    const [old, retouched] = [file('DSC_41.jpg'), { ...file(name), pictures: testPictures() }];
    const photos = [file('DSC_4.jpg'), old, file('DSC_410.jpg')];
    expect(matchRetouched(photos, [retouched]).pairs).toEqual([pair(old, retouched)]);
  },
);

test.each(['Shoot-9.jpg', 'Shoot 9.jpg', 'shoot_009.jpg', 'Shoot (9).jpg', 'Shoot-9-Edit.jpg'])(
  '%s is another frame than Shoot.jpg, even in the same second',
  (name) => {
    for (const record of [{}, takenAt('09:00')]) {
      const [first, second, frame] = ['Shoot.jpg', 'Shoot-2.jpg', name].map((one) =>
        file(one, record),
      );
      expect(matchRetouched([first, second], [frame])).toEqual({ pairs: [], unmatched: [frame] });
    }
  },
);

test.each(['DSC_41-2.jpg', 'DSC_41 (2).jpg'])(
  '%s is a second export of DSC_41 only if their capture times say so',
  (name) => {
    const [old, again] = ['DSC_41.jpg', name].map((one) => file(one, takenAt('09:00')));
    expect(matchRetouched([old], [again]).pairs).toEqual([pair(old, again)]);
    expect(matchRetouched([file('DSC_41.jpg')], [file(name)]).pairs).toEqual([]);
  },
);

test('two cameras with one name are told apart by capture time, even after a rename', () => {
  const first = file('IMG_1.jpg', takenAt('09:00'));
  const second = file('The kiss.jpg', { originalName: 'IMG_1.jpg', ...takenAt('14:00') });
  const retouched = file('IMG_1-Edit.jpg', takenAt('14:00'));
  expect(matchRetouched([first, second], [retouched]).pairs).toEqual([pair(second, retouched)]);
});

test('a second round of retouching is matched by the camera’s name', () => {
  const first = file('DSC_41-Edit.jpg', { cameraName: 'DSC_41.jpg' });
  const second = file('DSC_41_final.jpg');
  expect(matchRetouched([first], [second]).pairs).toEqual([pair(first, second)]);
});

test('a retouched photo is never replaced by what it was made from', () => {
  const earlier = [file('DSC_41.jpg'), file('DSC_41-Edit.jpg', { cameraName: 'DSC_41.jpg' })];
  const latest = {
    ...file('DSC_41-Edit-2.jpg', { cameraName: 'DSC_41.jpg' }),
    createdAt: Infinity,
  };
  for (const one of earlier) expect(matchRetouched([latest], [one]).pairs).toEqual([]);
});

test('a retoucher’s copies of the proofs are no rivals to their edits, in any round', () => {
  const copyOf = (one: FileItem) => ({ ...one, id: `copy of ${one.id}`, createdAt: Infinity });
  const [a, b, edit, final] = ['a.jpg', 'b.jpg', 'a-Edit.jpg', 'a-Edit-2.jpg'].map((name) => ({
    ...file(name),
    studio: { contentHash: name },
  }));
  const folder = [a, b].map(copyOf);
  expect(matchRetouched([a, b], [...folder, edit])).toEqual({
    pairs: [pair(a, edit)],
    unmatched: [],
  });

  const shown = { ...copyOf(edit), record: { ...edit.record, cameraName: 'a.jpg' } };
  expect(matchRetouched([shown, b], [...folder, edit, final], [a]).pairs).toEqual([
    pair(shown, final),
  ]);
});

test('doubtful files, RAWs and strangers stay out, and the gallery’s own are passed over', () => {
  const photos = ['a.jpg', 'b.jpg', 'b.jpg', 'c.jpg'].map((name) => file(name));
  const unmatched = ['a-colour.jpg', 'a-mono.jpg', 'b-Edit.jpg', 'c.NEF', 'd.jpg'].map((name) =>
    file(name),
  );
  expect(matchRetouched(photos, [...photos, ...unmatched, file('c.xmp')])).toEqual({
    pairs: [],
    unmatched,
  });
});

test('a retouched TIFF is told from its original by its contents alone', () => {
  const [old, copy, retouched] = ['before', 'before', 'after'].map((contentHash) => ({
    ...file('Bride.tif', takenAt('09:00')),
    pictures: testPictures(),
    studio: { contentHash },
  }));
  expect(matchRetouched([old], [copy, retouched])).toEqual({
    pairs: [pair(old, retouched)],
    unmatched: [],
  });
});

test.each(['Bride.tif', 'Film.mp4'])(
  '%s, with no hash, is no copy for looking like one',
  (name) => {
    const old = file(name);
    const alike = { ...old, id: 'another' };
    expect(matchRetouched([old], [alike]).pairs).toEqual([pair(old, alike)]);
  },
);
