import { bytesDownload } from '@glassine/core/downloads/download';
import { File, Paths } from 'expo-file-system';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { signaturesServices } from './signaturesServices';

jest.mock('expo-image-picker', () => ({
  CameraType: { front: 'front' },
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-sqlite', () => ({}));
jest.mock('../previews/render', () => ({ render: async () => ({ thumbnail: Uint8Array.of(7) }) }));

const { takePhoto, sharePdf } = signaturesServices({} as never);

test('a signer’s photo leaves no file behind, and a refusal or a change of mind gives none', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValueOnce({ granted: false } as never);
  expect(await takePhoto()).toBe('denied');
  jest.mocked(launchCameraAsync).mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await takePhoto()).toBeNull();

  const taken = new File(Paths.cache, 'taken.jpg');
  taken.write('pixels');
  jest.mocked(launchCameraAsync).mockResolvedValueOnce({ assets: [{ uri: taken.uri }] } as never);
  expect([await takePhoto(), taken.exists]).toEqual([Uint8Array.of(7), false]);
});

test('a shared copy lasts until the other app has had time to read it', async () => {
  jest.useFakeTimers();
  await sharePdf(
    bytesDownload({ name: 'Release.pdf', mimeType: 'application/pdf' }, Uint8Array.of(37)),
  );
  const shared = new File(jest.mocked(shareAsync).mock.lastCall![0]);
  expect([shared.name, shared.textSync()]).toEqual(['Release.pdf', '%']);
  jest.runAllTimers();
  jest.useRealTimers();
  expect(shared.exists).toBe(false);
});
