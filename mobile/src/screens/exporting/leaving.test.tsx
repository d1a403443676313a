import { offline } from '@glassine/core/api/errors';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import { forkServer, transport } from '../../../jest/realServer';
import { chooseFromMenu } from '../../../jest/renderWithApp';
import { testServices } from '../../../jest/services';
import { App } from '../../App';
import { createNetwork } from '../../services/network';
import { exportOutlets } from '../../services/phone/exporting/exportOutlets';
import { createKeptStorage } from '../../services/phone/kept/keptStorage';
import { wipeDevice } from '../../state/accounts/wipes';

jest.mock('expo-media-library', () => ({}));

let studio: any;
beforeAll(async () => (studio = await forkServer('leavingProcess.ts')));
afterAll(() => studio.stop());

function launch(address: string, overrides = {}) {
  const { serverUrl, keyStore } = studio;
  jest.mocked(Linking.getInitialURL).mockResolvedValue(serverUrl + address);
  const phone = { exportOutlets, keptStorage: createKeptStorage() };
  const services = testServices({ serverUrl, transport, keyStore, ...phone, ...overrides });
  render(<App services={services} />);
  return services;
}

test('a kept folder is ciphertext among the documents, shows offline, and goes on signing out', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(8e9);
  const address = `/library/${studio.folderId}`;
  const { storage } = launch(address);
  await screen.findByLabelText('Lake.jpg');
  await chooseFromMenu('Keep on this device');
  fireEvent.press(await screen.findByText('With originals'));
  fireEvent.press(screen.getByRole('button', { name: 'Keep on this device' }));
  await screen.findByText('With originals · 1 file · 35 B');
  const folder = new Directory(Paths.document, 'kept');
  const stored = folder.list().map((file) => Buffer.from((file as File).bytesSync()));
  expect(stored).toHaveLength(3);
  expect(Buffer.concat(stored).includes('pixel')).toBe(false);
  await waitFor(async () =>
    expect((await storage.keys('vault/library/')).join()).toMatch('manifest'),
  );
  screen.unmount();

  for (const key of await storage.keys('vault/pictures/')) await storage.delete(key);
  const fail = () => Promise.reject(offline());
  const pictureUrl = jest.fn(() => ({ url: 'data:,', release() {} }));
  const services = launch(address, {
    storage,
    pictureUrl,
    transport: { bytes: fail, text: fail },
    network: createNetwork((report) => report({ online: false, wifi: false })),
  });
  await screen.findByText('With originals · 1 file · 35 B');
  await waitFor(() =>
    expect(String(Buffer.from(pictureUrl.mock.lastCall[0]))).toBe('small pixels'),
  );
  await wipeDevice(services);
  expect(folder.exists).toBe(false);
});

test('an export stopped by a full disk carries on after a restart, into the folder that is picked', async () => {
  const disk = new Directory(Paths.document, 'Drive');
  disk.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(disk);
  // Both systems give back an encoded address, which Expo's stand-in does not.
  const { createFile, createDirectory } = Directory.prototype;
  jest.spyOn(Directory.prototype, 'createDirectory').mockImplementation(function (name) {
    return createDirectory.call(this, encodeURI(name));
  });
  let isFull = true;
  const creating = jest
    .spyOn(Directory.prototype, 'createFile')
    .mockImplementation(function (name, type) {
      if (isFull && name.includes('index')) throw new Error('No space left on device');
      return createFile.call(this, encodeURI(name), type);
    });
  const { storage } = launch('/settings/export');
  fireEvent.press(await screen.findByText('Start export'));
  await screen.findByText(/It couldn’t be written/);
  screen.unmount();

  isFull = false;
  creating.mockClear();
  const { uploader } = launch('/settings/export', { storage });
  fireEvent.press(await screen.findByText('Carry on'));
  await screen.findByText('Everything is saved');
  const [own, ...others] = disk.list();
  expect(others).toEqual([]);
  expect(new File(own, studio.workspaceName, 'Library/Day_ 1/Lake.jpg').textSync()).toBe(
    'every pixel',
  );
  expect(new File(own, 'index.html').textSync()).toContain('Day: 1');
  expect(creating.mock.calls.map(([name]) => name)).not.toContain('Lake.jpg');
  const [waking] = jest.mocked(uploader.keepAwake).mock.results;
  expect(waking!.value).toHaveBeenCalledTimes(1);
});

test('a long file outlasts a garbage collection, which on Android closes a document’s handle', async () => {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(Paths.document);
  const opening = jest.spyOn(File.prototype, 'open');
  const { folder }: any = await exportOutlets.open({ name: 'Films' } as never);
  const film = await folder.createFile('Film.mov');

  await film.write(Uint8Array.of(1));
  if (Platform.OS === 'android') for (const { value } of opening.mock.results) value.close();
  await film.write(Uint8Array.of(2));
  await film.close();

  expect([...new File(Paths.document, 'Films/Film.mov').bytesSync()]).toEqual([1, 2]);
});
