import { patchGallery } from '@glassine/core/api/contracts/galleries';
import { postFolders } from '@glassine/core/api/contracts/library';
import { listFolderShares } from '@glassine/core/api/contracts/sharing';
import {
  countPicked,
  createFile,
  getFilling,
  putComingFiles,
} from '@glassine/core/api/contracts/uploads';
import { createApi } from '@glassine/core/api/transport/client';
import { Scheduler } from '@glassine/core/background/scheduler';
import { systemClock } from '@glassine/core/clock';
import { sourceFromBytes } from '@glassine/core/uploads/picking/source';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { renderWithApp } from '../../../jest/renderWithApp';
import { press, sharingServer } from '../../../jest/sharing';
import { uploadsServices } from '../../../jest/uploads';
import type { TaskName } from '../../state/background/useScheduler';
import { SharingProvider } from '../../state/sharing/SharingProvider';
import { UploadsProvider } from '../../state/uploads/UploadsProvider';
import { ViewerContext } from '../../state/viewer/useViewer';
import { useRefreshRows } from '../../state/workspaces/useRows';
import { UploadTray } from '../uploads/UploadTray';
import { GalleriesList } from './GalleriesList';
import { GalleryScreen } from './GalleryScreen';
import type { GalleriesParams } from './routes';

const Stack = createNativeStackNavigator<GalleriesParams & { Galleries: undefined }>();
const bytes = new Uint8Array(1000);
const stateOf = (id: string, status: string) => ({
  id,
  status,
  totalParts: 1,
  uploadedParts: 0,
  laterParts: [],
  pictures: [],
});

let sendLiveEvent: () => Promise<void>;
function LiveEvents() {
  const refresh = useRefreshRows();
  useEffect(() => void (sendLiveEvent = refresh), [refresh]);
  return null;
}

test('photos chosen from New gallery make a gallery, which is ready before the last original', async () => {
  const {
    api: { call },
    held,
    routes,
  } = sharingServer();
  const api = { ...createApi({ baseUrl: 'https://glassine.test', transport: {} as never }), call };
  routes.set(postFolders, () => ({}));
  routes.set(listFolderShares, () => ({ shares: [], next: null }));
  routes.set(createFile, ({ body }) => stateOf(body.id, 'uploading'));
  routes.set(countPicked, () => ({ awaited: 2, picked: 1 }));
  routes.set(putComingFiles, () => ({}));
  routes.set(getFilling, () => ({ isFilling: false }));

  let letPhotosIn = () => {};
  const admitted = new Promise<void>((resolve) => (letPhotosIn = resolve));
  const save = routes.get(patchGallery)!;
  const placing = jest.fn((input) => admitted.then(() => save(input)));
  routes.set(patchGallery, placing);

  let letOriginalsArrive = () => {};
  const arriving = new Promise<void>((resolve) => (letOriginalsArrive = resolve));
  const uploader = jest.mocked(uploadsServices({} as never).uploader);
  uploader.pick.mockResolvedValue({
    files: ['a.jpg', 'b.heic'].map((name) => sourceFromBytes(name, '', bytes)),
  });
  uploader.transfer.mockImplementation(async ({ url }) => {
    const [id, pictures] = url.split('/files/')[1].split('/');
    if (!pictures) await arriving;
    return { status: 200, body: JSON.stringify(stateOf(id, pictures ? 'uploading' : 'ready')) };
  });
  const previews = {
    make: async () => ({ facts: {}, pictures: { thumbnail: bytes, preview: bytes } }),
    captureTime: async () => undefined,
  };
  // Its clock has to run, since placing rests between one run and the next.
  const scheduler = new Scheduler<TaskName>(systemClock, { online: true, wifi: true });
  await renderWithApp(
    <UploadsProvider>
      <ViewerContext value={{ open: jest.fn() }}>
        <SharingProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Galleries" component={GalleriesList} />
            <Stack.Screen name="Gallery" component={GalleryScreen} />
          </Stack.Navigator>
          <UploadTray />
          <LiveEvents />
        </SharingProvider>
      </ViewerContext>
    </UploadsProvider>,
    { api, scheduler, services: { uploader, previews }, library: { items: [] } },
  );

  await press('New gallery');
  await press('Upload photos');
  await fireEvent.changeText(await screen.findByLabelText('Title'), 'Dolomites');
  await press('Create gallery');

  // Publishing early: photos that wait for their place are not left out, and the sheet sees them come.
  await waitFor(() => expect(placing).toHaveBeenCalled());
  await press('Publish');
  await screen.findByText(/^0 photos.+original quality$/);
  expect(screen.queryByText(/left out of this gallery/)).toBeNull();
  await act(async () => letPhotosIn());
  await screen.findByText(/^Gallery ready.+0 of 2 originals uploaded$/, {
    includeHiddenElements: true,
  });
  expect(held.gallery.sections[0].fileIds).toHaveLength(2);
  await act(() => sendLiveEvent());
  await screen.findByText(/^2 photos.+original quality$/);
  await press('Close');

  await press('Stop batch');
  await screen.findByText(/^2 photos will leave the gallery.+1 that clients have picked/);
  await press('Keep uploading');
  expect(uploader.notify).not.toHaveBeenCalled();
  await act(async () => letOriginalsArrive());
  await waitFor(() =>
    expect(uploader.notify).toHaveBeenCalledWith(
      'The last original has arrived',
      'All 2 are safe in your Library.',
    ),
  );
});
