import { discardUnreadable, type ReceivedFile } from '@glassine/core/api/contracts/requests';
import { listFolderShares } from '@glassine/core/api/contracts/sharing';
import { offline } from '@glassine/core/api/errors';
import type { FileRequest } from '@glassine/core/requests/fileRequest';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { testFile, testFolder } from '../../../../dev/testing/libraryItems';
import { renderWithApp } from '../../../jest/renderWithApp';
import { press } from '../../../jest/sharing';
import { useOpenWorkspace } from '../../state/workspaces/useWorkspace';
import { LinkHeldNotice } from './HeldNotice';
import { NewRequestSheet } from './NewRequestSheet';
import { UnreadableNotice } from './UnreadableNotice';

const folder = testFolder('Wedding');
const items = [
  folder,
  testFile('Timetable.pdf', { parentId: folder.id }),
  testFile('Passport.jpg', { parentId: folder.id, isHeld: true }),
];
const FolderLink = () => <LinkHeldNotice open={useOpenWorkspace()} subject={[folder]} />;

test('a new request’s destination is a new folder that follows its title', async () => {
  await renderWithApp(<NewRequestSheet visible onClose={jest.fn()} onCreated={jest.fn()} />);
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Guest photos');
  expect(
    await screen.findByRole('button', { name: 'Destination: Guest photos' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('New folder in Commercial › Library')).toBeOnTheScreen();
});

test('a link says which received files it leaves out, and asks before showing them', async () => {
  const call = async (endpoint: unknown) =>
    endpoint === listFolderShares ? { shares: [], next: null } : Promise.reject(offline());
  await renderWithApp(<FolderLink />, { library: { items }, api: { call } as any });
  expect(screen.getByText('Clients can’t see 1 received file')).toBeOnTheScreen();
  await press('Show in links');
  expect(await screen.findByText('Show 1 received file in links?')).toBeOnTheScreen();
  await press('Cancel');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Show in links' })).toBeEnabled());
});

test('a file that will not open is deleted only after a question', async () => {
  const call = jest.fn(async (endpoint) =>
    endpoint === discardUnreadable ? {} : Promise.reject(offline()),
  );
  const files = [
    { id: 'bad', isUnreadable: true },
    { id: 'good', isUnreadable: false },
  ] as ReceivedFile[];
  await renderWithApp(<UnreadableNotice request={{ id: 'r' } as FileRequest} files={files} />, {
    api: { call } as any,
  });
  const deletion = [discardUnreadable, { params: { id: 'r' }, body: { fileIds: ['bad'] } }];

  await press('Delete it');
  await screen.findByText('Delete the file that won’t open?');
  expect(call).not.toHaveBeenCalledWith(...deletion);
  await press('Delete');
  await waitFor(() => expect(call).toHaveBeenCalledWith(...deletion));
});
