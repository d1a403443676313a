import { expect, test } from 'vitest';
import { testFile } from '../../../dev/testing/libraryItems';
import { decodePage, encodePage } from './indexPages';

test('a page that release 1.0 saved gives each file its pictures', () => {
  const saved = [
    { thumbnailBytes: 7, previewBytes: null },
    { thumbnailBytes: null, previewBytes: null },
  ].map((sizes) => ({ ...testFile('a.jpg'), pictures: undefined, ...sizes }));
  expect(decodePage(encodePage(saved), 2).map(({ pictures }) => pictures)).toEqual([
    { thumbnail: { revision: 1, sizeBytes: 7 } },
    {},
  ]);
});
