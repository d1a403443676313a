import { bytesDownload } from '@glassine/core/downloads/download';
import type { Watching } from '@glassine/core/downloads/streams';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { Asset } from 'expo-media-library';
import { BackHandler, Platform } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { testFile } from '../../../../dev/testing/libraryItems';
import { chooseFromMenu, renderWithApp } from '../../../jest/renderWithApp';
import { press, showViewer } from '../../../jest/showViewer';
import { Button } from '../../components/controls/Button';
import { toast } from '../../components/feedback/toast';
import { locks } from '../../components/lock';
import { downloadsServices } from '../../services/phone/downloads/downloadsServices';
import { DownloadsProvider } from '../../state/downloads/DownloadsProvider';
import { useSaveDownload } from '../../state/downloads/useSaveDownload';
import { ViewerPage } from './ViewerPage';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: async () => ({ granted: true }),
}));

const photo = testFile('IMG_1.HEIC', {
  pictures: {
    thumbnail: { revision: 1, sizeBytes: 900 },
    preview: { revision: 1, sizeBytes: 9000 },
  },
  record: { name: 'IMG_1.HEIC', width: 4032, height: 3024, camera: { model: 'iPhone 17' } },
});

// Animations then move only while a test waits for something.
jest.useFakeTimers();

const untilClosed = () =>
  waitFor(() => expect(screen.queryAllByLabelText('Viewer').length).toBe(0));

/** What the native side calls as the page's first gesture of this kind goes on. */
const handlersOf = (kind: 'Pan' | 'Pinch') =>
  screen
    .UNSAFE_getByType(ViewerPage)
    .findByType(GestureDetector)
    .props.gesture.toGestureArray()
    .find(({ handlerName }: any) => handlerName === `${kind}GestureHandler`).handlers;

it('decrypts the original on a pinch, and deletes it when Back closes the viewer', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const copy: any = { url: 'file:///IMG_1.HEIC', release: jest.fn() };
  const localCopy = jest.fn(async () => copy);
  await showViewer([photo], { localCopy });
  expect(screen.getByRole('img', { name: 'IMG_1.HEIC' })).toBeOnTheScreen();
  expect(localCopy).not.toHaveBeenCalled();

  handlersOf('Pinch').onChange({ scaleChange: 2, focalX: 100, focalY: 300 });
  await waitFor(() => expect(localCopy).toHaveBeenCalledTimes(1));
  const { props } = await waitFor(() => screen.UNSAFE_getByProps({ url: copy.url }));
  expect([props.contentFit, props.allowDownscaling]).toEqual(
    Platform.OS === 'android' ? ['fill', true] : ['contain', false],
  );

  act(() => void (listen.mock.lastCall![1] as () => boolean)());
  await untilClosed();
  expect(copy.release).toHaveBeenCalled();
});

it('describes the photo, and closes on a swipe down', async () => {
  await showViewer([photo]);
  await press('Info');
  expect(screen.getByText('4032 × 3024 · 12.2 MP')).toBeOnTheScreen();
  expect(screen.getByText('iPhone 17')).toBeOnTheScreen();
  await press('Close');

  await act(async () => handlersOf('Pan').onEnd({ translationY: 200, velocityY: 0 }, true));
  await untilClosed();
});

it('shows a video’s progress while it decrypts, and can cancel it and start again', async () => {
  const attempts: (Watching & { finish(local: any): void })[] = [];
  await showViewer([testFile('Film.mov')], {
    playable: (_typed, _file, watching) =>
      new Promise((finish) => attempts.push({ ...watching, finish })),
  });
  await screen.findByRole('button', { name: 'Cancel' });
  act(() => attempts[0]!.onProgress!(400));
  expect(screen.getByLabelText('Opening')).toHaveAccessibilityValue({ now: 40 });
  await press('Cancel');
  expect(attempts[0]!.signal!.aborted).toBe(true);

  await press('Play');
  await act(async () => attempts[1]!.finish({ url: 'file:///Film.mov', release() {} }));
  const { player } = screen.UNSAFE_getByType('VideoView' as never).props;
  expect(player.source).toBe('file:///Film.mov');
  expect(player.play).toHaveBeenCalled();
});

it('plays a film only where the lock can cover it, and ends it at the lock', async () => {
  const film = { url: 'file:///Film.mov', release: jest.fn() };
  await showViewer([testFile('Film.mov')], { playable: async () => film });
  const { props } = await waitFor(() => screen.UNSAFE_getByType('VideoView' as never));
  expect(props.fullscreenOptions.enable).toBe(Platform.OS === 'ios');

  const unlock = await act(async () => locks.add('session'));
  act(unlock);
  expect(screen.UNSAFE_queryAllByType('VideoView' as never).length).toBe(0);
  expect(film.release).toHaveBeenCalled();
});

it('offers to save what it cannot show, with progress and a way to cancel', async () => {
  const save = jest.fn((_download, _watching: Watching) => new Promise<void>(() => undefined));
  await showViewer([testFile('Layout.indd')], { openDestination: async () => save });
  expect(screen.getByText('This file can’t be shown here')).toBeOnTheScreen();
  await press('Save to Files');

  const [download, { onProgress, signal }] = save.mock.lastCall!;
  expect(download.name).toBe('Layout.indd');
  act(() => onProgress!(250));
  expect(screen.getByLabelText('Layout.indd')).toHaveAccessibilityValue({ now: 25 });
  await press('Cancel download');
  expect(signal!.aborted).toBe(true);
});

it('points to Settings when Photos may not be added to', async () => {
  const told = jest.spyOn(toast, 'info').mockImplementation(() => undefined);
  const { services } = await showViewer([photo], { openDestination: async () => null });
  await chooseFromMenu('Save to Photos');
  expect(told).toHaveBeenCalledWith('Glassine isn’t allowed to add to Photos.', {
    action: { label: 'Settings', onPress: services.openSettings },
  });
});

it('saves the rest when Photos refuses a file, and offers Files for that one', async () => {
  const inPhotos: string[] = [];
  jest.mocked(Asset.create).mockImplementation(async (uri): Promise<any> => {
    if (uri.endsWith('.mkv')) throw new Error('It has an unknown media type');
    inPhotos.push(Paths.basename(uri));
  });
  const folder = new Directory(Paths.document, 'Exports');
  folder.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
  const shoot = ['1.jpg', 'Film.mkv', '2.jpg'].map((name) =>
    bytesDownload({ name }, new Uint8Array(1)),
  );
  function SaveAll() {
    const save = useSaveDownload();
    return <Button label="Save all" onPress={() => save(Promise.resolve(shoot), 'photos')} />;
  }
  await renderWithApp(
    <DownloadsProvider>
      <SaveAll />
    </DownloadsProvider>,
    { services: downloadsServices({} as never) },
  );

  await press('Save all');
  await screen.findByText('Photos didn’t take Film.mkv');
  expect(screen.getByText('The other 2 were saved.')).toBeOnTheScreen();
  expect(inPhotos).toEqual(['1.jpg', '2.jpg']);

  await press('Save to Files');
  await screen.findByText('Saved to Files');
  expect(folder.list().map(({ name }) => name)).toEqual(['Film.mkv']);
});
