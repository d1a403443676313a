import { expect, it } from 'vitest';
import { withExtension } from './renameItem';

it.each([
  ['Cover', 'Cover.jpg'],
  ['Cover v1.2', 'Cover v1.2.jpg'],
  ['Mr. Smith', 'Mr. Smith.jpg'],
  ['Cover.JPEG', 'Cover.JPEG'],
  ['St.Ives', 'St.Ives.jpg'],
  ['Duxford.RAF', 'Duxford.RAF.jpg'],
  ['IMG_1.final', 'IMG_1.final.jpg'],
])('renames IMG_1.jpg, typed as %s, to %s', (typed, name) => {
  expect(withExtension(typed, 'IMG_1.jpg')).toBe(name);
});

it.each([
  ['Layers.psd', 'St.Ives', 'St.Ives.psd'],
  ['Layers.psd', 'Cover.PSD', 'Cover.PSD'],
  ['notes.txt', 'notes.md', 'notes.md'],
  ['St.Ives', 'St.Ives.jpg', 'St.Ives.jpg'],
])('renames %s, typed as %s, to %s', (oldName, typed, name) => {
  expect(withExtension(typed, oldName)).toBe(name);
});
