import { withText } from '@glassine/core/activity/comments';
import { readPhotoThreads, replyToClient } from '@glassine/core/api/contracts/activity';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { testFile, testPictures } from '../../../../dev/testing/libraryItems';
import { renderWithApp } from '../../../jest/renderWithApp';
import { press, sharingServer, type } from '../../../jest/sharing';
import { Button } from '../../components/controls/Button';
import { DownloadsProvider } from '../../state/downloads/DownloadsProvider';
import { ViewerProvider } from '../../state/viewer/ViewerProvider';
import { useOpenPhoto } from '../activity/useOpenPhoto';
import { MarkSurface } from '../viewer/marking';

const record = { name: 'Lobby.jpg', width: 3000, height: 2000 };
const photo = testFile(record.name, { record, pictures: testPictures() });
const gallery: any = { id: 'gallery', workspaceId: photo.workspaceId, key: new Uint8Array(32) };

function Opener() {
  const openPhoto = useOpenPhoto();
  const photos = [{ photoId: 'photo', fileId: photo.id }];
  return (
    <Button
      label="Open"
      onPress={() => openPhoto(gallery, { photos, photoId: 'photo', withThread: true })}
    />
  );
}

test('a stroke drawn by finger is sealed with its note, and comes back as a numbered pin', async () => {
  const { api, routes, everythingSent } = sharingServer();
  const comments: any[] = [];
  const stored = {
    repliedBy: 'Jo',
    visitorId: null,
    sharedOn: null,
    isShared: false,
    resolvedAt: null,
    editedAt: null,
    createdAt: 1,
  };
  routes.set(readPhotoThreads, () => ({ comments, heartedBy: [], hearts: 0, next: null }));
  routes.set(replyToClient, ({ body }) => comments.push({ ...body, ...stored }));
  const { services } = await renderWithApp(
    <DownloadsProvider>
      <ViewerProvider>
        <Opener />
      </ViewerProvider>
    </DownloadsProvider>,
    { api, library: { items: [photo] } },
  );
  for (const name of ['Open', 'Add a comment for the studio', 'Pin or draw']) await press(name);

  const { width, height } = Dimensions.get('window');
  const pen = () =>
    screen.UNSAFE_getByType(MarkSurface).findByType(GestureDetector).props.gesture.handlers;
  act(() => pen().onBegin({ x: width / 4, y: height / 2 }));
  act(() => pen().onUpdate({ x: width / 2, y: 0 }));
  act(() => pen().onFinalize());
  await type('Add a comment for the studio', 'Straighten this');
  await press('Add comment');

  await waitFor(() => expect(screen.getAllByLabelText('Pin 1')).toHaveLength(2));
  expect(await withText(services.primitives, gallery.key, comments[0])).toMatchObject({
    text: 'Straighten this',
    mark: [
      [2500, 5000],
      [5000, 0],
    ],
    pin: 1,
    versionId: photo.id,
  });
  expect(everythingSent()).not.toMatch(/Straighten|2500,5000/);
});
