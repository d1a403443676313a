import { expect, test } from 'vitest';
import { namesOf, testFile, testFolder, treeOf } from '../../../dev/testing/libraryItems';
import { addItems } from '../galleries/addItems';
import { EMPTY_ARRANGEMENT, fileIdsOf } from '../galleries/arrangement';
import { searchIndexOf, searchItems } from '../search/searchItems';
import { asPartOfFolder, choicesAmong, markedPhotos, photosMatching } from './markFilter';

const shoot = testFolder('Wedding');
const party = testFolder('Party', { parentId: shoot.id });
const marked = (name, { id }, marks) => testFile(name, { parentId: id, studio: { marks } });
const sidecar = marked('d.xmp', party, { stars: 4, label: 'red', keywords: ['CAFE'] });
const items = [
  shoot,
  party,
  marked('a.jpg', shoot, { stars: 5, keywords: ['Café', 'First dance'] }),
  marked('b.jpg', shoot, { stars: 3, label: 'red' }),
  marked('c.jpg', party, { stars: -1 }),
  marked('d.NEF', party, undefined),
  sidecar,
];
const library = treeOf(items);
const matching = (filter) => photosMatching(markedPhotos(library, shoot.id), filter);

test.each([
  [{ stars: 4 }, ['a.jpg', 'd.NEF']],
  [{ stars: 1 }, ['a.jpg', 'b.jpg', 'd.NEF']],
  [{ label: 'red' }, ['b.jpg', 'd.NEF']],
  [{ keyword: ' cafe ' }, ['a.jpg', 'd.NEF']],
  [{ stars: 4, label: 'red', keyword: 'Café' }, ['d.NEF']],
])('%o finds its photos, in subfolders and through sidecars', (filter, names) => {
  expect(namesOf(matching(filter))).toEqual(names);
});

test('only what a folder has is offered, each keyword once', () => {
  expect(choicesAmong(markedPhotos(library, null))).toEqual({
    mostStars: 5,
    labels: ['red'],
    keywords: ['Café', 'First dance'],
  });
});

test.each([shoot.id, null])('four stars and up becomes a gallery with its sections', (folderId) => {
  const part = asPartOfFolder(library, folderId, matching({ stars: 4 }));
  const { sections } = addItems(EMPTY_ARRANGEMENT, library, part.items, part.skippedIds);
  expect(sections.map(({ name, fileIds }) => [name, namesOf(fileIds.map(library.get))])).toEqual([
    ['', ['a.jpg']],
    ['Party', ['d.NEF']],
  ]);
});

test.each([
  ['beside it', 'e.NEF', party, undefined],
  ['with a star from the camera', 'e.NEF', party, { stars: 1 }],
  ['in another folder', 'e.NEF', shoot, undefined],
  ['of a DNG, which has no sidecar', 'e.dng', party, undefined],
])('a RAW with four stars gives a gallery the JPEG %s', (_, rawName, jpegFolder, jpegMarks) => {
  const shot = (name, { id }, marks) =>
    testFile(name, {
      parentId: id,
      record: { name, capturedAt: '2026-06-13T12:00:00' },
      studio: { marks },
    });
  const tree = treeOf([
    shoot,
    party,
    shot('e.JPG', jpegFolder, jpegMarks),
    ...(rawName === 'e.dng'
      ? [shot(rawName, party, { stars: 4 })]
      : [shot(rawName, party), marked('e.xmp', party, { stars: 4 })]),
    ...[shot('f.JPG', jpegFolder), shot('f.NEF', party), marked('f.xmp', party, { stars: 3 })],
    ...[
      shot('g.HEIC', party),
      ...['g.dng', 'g.jpg'].map((name) => shot(name, party, { stars: 5 })),
    ],
  ]);
  for (const folderId of [shoot.id, null]) {
    const found = photosMatching(markedPhotos(tree, folderId), { stars: 4 });
    const part = asPartOfFolder(tree, folderId, found);
    const gallery = addItems(EMPTY_ARRANGEMENT, tree, part.items, part.skippedIds);
    expect(namesOf(fileIdsOf(gallery).map(tree.get))).toEqual(['e.JPG', 'g.jpg']);
  }
});

test('Search finds keywords, with words of the name, and follows a changed sidecar', () => {
  const search = (tree, text) =>
    namesOf(searchItems(searchIndexOf(tree), { text, filter: 'all', limit: 9 }).items);
  const tree = treeOf(items);
  expect(search(tree, 'café')).toEqual(['a.jpg', 'd.NEF']);
  expect(search(tree, 'DANCE jpg')).toEqual(['a.jpg']);
  tree.set(sidecar.id, { ...sidecar, studio: { marks: { keywords: ['Cake'] } } });
  expect([search(tree, 'cafe'), search(tree, 'cake')]).toEqual([['a.jpg'], ['d.NEF']]);
});
