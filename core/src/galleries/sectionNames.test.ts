import { expect, test } from 'vitest';
import { EMPTY_ARRANGEMENT } from './arrangement';
import { sectionNamer } from './sectionNames';

function named(folders: string, arrangement = EMPTY_ARRANGEMENT) {
  const paths = folders.split('|').map((path) => path.split('/'));
  return paths.map(sectionNamer(arrangement, paths)).join('|');
}

test.each([
  ['01 Getting ready|02_Ceremony|03 - Party|04. Décor', 'Getting ready|Ceremony|Party|Décor'],
  ['1 Vows|2) Marriage|3-Party', 'Vows|Marriage|Party'],
  ['09 Cake|10 Dance|11 Exit', 'Cake|Dance|Exit'],
  ['01 Day 1/01 Vows|02 Day 2/01 Brunch', 'Day 1 · Vows|Day 2 · Brunch'],
  ['01 Vows|50 years together|2027 Reception', 'Vows|50 years together|2027 Reception'],
])('the folders %s are the sections %s', (folders, sections) => {
  expect(named(folders)).toBe(sections);
});

test.each([
  '2027 Reception|2028 Party',
  '50 years',
  '1 Quay Street',
  '12 High Street|13 Mill Lane',
  '1 Year|2 Years|06 months',
  '01 July|02 Aug 2027|03 März',
  '01.06.2027 Vows|09-30 Prep|1st dance|35mm|01',
  '01 Portraits|04 Portraits',
  '01 Portraits|Portraits',
])('the numbers in %s are part of the names', (folders) => {
  expect(named(folders)).toBe(folders);
});

test('a section that has its number already takes its folder’s later photos', () => {
  const sections = [{ name: '01 Vows', fileIds: ['a'] }];
  expect(named('01 Vows', { ...EMPTY_ARRANGEMENT, sections })).toBe('01 Vows');
});
