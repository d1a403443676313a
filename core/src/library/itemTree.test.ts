import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  namesOf,
  testFile,
  testFolder,
  testPictures,
  treeOf,
} from '../../../dev/testing/libraryItems';
import type { Item } from './item';

it('numbers names that collide by id, in whatever order they arrive', () => {
  const items = [testFile('a.jpg'), testFile('A.JPG'), testFile('a (2).jpg'), testFile('a.jpg')];
  for (const tree of [treeOf(items), treeOf(items.toReversed())]) {
    expect(items.map(({ id }) => tree.get(id)?.name)).toEqual([
      'a.jpg',
      'A (3).JPG',
      'a (2).jpg',
      'a (4).jpg',
    ]);
  }
});

it('keeps the identity of what a change did not touch', () => {
  const [busy, quiet] = [testFolder('busy'), testFolder('quiet')];
  const tree = treeOf([busy, quiet, testFile('old', { parentId: quiet.id })]);
  const answers = () => [
    tree.children(null),
    tree.children(quiet.id),
    tree.summary(quiet.id),
    tree.deleted(),
  ];
  const before = answers();

  const upload = testFile('new', { parentId: busy.id });
  tree.set(upload.id, upload);
  answers().forEach((answer, index) => expect(answer).toBe(before[index]));
  expect(tree.summary(null)).toMatchObject({ files: 2, folders: 2, sizeBytes: 2000 });
});

it('lists a deleted folder once, with its contents', () => {
  const folder = testFolder('Shoot');
  const gone = { deletedAt: 5, deletedWithId: folder.id };
  const photo = testFile('a.jpg', { parentId: folder.id, pictures: testPictures(), ...gone });
  const tree = treeOf([{ ...folder, ...gone }, photo]);
  expect(tree.deleted()).toMatchObject([{ item: { name: 'Shoot' }, contents: [photo], files: 1 }]);
  expect([tree.get(photo.id), tree.children(null), tree.recentPhotos()]).toEqual([
    undefined,
    [],
    [],
  ]);
});

it('survives folders that name each other as parent', () => {
  const a = testFolder('a');
  const b = testFolder('b', { parentId: a.id });
  const tree = treeOf([{ ...a, parentId: b.id }, b]);
  expect(namesOf(tree.path(b.id))).toEqual(['a', 'b']);
  expect(namesOf(tree.descendants(a.id))).toEqual(['b', 'a']);
  expect(tree.summary(a.id).files).toBe(0);
});

it('answers after any changes as a tree built afresh would', () => {
  const pool = [
    ...['a', 'b', 'c', 'd'].map((name) => testFolder(name)),
    ...['x', 'x', 'y', 'z'].map((name) => testFile(name, { pictures: testPictures() })),
  ];
  const folderIds = [null, ...pool.slice(0, 4).map(({ id }) => id)];
  const fate = fc.constantFrom('live', 'live', 'live', 'deleted', 'purged');
  const step = fc.record({ item: fc.nat(7), parent: fc.nat(4), asked: fc.nat(4), fate });

  fc.assert(
    fc.property(fc.array(step, { size: 'medium' }), (steps) => {
      const tree = treeOf([]);
      const held = new Map<string, Item>();
      for (const { item, parent, asked, fate } of steps) {
        const { id } = pool[item]!;
        const deletion = fate === 'deleted' && { deletedAt: 1, deletedWithId: id };
        held.set(id, { ...pool[item]!, parentId: folderIds[Math.min(parent, item)]!, ...deletion });
        if (fate === 'purged') held.delete(id);
        tree.set(id, held.get(id));

        const [kept, fresh] = [tree, treeOf([...held.values()])].map((one) => [
          one.summary(folderIds[asked]!),
          namesOf(one.children(folderIds[asked]!)).sort(),
          one.recentPhotos(),
          one.deleted(),
        ]);
        expect(kept).toEqual(fresh);
      }
    }),
    { seed: 1, numRuns: 40 },
  );
});
