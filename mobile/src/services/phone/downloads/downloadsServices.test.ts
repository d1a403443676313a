import { planArchives } from '@glassine/core/downloads/archives';
import { bytesDownload, fileDownload } from '@glassine/core/downloads/download';
import { Directory, File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { downloadsServices } from './downloadsServices';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const bytesOf = (text: string) => Uint8Array.from(Buffer.from(text));
const remote = (text: string) => ({ size: text.length, read: async () => bytesOf(text) });
const photo = (name = 'IMG_1.jpg') => bytesDownload({ name }, bytesOf('pixels'));
const start = () => downloadsServices({} as never).downloads;

function leftInTheClear() {
  const folder = new Directory(Paths.cache, 'decrypted');
  return folder.exists ? folder.list() : [];
}

async function pickFolder(name: string) {
  const folder = new Directory(Paths.document, name);
  folder.create();
  new File(folder, 'IMG_1.jpg').write('older');
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValueOnce(folder);
  const save = (await start().openDestination('files'))!;
  const contents = () =>
    Object.fromEntries(folder.list().map((file) => [file.name, (file as File).textSync()]));
  return { save, contents };
}

test('Save to Photos asks only to add, and hands over the original under its own name', async () => {
  const added: string[] = [];
  jest.mocked(Asset.create).mockImplementation(async (uri) => {
    added.push(new File(uri).name, new File(uri).textSync());
    return {} as Asset;
  });
  await (await start().openDestination('photos'))!(photo(), {});
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
  expect(added).toEqual(['IMG_1.jpg', 'pixels']);
  expect(leftInTheClear()).toEqual([]);

  jest.mocked(requestPermissionsAsync).mockResolvedValueOnce({ granted: false } as never);
  expect(await start().openDestination('photos')).toBeNull();
});

test('Save to Files overwrites nothing, and no name can leave the folder', async () => {
  const { save, contents } = await pickFolder('Exports');
  await save(photo(), {});
  await save(photo('..%2F..%2Fout.jpg'), {});
  expect(contents()).toEqual({
    'IMG_1.jpg': 'older',
    'IMG_1 (2).jpg': 'pixels',
    '.._2F.._2Fout.jpg': 'pixels',
  });
  expect(leftInTheClear()).toEqual([]);
});

test('a name with brackets and quotes is kept, in an address that Android accepts', async () => {
  const name = "Anna's day! [final] ^2.mov";
  const { url } = await start().playable({ name }, remote('frames'));
  expect(url).toMatch(/\/decrypted\/\d+\/[\w.()%-]+$/);
  expect([new File(url).name, new File(url).textSync()]).toEqual([name, 'frames']);
});

test('a folder is saved as a ZIP', async () => {
  const { save, contents } = await pickFolder('Archives');
  const files = [{ folders: ['Day 1'], name: 'Notes.txt', file: remote('golden hour') }];
  await save(planArchives('Shoot', files)[0]!, {});
  expect(contents()['Shoot.zip']).toMatch(/^PK.*Day 1\/Notes\.txtgolden hourPK/s);
});

test('closing the folder picker is a cancellation', async () => {
  jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockRejectedValueOnce({ code: 'ERR_PICKER_CANCELLED' });
  await expect(start().openDestination('files')).rejects.toMatchObject({ name: 'AbortError' });
});

test('a video reports progress with the screen awake, and cancelling it leaves nothing', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  const film = { size: 9_000_000, read: async () => bytesOf('frames') };
  await expect(
    start().playable({ name: 'Film.mov' }, film, { signal: controller.signal, onProgress }),
  ).rejects.toMatchObject({ name: 'AbortError' });
  expect(onProgress.mock.calls).toEqual([[6]]);
  expect(leftInTheClear()).toEqual([]);
  for (const call of [activateKeepAwakeAsync, deactivateKeepAwake]) {
    expect(call).toHaveBeenLastCalledWith(expect.stringContaining('Film.mov'));
  }
});

test('a file that would not fit is refused before any of it is fetched', async () => {
  const film = { size: Paths.availableDiskSpace + 1, read: jest.fn() };
  await expect(start().localCopy(fileDownload({ name: 'Film.mov' }, film))).rejects.toThrow(
    'There isn’t enough free space on this phone.',
  );
  expect(film.read).not.toHaveBeenCalled();
});

test('decrypted copies go when released, on signing out and at the next start', async () => {
  const downloads = start();
  const open = () => downloads.playable({ name: 'Tune.mp3' }, remote('notes'));
  const { url, release } = await open();
  expect(new File(url).textSync()).toBe('notes');
  release();
  expect(leftInTheClear()).toEqual([]);

  for (const end of [downloads.wipe, start]) {
    await open();
    expect(leftInTheClear()).toHaveLength(1);
    end();
    expect(leftInTheClear()).toEqual([]);
  }
});
