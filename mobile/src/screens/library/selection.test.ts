import { extendedTo, toggled } from './selection';

const shown = [...'abcdef'].map((id) => ({ id }));
const letters = ({ ids }: { ids: ReadonlySet<string> }) => [...ids].sort().join('');

it('reaches from the last item chosen alone, and lets go of what a shorter range leaves', () => {
  const two = toggled(toggled(null, 'a'), 'd');
  const long = extendedTo(two, 'f', shown);
  expect(letters(long)).toBe('adef');
  expect(letters(extendedTo(long, 'c', shown))).toBe('acd');
  expect(letters(toggled(long, 'e'))).toBe('adf');
});

it('starts a range where there is nothing to reach from', () => {
  expect(letters(extendedTo(extendedTo(null, 'b', shown), 'd', shown))).toBe('bcd');
});
