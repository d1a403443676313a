import { DAY } from '@glassine/core/clock';
import { screen } from '@testing-library/react-native';
import { testFile } from '../../../../dev/testing/libraryItems';
import { renderWithApp } from '../../../jest/renderWithApp';
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';

const file = testFile('Blink.jpg', { deletedAt: Date.now() - 3.5 * DAY });
const items = [{ ...file, deletedWithId: file.id }];

it.each([
  ['owner', true, true],
  ['editor', true, false],
  ['viewer', false, false],
] as const)('offers the %s what the role allows', async (role, restores, purges) => {
  await renderWithApp(<RecentlyDeletedScreen />, { library: { role, items } });
  const has = (name: string) => screen.queryByRole('button', { name }) !== null;
  expect(screen.getByText('27 days left · 1 kB')).toBeOnTheScreen();
  expect([has('Restore Blink.jpg'), has('Delete Blink.jpg now')]).toEqual([restores, purges]);
});
