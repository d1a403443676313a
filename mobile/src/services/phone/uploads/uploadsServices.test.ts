import type { PickKind } from '@glassine/core/uploads/browser/pickers';
import { factsOf, type Picked, type SourceFile } from '@glassine/core/uploads/picking/source';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getPermissionsAsync, scheduleNotificationAsync } from 'expo-notifications';
import { PermissionsAndroid, Platform } from 'react-native';
import { uploadsServices } from './uploadsServices';
import { copiesFolder } from './sources';
import { backgroundSession, partsFolder } from './transfer';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-media-library', () => ({
  Asset: jest.fn((id: string) => ({
    getCreationTime: async () =>
      id === 'ph://4F2A/L0/001' ? Date.UTC(2025, 2, 4) : Promise.reject(new Error('Not found')),
  })),
}));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const { uploader } = uploadsServices({} as never);
const isIos = Platform.OS === 'ios';
const photoPicker = isIos ? launchImageLibraryAsync : getDocumentAsync;
const askAndroid = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
const pick = async (kind: PickKind) => ((await uploader.pick(kind)) as Picked).files;
const answer = (call: unknown, value: object) => (call as jest.Mock).mockResolvedValueOnce(value);
const textOf = async (source: SourceFile, start = 0, end = source.size) =>
  Buffer.from(await source.read({ start, end })).toString();

function write(folder: Directory, path: string, text: string) {
  const file = new File(folder, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

async function pickedPhoto(text = 'original bytes', assetId = '4F2A/L0/001') {
  const { uri } = write(Paths.cache, 'ImagePicker/4F2A.jpeg', text);
  const asset = { uri, mimeType: 'image/heic', size: text.length };
  const name = 'IMG_0042.HEIC';
  const told = isIos ? { fileName: name, assetId } : { name, lastModified: Date.UTC(2025, 2, 4) };
  answer(photoPicker, { assets: [{ ...asset, ...told }] });
  return (await pick('photos'))[0]!;
}

afterEach(() => {
  uploader.wipe?.();
  jest.clearAllMocks();
});

describe('pickers', () => {
  test('photos are asked for as they are stored, and keep the camera’s name and type', async () => {
    const photo = await pickedPhoto();
    const asStored = {
      quality: 1,
      allowsEditing: false,
      preferredAssetRepresentationMode: 'current',
      videoExportPreset: 0,
      shouldDownloadFromNetwork: true,
    };
    expect(photoPicker).toHaveBeenCalledWith(
      expect.objectContaining(isIos ? asStored : { type: ['image/*', 'video/*'] }),
    );
    expect(photo).toMatchObject({ name: 'IMG_0042.HEIC', mimeType: 'image/heic', size: 14 });
    expect(await textOf(photo, 9)).toBe('bytes');
  });

  test('a photo keeps its own date through being copied, and is picked even with none', async () => {
    const reopened = await uploader.sources.reopen(factsOf(await pickedPhoto()));
    expect(reopened.originalDate).toBe(Date.UTC(2025, 2, 4));
    expect(await textOf(await pickedPhoto('unlisted', 'not allowed'))).toBe('unlisted');
  });

  test('without access to photos, no picker opens', async () => {
    if (isIos) answer(requestMediaLibraryPermissionsAsync, { granted: false });
    else askAndroid.mockResolvedValueOnce('denied');
    expect(await uploader.pick('photos')).toBe('denied');
    expect(photoPicker).not.toHaveBeenCalled();
  });

  test('a document is not copied, and releasing it deletes only a copy that iOS made', async () => {
    const { uri } = write(Paths.document, 'Inbox/Brief.pdf', 'brief');
    answer(getDocumentAsync, { assets: [{ uri, name: 'Brief.pdf' }] });
    const [brief] = await pick('files');
    expect(getDocumentAsync).toHaveBeenCalledWith({ multiple: true, copyToCacheDirectory: false });
    expect(await textOf(brief!)).toBe('brief');
    expect(askAndroid.mock.calls).toEqual(
      isIos ? [] : [['android.permission.ACCESS_MEDIA_LOCATION']],
    );
    uploader.sources.release(brief!);
    expect(new File(brief!.uri!).exists).toBe(!isIos);
  });

  test('a folder keeps its tree, and its files stay where they are', async () => {
    write(Paths.document, 'Hallstatt/Notes.txt', 'notes');
    const raw = write(Paths.document, 'Hallstatt/RAW/1.nef', 'raw');
    answer(jest.spyOn(Directory, 'pickDirectoryAsync'), new Directory(Paths.document, 'Hallstatt'));
    const files = await pick('folder');
    expect(files.map(({ folders, name }) => [...folders!, name].join('/'))).toEqual([
      'Hallstatt/Notes.txt',
      'Hallstatt/RAW/1.nef',
    ]);
    files.forEach(uploader.sources.release);
    expect(raw.exists).toBe(true);
  });

  test('a folder keeps its empty folders, and one with only a system file is empty', async () => {
    write(Paths.document, 'Gosau/RAW/1.nef', 'raw');
    write(Paths.document, 'Gosau/Selects/.DS_Store', '');
    new Directory(Paths.document, 'Gosau/RAW/Rejects').create();
    answer(jest.spyOn(Directory, 'pickDirectoryAsync'), new Directory(Paths.document, 'Gosau'));
    const { emptyFolders } = (await uploader.pick('folder')) as Picked;
    expect(emptyFolders!.map((path) => path.join('/')).sort()).toEqual([
      'Gosau/RAW/Rejects',
      'Gosau/Selects',
    ]);
  });

  test('files in a folder whose addresses are ids keep their real names', async () => {
    answer(jest.spyOn(Directory, 'pickDirectoryAsync'), {
      uri: 'content://com.android.providers.downloads.documents/tree/Shoot/',
      name: 'Shoot',
      list: () => [write(Paths.document, 'Downloads/1042', 'raw')],
      info: () => ({ files: ['1.nef'] }),
    });
    expect(await pick('folder')).toMatchObject([{ name: '1.nef', folders: ['Shoot'] }]);
  });

  test('closing a picker picks nothing', async () => {
    answer(photoPicker, { canceled: true, assets: null });
    answer(getDocumentAsync, { canceled: true, assets: null });
    const code = isIos ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValueOnce({ code });
    expect([await pick('photos'), await pick('files'), await pick('folder')]).toEqual([[], [], []]);
  });
});

describe('sources', () => {
  test('a range longer than one read step comes back whole', async () => {
    const text = '0123456789'.repeat(500_000);
    expect((await textOf(await pickedPhoto(text), 3)) === text.slice(3)).toBe(true);
  });

  test('a read outlasts a handle that Android closes, and waits on no timer', async () => {
    const photo = await pickedPhoto();
    const readBytes = jest.fn(() => {
      throw new Error('Bad file descriptor');
    });
    jest.spyOn(File.prototype, 'open').mockReturnValueOnce({ readBytes, close() {} } as never);
    const timer = jest.spyOn(globalThis, 'setTimeout');
    expect(await textOf(photo, 9)).toBe('bytes');
    expect([readBytes.mock.calls.length, timer.mock.calls.length]).toEqual([1, 0]);
    timer.mockRestore();
  });

  test('a file that changes or goes says which', async () => {
    const photo = await pickedPhoto();
    new File(photo.uri!).write('retouched byte');
    await expect(textOf(photo)).rejects.toMatchObject({ cause: 'changed' });
    new File(photo.uri!).delete();
    await expect(uploader.sources.reopen(photo)).rejects.toMatchObject({ cause: 'missing' });
  });

  test('a copy is found and released after an update has moved the app’s folder', async () => {
    const photo = await pickedPhoto();
    const saved = { ...photo, uri: photo.uri!.replace(Paths.cache.uri, 'file:///before/cache/') };
    expect(await textOf(await uploader.sources.reopen(saved))).toBe('original bytes');
    uploader.sources.release(saved);
    expect(copiesFolder().list()).toEqual([]);
  });
});

describe('transfer', () => {
  const upload = jest.spyOn(File.prototype, 'upload');
  const request = {
    url: 'https://glassine.test/files/1/parts/2',
    headers: { authorization: 'Bearer token' },
    pieces: [Uint8Array.of(1, 2), Uint8Array.of(3)],
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };

  test('a part is sent as a file, which is then deleted', async () => {
    upload.mockImplementationOnce(async function (this: File, _url, options) {
      options?.onProgress?.({ bytesSent: 2, totalBytes: 3 });
      return { status: 413, body: this.bytesSync().join(), headers: {} };
    });
    expect(await uploader.transfer(request)).toMatchObject({ status: 413, body: '1,2,3' });
    const { url, headers, signal, onProgress } = request;
    expect(upload).toHaveBeenCalledWith(
      url,
      expect.objectContaining({ httpMethod: 'PUT', sessionType: 'foreground', headers, signal }),
    );
    expect(onProgress).toHaveBeenCalledWith(2);
    expect(partsFolder().list()).toEqual([]);
  });

  test('a part that is handed over is kept for its next attempt, unlike an earlier launch’s', async () => {
    write(partsFolder(), 'earlier', 'ciphertext');
    const attempts = new AbortController();
    const handOver = { onStored: jest.fn(), ended: attempts.signal };
    upload.mockImplementation(async function (this: File, _url, options) {
      throw new Error(`${options?.sessionType} lost ${this.bytesSync().join()}`);
    });
    for (const pieces of [[...request.pieces], []]) {
      await expect(uploader.transfer({ ...request, pieces, handOver })).rejects.toThrow(
        'background lost 1,2,3',
      );
      backgroundSession.clearLeftovers();
      expect([pieces, partsFolder().list().length]).toEqual([[], 1]);
    }
    attempts.abort();
    await expect(uploader.transfer(request)).rejects.toThrow('foreground lost');
    expect([handOver.onStored.mock.calls.length, partsFolder().list()]).toEqual([1, []]);
  });
});

test('the screen stays awake until each caller lets go, and a refusal is borne', async () => {
  jest.mocked(activateKeepAwakeAsync).mockRejectedValueOnce(new Error('No current activity'));
  const [letGo] = [uploader.keepAwake(), uploader.keepAwake()];
  const [first, second] = jest.mocked(activateKeepAwakeAsync).mock.calls;
  expect(first).not.toEqual(second);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  letGo();
  await waitFor(() => expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([first]));
});

test('a notification shows only where they are allowed', async () => {
  for (const granted of [false, true]) {
    answer(getPermissionsAsync, { granted });
    await uploader.notify('Upload finished', `${granted}`);
  }
  expect(jest.mocked(scheduleNotificationAsync).mock.calls).toEqual([
    [{ content: { title: 'Upload finished', body: 'true' }, trigger: null }],
  ]);
});
