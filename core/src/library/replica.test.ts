import { expect, it } from 'vitest';
import { testFile } from '../../../dev/testing/libraryItems';
import { Replica } from './replica';

function holdingOneFile() {
  const file = testFile('old');
  const replica = new Replica();
  replica.apply({ items: [file] });
  const named = (name: string, changeNumber = 1) => ({ items: [{ ...file, name, changeNumber }] });
  return { replica, file, named, shown: () => replica.tree.get(file.id)?.name };
}

it('shows a change at once, and afterwards what the server said meanwhile', () => {
  const { replica, named, shown } = holdingOneFile();
  const withdraw = replica.foresee(named('mine'));
  replica.apply(named('theirs', 2));
  expect(shown()).toBe('mine');
  withdraw();
  expect(shown()).toBe('theirs');
});

it('goes back to an earlier change when a later one is withdrawn', () => {
  const { replica, file, named, shown } = holdingOneFile();
  const withdrawRename = replica.foresee(named('first'));
  const withdrawPurge = replica.foresee({ items: [], purgedIds: [file.id] });
  expect(shown()).toBeUndefined();
  withdrawPurge();
  expect(shown()).toBe('first');
  withdrawRename();
  expect(shown()).toBe('old');
});

it('never replaces an item with an older version', () => {
  const { replica, named, shown } = holdingOneFile();
  replica.apply(named('newer', 3));
  replica.apply(named('older', 2));
  expect(shown()).toBe('newer');
});
