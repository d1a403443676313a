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
