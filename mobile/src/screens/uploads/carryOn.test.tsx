import { createHash, randomBytes } from 'node:crypto';
import { PART_BYTES } from '@glassine/core/crypto/contentSizes';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { scheduleNotificationAsync } from 'expo-notifications';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { forkServer, transport } from '../../../jest/realServer';
import { chooseFromMenu } from '../../../jest/renderWithApp';
import { testServices } from '../../../jest/services';
import { press } from '../../../jest/sharing';
import { nativeService, nativeUploads } from '../../../jest/uploadsNative';
import { App } from '../../App';
import { createNetwork } from '../../services/network';
import { uploadsServices } from '../../services/phone/uploads/uploadsServices';
import { partsFolder } from '../../services/phone/uploads/transfer';

jest.mock('expo-media-library', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync() {},
  async deactivateKeepAwake() {},
}));
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  getPermissionsAsync: async () => ({ granted: true }),
  requestPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync() {},
  dismissNotificationAsync() {},
}));

let server: any;
beforeAll(async () => (server = await forkServer('uploadsProcess.ts')));
afterAll(() => server.stop());

const uploads = nativeUploads();
const notified = () =>
  jest
    .mocked(scheduleNotificationAsync)
    .mock.calls.flatMap(([{ content, trigger }]) => (trigger ? [] : content.title));

const moveTo = (state: 'active' | 'background') =>
  act(async () => {
    AppState.currentState = state;
    for (const [, tell] of jest.mocked(AppState.addEventListener).mock.calls) tell(state);
  });

async function openLibrary(others = {}) {
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  AppState.currentState = 'active';
  const { serverUrl, keyStore } = server;
  const phone = { serverUrl, keyStore, transport, ...uploadsServices({} as never) };
  const services = testServices({ ...phone, ...others });
  render(<App services={services} />);
  await press(/^Library/, 'tab');
  return services;
}

/** As Android's providers do, it gives each an address that ends in a number. */
function photosOnDisk(first: number, count: number, size = 10_000) {
  const hashes: Record<string, string> = {};
  const assets = Array.from({ length: count }, (_, n) => {
    const [name, bytes] = [`DSC_${first + n}.NEF`, randomBytes(size)];
    const file = new File(Paths.cache, `picked/1000${first + n}`);
    file.create({ intermediates: true });
    file.write(new Uint8Array(bytes));
    hashes[name] = createHash('sha256').update(bytes).digest('hex');
    return { uri: file.uri, name, fileName: name, size: bytes.length };
  });
  return { assets, hashes };
}

async function pickPhotos(...which: Parameters<typeof photosOnDisk>) {
  const { assets, hashes } = photosOnDisk(...which);
  const picker = Platform.OS === 'ios' ? launchImageLibraryAsync : getDocumentAsync;
  (picker as jest.Mock).mockResolvedValueOnce({ assets });
  await chooseFromMenu('Upload photos');
  return hashes;
}

async function onIos() {
  await openLibrary();
  await pickPhotos(100, 8);
  await screen.findByText('You can lock the phone. The rest will upload.');
  await press('Stop batch');
  await press('Stop');
  await screen.findByText('Stopped. 0 uploaded, 8 cancelled.');
  expect([uploads.sessions(), partsFolder().list()]).toEqual([[], []]);

  const hashes = await pickPhotos(1, 12);
  await waitFor(() => expect(uploads.sessions()).toEqual(Array(12).fill('background')));
  await moveTo('background');
  const wake = await uploads.send();
  expect(await server.report()).toEqual(hashes);
  await act(async () => wake());
  await screen.findByText('Uploaded 12 files');
  expect([notified(), partsFolder().list()]).toEqual([['Upload finished'], []]);
}

async function onAndroid() {
  const service = nativeService();
  await openLibrary();
  service.isRefused = true;
  const hashes = await pickPhotos(1, 12);
  await screen.findByText(/^Android won’t let this go on in the background/);
  await moveTo('background');
  await screen.findByText('Paused by Android');
  expect([notified(), uploads.sessions()]).toEqual([['Upload paused'], []]);

  service.isRefused = false;
  await moveTo('active');
  await waitFor(() => expect(uploads.sessions()).toHaveLength(2));
  await moveTo('background');
  (await uploads.send())();
  await waitFor(() =>
    expect(service.notification).toMatchObject({
      foregroundServiceType: ['dataSync'],
      taskDesc: expect.stringMatching(/^Uploading 3 of 12/),
      progressBar: { max: 100, value: 16 },
    }),
  );
  await waitFor(async () => {
    (await uploads.send())();
    expect([notified().at(-1), service.notification]).toEqual(['Upload finished', null]);
  });
  expect(await server.report()).toEqual(hashes);
}

if (Platform.OS === 'ios')
  test('a whole batch arrives while the app sleeps, unless it is stopped', onIos);
else test('a batch goes on under the service, and pauses without it', onAndroid);

async function untilUploaded(hashes: object) {
  await waitFor(async () => {
    (await uploads.send())();
    screen.getByText('Uploaded 1 file');
  });
  expect(await server.report()).toMatchObject(hashes);
}

test('refused photo access offers Settings, and the file picker, whose choice arrives', async () => {
  nativeService();
  const { openSettings } = await openLibrary();
  jest.mocked(PermissionsAndroid.request).mockResolvedValue('never_ask_again');
  const { assets, hashes } = photosOnDisk(200, 1);
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ assets } as never);

  for (const way of ['Open Settings', 'Choose files']) {
    jest
      .mocked(requestMediaLibraryPermissionsAsync)
      .mockResolvedValueOnce({ granted: false } as never);
    await chooseFromMenu('Upload photos');
    await press(way);
    await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));
  }
  await untilUploaded(hashes);
});

test('an upload that is cut off goes on from its last part, even after a restart', async () => {
  nativeService();
  let report: any;
  const network = createNetwork((given) => (report = given)({ online: true, wifi: true }));
  const { storage } = await openLibrary({ network });
  uploads.sent.length = 0;
  const hashes = await pickPhotos(300, 1, PART_BYTES + 1000);
  await waitFor(() => expect(uploads.sessions()).not.toEqual([]));
  const hear = await uploads.send(1);
  await act(async () => hear());
  await act(async () => report({ online: false, wifi: false }));
  await screen.findAllByText(/offline/);
  expect(await server.report()).not.toMatchObject(hashes);

  screen.unmount();
  await openLibrary({ storage });
  await untilUploaded(hashes);
  expect(uploads.sent.map((url) => /parts\/(\d+)/.exec(url)?.[1]).sort()).toEqual(['1', '2']);
});
