import { MenuView } from '@react-native-menu/menu';
import { fireEvent, screen } from '@testing-library/react-native';
import { testFile, testFolder } from '../../../../dev/testing/libraryItems';
import type { TestLibrary } from '../../../jest/library';
import { renderWithApp } from '../../../jest/renderWithApp';
import { toast } from '../../components/feedback/toast';
import { FolderScreen } from './FolderScreen';

const shoot = testFolder('Dolomites');
const items = [
  shoot,
  testFolder('RAW', { parentId: shoot.id }),
  testFile('Brief.pdf', { parentId: shoot.id }),
];

const show = (folderId: string, role?: TestLibrary['role']) =>
  renderWithApp(<FolderScreen route={{ params: { folderId } }} />, { library: { role, items } });
const button = (name: string) => screen.queryByRole('button', { name });
const menuEntries = () =>
  screen
    .UNSAFE_getAllByType(MenuView)
    .flatMap(({ props }) => props.actions.map(({ title }: any) => title));

it('shows a deletion at once, and takes it back with the reason when it fails', async () => {
  const refused = jest.spyOn(toast, 'error').mockImplementation(() => undefined);
  await show(shoot.id);
  expect(menuEntries()).toEqual(expect.arrayContaining(['New folder', 'Share', 'Rename', 'Move']));

  for (const name of ['Select', 'Brief.pdf', 'Delete']) fireEvent.press(button(name)!);
  await screen.findByRole('button', { name: 'Select' });
  await screen.findByRole('button', { name: 'Brief.pdf' });
  expect(refused).toHaveBeenCalledWith(expect.objectContaining({ message: "You're offline" }));
});

it('shows a viewer nothing that they may not do', async () => {
  await show(shoot.id, 'viewer');
  expect(button('RAW, folder')).toBeOnTheScreen();
  expect(button('Add')).toBeNull();
  expect([...new Set(menuEntries())].sort()).toEqual([
    'Commercial · mara@studio.example',
    'New workspace',
    'Recently Deleted',
    'Save to Files',
  ]);
});

it('offers a way back from a folder that is gone', async () => {
  await show('no such folder');
  expect(button('Go to the Library')).toBeOnTheScreen();
  expect(button('Add')).toBeNull();
});
