import { expect, it } from 'vitest';
import { namesOf, testFile, testFolder, treeOf } from '../../../dev/testing/libraryItems';
import { searchIndexOf, searchItems, type SearchFilter } from './searchItems';

const files = [
  'Café terrace 10.jpg',
  'Cafe\u0301 terrace 9.NEF',
  'Old café.mov',
  'Straße in Łódź.jpg',
  'Søren’s contract.pdf',
  '京都の結婚式.jpg',
  'حَفْل الزفاف.mp3',
  'Party ❤️ (final) [1].jpg',
  'İSTANBUL.jpg',
  'IMG_2-edit.jpg',
].map((name) => testFile(name));
const index = searchIndexOf(
  treeOf([...files, testFolder('The café'), testFile('café, deleted.jpg', { deletedAt: 1 })]),
);
const find = (text: string, filter: SearchFilter = 'all') =>
  namesOf(searchItems(index, { text, filter, limit: 20 }).items);

it('ignores case and accents, and puts folders and beginnings first', () => {
  expect(find('CAFE')).toEqual([
    'The café',
    'Cafe\u0301 terrace 9.NEF',
    'Café terrace 10.jpg',
    'Old café.mov',
  ]);
});

it.each([
  ['  10   terrace\tcafé ', 'Café terrace 10.jpg'],
  ['lodz strasse', 'Straße in Łódź.jpg'],
  ["soren's", 'Søren’s contract.pdf'],
  ['結婚式\u3000京都', '京都の結婚式.jpg'],
  ['حفل', 'حَفْل الزفاف.mp3'],
  ['❤ (final) [1', 'Party ❤️ (final) [1].jpg'],
  ['img-2_edit', 'IMG_2-edit.jpg'],
  ['old, cafe', 'Old café.mov'],
  ['istanbul', 'İSTANBUL.jpg'],
])('finds "%s"', (text, name) => {
  expect(find(text)).toEqual([name]);
});

it('filters by type, with or without words', () => {
  expect(find('cafe', 'photos')).toHaveLength(2);
  expect(find('cafe', 'videos')).toEqual(['Old café.mov']);
  expect(find('cafe', 'folders')).toEqual(['The café']);
  expect(find('', 'documents')).toEqual(['Søren’s contract.pdf']);
});

it('counts every match, however few it lists', () => {
  const { items, total } = searchItems(index, { text: 'cafe', filter: 'all', limit: 1 });
  expect([namesOf(items), total]).toEqual([['The café'], 4]);
});

const shoot = searchIndexOf(
  treeOf([
    ...[
      'DSC_4101.jpg',
      'DSC_4101.NEF',
      'DSC_4102.NEF',
      'DSC_41020.jpg',
      'Berg-1.jpg',
      'Berg-10.jpg',
    ]
      .concat('Cover idea, wide.jpg', 'Café am See.tif', 'See.jpg')
      .map((name) => testFile(name)),
    testFile('First kiss.jpg', { studio: { originalName: 'DSC_4107.jpg' } }),
  ]),
);

it.each([
  ['DSC_4102, dsc_4101', ['DSC_4102.NEF', 'DSC_4101.jpg', 'DSC_4101.NEF'], []],
  ['DSC_4101.JPG\r\nDSC_4102.jpg\r\n', ['DSC_4101.jpg', 'DSC_4102.NEF'], []],
  ['Berg-1., DSC_4107', ['Berg-1.jpg', 'First kiss.jpg'], []],
  ['Berg-1 Berg-10', ['Berg-1.jpg', 'Berg-10.jpg'], []],
  ['4102 and 4107.', ['DSC_4102.NEF', 'First kiss.jpg'], []],
  [
    'cafe am see Cover idea, wide.jpg See',
    ['Café am See.tif', 'Cover idea, wide.jpg', 'See.jpg'],
    [],
  ],
  ['1. “Berg-10.jpg”; - C:\\Export\\See.jpg', ['Berg-10.jpg', 'See.jpg'], []],
  ['DSC_4100 DSC_4102 Last dance.jpg', ['DSC_4102.NEF'], ['DSC_4100', 'Last dance.jpg']],
  ['see you later', [], []],
])('finds each name of the list %j', (text, names, missing) => {
  const found = searchItems(shoot, { text, filter: 'all', limit: 20 });
  expect([namesOf(found.items), found.missing]).toEqual([names, missing]);
});
