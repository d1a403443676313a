import { createApi } from '@glassine/core/api/transport/client';
import { GB } from '@glassine/core/rules/sizes';
import { UploadError } from '@glassine/core/uploads/failures';
import { sourceFromBytes, type SourceFile } from '@glassine/core/uploads/picking/source';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { TEST_WORKSPACE_ID, testFile } from '../../../../dev/testing/libraryItems';
import { chooseFromMenu, renderWithApp } from '../../../jest/renderWithApp';
import { press } from '../../../jest/sharing';
import { uploadsServices } from '../../../jest/uploads';
import { MenuButton } from '../../components/controls/Menu';
import { createNetwork } from '../../services/network';
import type { NetworkState } from '../../services/types/general';
import { UploadsProvider } from '../../state/uploads/UploadsProvider';
import { PickerWait } from './PickerWait';
import { UploadTray } from './UploadTray';
import { useUploadMenu } from './useUploadMenu';

const photos = (count: number) =>
  Array.from({ length: count }, (_, n) => sourceFromBytes(`${n}.nef`, '', new Uint8Array(1000)));
const idIn = (url: string) => url.split('/')[4];
const ready = { status: 'ready', totalParts: 1, uploadedParts: 1, laterParts: [], pictures: [] };
const json = (body: object) => ({ status: 200, body: JSON.stringify(body) });

/** Presses a sheet's button, and waits for the sheet to go. */
async function answer(name: string) {
  await press(name);
  await waitFor(() => expect(screen.queryAllByText(name).length).toBe(0));
}

function AddButton() {
  const items = useUploadMenu({ workspaceId: TEST_WORKSPACE_ID, folderId: null });
  return <MenuButton icon="add" label="Add" items={items} />;
}

/** A phone whose transfers stay on their way until the test lets them arrive. */
async function setUp(items: ReturnType<typeof testFile>[] = []) {
  const onTheWay: { signal: AbortSignal; arrive(): void }[] = [];
  const uploader = jest.mocked(uploadsServices({} as never).uploader);
  uploader.transfer.mockImplementation(
    ({ url, signal }) =>
      new Promise((resolve) => {
        onTheWay.push({ signal, arrive: () => resolve(json({ ...ready, id: idIn(url) })) });
      }),
  );
  async function text({ method, url, body }: any) {
    if (method === 'DELETE') return json({ id: idIn(url), outcome: 'removed' });
    if (!url.endsWith('/files')) throw new Error('There is no server here');
    return json({ ...ready, id: JSON.parse(body).id, status: 'uploading', uploadedParts: 0 });
  }
  const api = createApi({
    baseUrl: 'https://glassine.test',
    transport: { text, bytes: jest.fn() },
  });
  let report: (state: NetworkState) => void;
  const network = createNetwork((given) => (report = given));
  const app = await renderWithApp(
    <UploadsProvider>
      <AddButton />
      <PickerWait />
      <UploadTray />
    </UploadsProvider>,
    { services: { uploader, network }, api, library: { items } },
  );
  return {
    ...{ ...app, uploader, onTheWay },
    connect: (state: NetworkState) => act(async () => report(state)),
    untilSending: (count: number) => waitFor(() => expect(onTheWay).toHaveLength(count)),
    arrive: (count: number) =>
      act(async () => onTheWay.splice(0, count).forEach((one) => one.arrive())),
    pick(files: SourceFile[] | Promise<SourceFile[]> | 'denied') {
      uploader.pick.mockImplementationOnce(async () =>
        files === 'denied' ? files : { files: await files },
      );
      return chooseFromMenu('Upload photos');
    },
  };
}

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
  AppState.currentState = 'active';
});

test('a file that was cut off shows why, and Retry finishes it', async () => {
  const phone = await setUp();
  await phone.pick(photos(1));
  await phone.untilSending(1);
  await phone.connect({ online: false, wifi: false });
  await screen.findByText('Stalled · went offline');
  expect(phone.onTheWay.pop()!.signal.aborted).toBe(true);

  await phone.connect({ online: true, wifi: false });
  await press('Retry 0.nef');
  await phone.untilSending(1);
  const letScreenSleep = phone.uploader.keepAwake.mock.results[0]!.value;
  expect(letScreenSleep).not.toHaveBeenCalled();
  await phone.arrive(1);
  await screen.findByText('Uploaded 1 file');
  expect(letScreenSleep).toHaveBeenCalled();
  expect(phone.uploader.notify).not.toHaveBeenCalled();
});

test('Stop batch asks first, aborts what is on its way and keeps what arrived', async () => {
  const phone = await setUp();
  await phone.pick(photos(20));
  await phone.untilSending(2);
  await phone.arrive(2);
  await screen.findByText('Uploading 3 of 20');
  await phone.untilSending(4);
  await press('Stop batch');
  await answer('Stop');
  await screen.findByText('Stopped. 2 uploaded, 18 cancelled.');
  expect(phone.onTheWay.map(({ signal }) => signal.aborted)).toEqual([true, true, true, true]);
});

test('a stalled file that is picked again is retried, with no question', async () => {
  const phone = await setUp();
  const photo = { ...photos(1)[0]!, modifiedAt: 1 };
  phone.uploader.transfer.mockResolvedValue({ status: 200, body: '{"sav' });
  await phone.pick([photo]);
  await screen.findByText('Stalled · the server’s reply couldn’t be read');

  phone.uploader.transfer.mockImplementation(async ({ url }) => json({ ...ready, id: idIn(url) }));
  await phone.pick([{ ...photo }]);
  await screen.findByText('Uploaded 1 file');
  expect(screen.queryAllByText(/already/i).length).toBe(0);
});

test('a proxy’s 413 is named as the server’s own limit', async () => {
  const phone = await setUp();
  phone.uploader.transfer.mockResolvedValue({ status: 413, body: '<html>Too large</html>' });
  await phone.pick(photos(1));
  await screen.findByText('The server isn’t set up to take uploads this large');
});

test('a stopped batch does not hide one that is running', async () => {
  const phone = await setUp();
  const files = photos(8);
  await phone.pick(files.slice(0, 3));
  await screen.findByText('Uploading 1 of 3');
  await phone.pick(files.slice(3));
  await screen.findByText('Uploading 1 of 5');
  await press('Stop batch');
  await answer('Stop');
  await screen.findByText('Uploading 1 of 3');
});

test('files whose folder was deleted for good are offered another', async () => {
  const phone = await setUp();
  const body = JSON.stringify({ code: 'folder_gone', message: 'No' });
  phone.uploader.transfer.mockResolvedValueOnce({ status: 404, body });
  await phone.pick(photos(1));
  await screen.findByText('Yours was deleted for good.');
  expect(screen.queryAllByText(/Restore/).length).toBe(0);
  await press('Choose folder');
  await press(/^Upload to /);
  await phone.untilSending(1);
  await phone.arrive(1);
  await screen.findByText('Uploaded 1 file');
});

test('Wi-Fi only holds a batch on mobile data', async () => {
  const phone = await setUp();
  await phone.pick(photos(1));
  await phone.untilSending(1);
  await press('Show all uploads');
  fireEvent(await screen.findByRole('switch', { name: /Wi-Fi only/ }), 'press');
  await screen.findAllByText('Waiting for Wi-Fi');
  expect(phone.onTheWay.pop()!.signal.aborted).toBe(true);
  await phone.connect({ online: true, wifi: true });
  await phone.untilSending(1);
});

test('out of sight, the end is notified', async () => {
  const phone = await setUp();
  await phone.pick(photos(4));
  await screen.findByText('Uploading 1 of 4');
  await phone.untilSending(2);
  await act(async () => {
    AppState.currentState = 'background';
    for (const [, tell] of jest.mocked(AppState.addEventListener).mock.calls) tell('background');
  });

  await phone.arrive(2);
  await phone.untilSending(2);
  await phone.arrive(2);
  await screen.findByText('Uploaded 4 files');
  expect(phone.uploader.notify.mock.calls).toEqual([
    ['Upload finished', '4 files are in your Library.'],
  ]);
});

test('denied photo access offers Settings and the file picker', async () => {
  const phone = await setUp();
  await phone.pick('denied');
  await answer('Open Settings');
  await waitFor(() => expect(phone.services.openSettings).toHaveBeenCalled());

  await phone.pick('denied');
  phone.uploader.pick.mockResolvedValueOnce({ files: photos(1) });
  await answer('Choose files');
  await screen.findByText('Uploading 1 of 1');
  expect(phone.uploader.pick).toHaveBeenLastCalledWith('files');
});

test('acceptance 10: on Free, a 3 GB file is blocked before any of it is read', async () => {
  const phone = await setUp();
  const film = { ...photos(1)[0]!, size: 3 * GB, read: jest.fn() };
  await phone.pick([film]);
  await answer('Upgrade to Pro');
  await waitFor(() =>
    expect(phone.navigated.mock.calls).toMatchObject([[{ payload: { name: 'Plan' } }]]),
  );
  expect(film.read).not.toHaveBeenCalled();
});

test('6 GB on Free gives the true figures, the file limit, what fits and Recently Deleted', async () => {
  const old = testFile('Old.mov', { sizeBytes: GB / 2, deletedAt: Date.now() });
  const phone = await setUp([{ ...old, deletedWithId: old.id }]);
  const films = photos(4).map((film) => ({ ...film, size: 1.5 * GB }));
  await phone.pick(films);
  await screen.findByText(/^These 4 files need 6 GB, and 5 GB is left\..*would free 500 MB/);
  await screen.findByRole('button', { name: 'Upload the 3 that fit' });
  await press('Close');
  await waitFor(() => expect(screen.queryAllByText('Not enough storage').length).toBe(0));

  await phone.connect({ online: false, wifi: false });
  await phone.pick([...films, { ...films[0]!, name: 'Long.mov', size: 3 * GB }]);
  await screen.findByText(/need 9 GB.*One of them is also over this plan’s limit of 2 GB a file/);
  await answer('Open Recently Deleted');
  await screen.findByText('Not enough storage left. Waiting for room');
  expect(phone.navigated.mock.calls).toMatchObject([[{ payload: { name: 'Trash' } }]]);
});

test('Choose again asks before it takes a namesake, from the tray or from the list of uploads', async () => {
  const phone = await setUp();
  const [photo, namesake] = [photos(1)[0]!, { ...photos(1)[0]!, modifiedAt: 2 }];
  await phone.pick([{ ...photo, read: () => Promise.reject(new UploadError('missing')) }]);
  async function chooseAgain(reply: string) {
    await screen.findAllByText('1 file interrupted');
    phone.uploader.pick.mockResolvedValueOnce({ files: [namesake] });
    await chooseFromMenu('Choose photos');
    await answer(reply);
  }
  await chooseAgain('Leave it out');
  expect(phone.uploader.transfer).not.toHaveBeenCalled();
  await press('Show all uploads');
  await screen.findByRole('switch', { name: /Wi-Fi only/ });
  await chooseAgain('Upload in its place');
  await phone.untilSending(1);
  await screen.findByRole('switch', { name: /Wi-Fi only/ });
});

test('the wait for a picker to copy its files is shown', async () => {
  const { pick } = await setUp();
  let finish: (files: []) => void;
  await pick(new Promise((resolve) => (finish = resolve)));
  const notices = () => screen.queryAllByText('Waiting for the files that you choose…').length;
  expect(notices()).toBe(1);
  await act(async () => finish([]));
  expect(notices()).toBe(0);
});
