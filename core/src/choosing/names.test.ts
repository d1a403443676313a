import { expect, test } from 'vitest';
import { findByName } from './findByName';
import { initialsAmong } from './initials';

test.each([
  ['ana maria silva', ['Ben'], 'AS'],
  ['Ana', ['Ana', 'Ben'], 'A'],
  ['Ana', ['Adam'], 'An'],
  ['Émile (groom)', [], 'ÉG'],
  ['💐 美咲', [], '美'],
  ['', ['Ben'], '?'],
])('%s among %j is %s', (name, everyone, initials) => {
  expect(initialsAmong(name, everyone)).toBe(initials);
});

test.each([
  [' dsc 4102', ['DSC_4102.jpg']],
  ['DSC-4102.JPG', ['DSC_4102.jpg']],
  ['410', ['DSC_4102.jpg', 'DSC_4103.jpg']],
  ["zoe's", ['Zoë’s rings.jpg']],
  ['4104', []],
])('“%s” finds %j', (typed, found) => {
  const files = ['DSC_4102.jpg', 'DSC_4103.jpg', 'Zoë’s rings.jpg'].map((name) => ({ name }));
  expect(findByName(files, typed).map(({ name }) => name)).toEqual(found);
});
