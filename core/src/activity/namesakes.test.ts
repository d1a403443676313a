import { expect, test } from 'vitest';
import { testFile, testFolder, treeOf } from '../../../dev/testing/libraryItems';
import { countNamesakes } from './namesakes';

const [shoot, lastYear] = [testFolder('Wedding'), testFolder('Last year')];
const second = testFolder('Second camera', { parentId: shoot.id });
const photo = (name: string, time: string, { id } = shoot) =>
  testFile(name, { parentId: id, record: { name, capturedAt: `2027-01-04T${time}:00` } });

test.each([
  ['a longer number', 'Berg-1.jpg', photo('Berg-10.jpg', '10:00'), 1],
  ['a second camera’s', 'DSC_1.jpg', photo('dsc_1.jpg', '10:00', second), 1],
  ['a word in common', 'Berg 1.jpg', photo('Berg 2.jpg', '10:00'), 1],
  ['its own RAW', 'DSC_1.jpg', photo('DSC_1.NEF', '09:00'), 0],
  ['another shoot’s', 'DSC_1.jpg', photo('DSC_1.jpg', '10:00', lastYear), 0],
  ['the next frame', 'DSC_1.jpg', photo('DSC_2.jpg', '10:00'), 0],
])('%s, beside %s', (_what, name, other, expected) => {
  const pick = photo(name, '09:00');
  expect(countNamesakes(treeOf([shoot, lastYear, second, pick, other]), [pick])).toBe(expected);
});
