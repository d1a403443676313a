import { expect, test } from 'vitest';
import { RIGHTS_OF } from '../rules/linkRights';
import {
  moveOnto,
  moveToSection,
  renameSection,
  shiftSection,
  type Arrangement,
} from './arrangement';
import { revealedBy, sectionMoves } from './sections';

const gallery: Arrangement = {
  order: 'manual',
  leftOutIds: [],
  sections: [
    { id: 'loose', name: '', fileIds: ['rings'] },
    { id: 'morning', name: 'Morning', fileIds: ['robe', 'dress'] },
    { id: 'party', name: 'Party', fileIds: ['dance'] },
  ],
};
const sectionIds = ['loose', 'party'];
const revealed = (after, rights = { ...RIGHTS_OF.guests, sectionIds }, hidden = []) =>
  revealedBy(sectionMoves(gallery, after), rights, new Set(hidden));

test.each([
  ['merging', renameSection(gallery, 'Morning', 'Party'), ['robe', 'dress']],
  ['removing the heading', renameSection(gallery, 'Morning', ''), ['robe', 'dress']],
  ['dropping on a photo', moveOnto(gallery, ['robe'], 'dance'), ['robe']],
  ['moving', moveToSection(gallery, new Map(), ['rings', 'dress'], 'Party'), ['dress']],
  ['moving to a new section', moveToSection(gallery, new Map(), ['dress'], 'New'), []],
  ['merging the other way', renameSection(gallery, 'Party', 'Morning'), []],
  ['renaming', renameSection(gallery, 'Morning', 'Dawn'), []],
  ['reordering', shiftSection(gallery, 'Morning', 1), []],
])('what %s shows to a link that leaves a section out', (_edit, after, fileIds) => {
  expect(revealed(after)).toEqual(fileIds);
  expect(revealed(after, RIGHTS_OF.guests)).toEqual([]);
});

test('a hidden photo is new to a client, but never to guests', () => {
  const merged = renameSection(gallery, 'Morning', 'Party');
  expect(revealed(merged, undefined, ['robe'])).toEqual(['dress']);
  expect(revealed(merged, { ...RIGHTS_OF.client, sectionIds }, ['robe'])).toEqual([
    'robe',
    'dress',
  ]);
});
