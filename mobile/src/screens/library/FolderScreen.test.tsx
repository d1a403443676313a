import { createApi, type Api } from '@glassine/core/api/transport/client';
import { MenuView } from '@react-native-menu/menu';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { testFile, testFolder } from '../../../../dev/testing/libraryItems';
import type { TestLibrary } from '../../../jest/library';
import { renderWithApp } from '../../../jest/renderWithApp';
import { toast } from '../../components/feedback/toast';
import { ShareContext } from '../../state/sharing/useShare';
import { CopyToWorkspaceContext } from '../../state/team/useCopyToWorkspace';
import { UploadsContext } from '../../state/uploads/useUploads';
import { ViewerContext } from '../../state/viewer/useViewer';
import { FolderScreen } from './FolderScreen';

const shoot = testFolder('Dolomites');
const items = [
  shoot,
  testFolder('RAW', { parentId: shoot.id }),
  testFile('Brief.pdf', { parentId: shoot.id }),
];

const show = (folderId: string, role?: TestLibrary['role'], api?: Api) =>
  renderWithApp(
    <UploadsContext value={{} as never}>
      <ShareContext value={jest.fn()}>
        <CopyToWorkspaceContext value={jest.fn()}>
          <ViewerContext value={{ open: jest.fn() }}>
            <FolderScreen route={{ params: { folderId } }} />
          </ViewerContext>
        </CopyToWorkspaceContext>
      </ShareContext>
    </UploadsContext>,
    { library: { role, items }, api },
  );
const button = (name: string) => screen.queryByRole('button', { name });
const menuEntries = () =>
  screen
    .UNSAFE_getAllByType(MenuView)
    .flatMap(({ props }) => props.actions.map(({ title }: any) => title));

it('shows a deletion at once, and takes it back with the reason when it fails', async () => {
  const refused = jest.spyOn(toast, 'error').mockImplementation(() => undefined);
  let cutOff!: (error: Error) => void;
  const answer = new Promise<never>((_, reject) => (cutOff = reject));
  async function send({ url }: { url: string }): Promise<any> {
    if (url.endsWith('/losses')) return { status: 200, body: '{"losses":[],"total":0}' };
    return url.endsWith('/trash') ? answer : Promise.reject(new Error('No network'));
  }
  await show(shoot.id, 'owner', createApi({ baseUrl: '', transport: { text: send, bytes: send } }));
  expect(menuEntries()).toEqual(expect.arrayContaining(['New folder', 'Share', 'Rename', 'Move']));

  for (const name of ['Select', 'Brief.pdf', 'Delete']) {
    await act(async () => fireEvent.press(button(name)!));
  }
  expect(button('Brief.pdf')).not.toBeOnTheScreen();

  await act(async () => cutOff(new Error('No network')));
  expect(button('Brief.pdf')).toBeOnTheScreen();
  expect(refused).toHaveBeenCalledWith(expect.objectContaining({ message: "You're offline" }));
});

it('shows a viewer nothing that they may not do', async () => {
  await show(shoot.id, 'viewer');
  expect(button('RAW, folder')).toBeOnTheScreen();
  expect(button('Add')).toBeNull();
  const sorting = ['Name', 'Capture time', 'Date added', 'Size', 'A to Z', 'Z to A'];
  const actions = menuEntries().filter((entry) => !sorting.includes(entry));
  expect([...new Set(actions)].sort()).toEqual([
    'Commercial · mara@studio.example',
    'Keep on this device',
    'New workspace',
    'Recently Deleted',
    'Save to Files',
  ]);
});

it('offers a way back from a folder that is gone', async () => {
  await show('no such folder');
  expect(button('Open the Library')).toBeOnTheScreen();
  expect(button('Add')).toBeNull();
});
