import { testFile, testFolder } from '../../../../../dev/testing/libraryItems';
import { gridRows, measureGrid, neighbour } from './gridRows';

const items = [
  ...[...'AB'].map((name) => testFolder(name)),
  ...[...'1234'].map((name) => testFile(name)),
];
const rows = gridRows(items, 'grid', measureGrid(390, 16, false));

it('lays a phone out as two folders and three photos a row', () => {
  expect(rows.map((row) => row.items.map(({ name }) => name).join(''))).toEqual(['AB', '123', '4']);
});

it('gives folders large covers only where there are no files, two a row on the smallest phone', () => {
  const alone = gridRows(items.slice(0, 2), 'grid', measureGrid(320, 16, false));
  expect(alone.map(({ shape }) => shape)).toEqual(['cover']);
  expect(rows[0]?.shape).toBe('card');
});

it.each([
  ['B', 'ArrowRight', '1'],
  ['1', 'ArrowLeft', 'B'],
  ['3', 'ArrowUp', 'B'],
  ['2', 'ArrowDown', '4'],
  ['4', 'ArrowDown', undefined],
  ['nothing', 'ArrowDown', 'A'],
  ['A', 'End', '4'],
  ['A', 'x', undefined],
])('from %s, %s leads to %s', (from, key, to) => {
  expect(neighbour(rows, items.find(({ name }) => name === from)?.id, key)?.name).toBe(to);
});
