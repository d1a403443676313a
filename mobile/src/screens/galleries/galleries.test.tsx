import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen, waitFor } from '@testing-library/react-native';
import { listHidden, putHidden } from '@glassine/core/api/contracts/audiences';
import { RIGHTS_OF } from '@glassine/core/rules/linkRights';
import { patchGallery } from '@glassine/core/api/contracts/galleries';
import { putRecords } from '@glassine/core/api/contracts/library';
import { EMPTY_QUEUE } from '@glassine/core/uploads/queue/snapshot';
import { testFile, testFolder } from '../../../../dev/testing/libraryItems';
import { chooseFromMenu, renderWithApp } from '../../../jest/renderWithApp';
import { press, sharingServer, type } from '../../../jest/sharing';
import { toast } from '../../components/feedback/toast';
import { SharingProvider } from '../../state/sharing/SharingProvider';
import { UploadsContext } from '../../state/uploads/useUploads';
import { ViewerContext } from '../../state/viewer/useViewer';
import { GalleriesList } from './GalleriesList';
import { GalleryScreen } from './GalleryScreen';
import type { GalleriesParams } from './routes';

const Stack = createNativeStackNavigator<GalleriesParams & { Galleries: undefined }>();
const shoot = testFolder('Wedding');
const party = testFolder('Party', { parentId: shoot.id });
const photo = (name: string, parentId: string) =>
  testFile(name, { parentId, mimeType: 'image/jpeg' });
const [rings, vows] = [photo('Rings.jpg', shoot.id), photo('Vows.jpg', shoot.id)];
const dance = photo('Dance.jpg', party.id);
const edits = ['Rings-Edit.jpg', 'Vows-Edit.jpg'].map((name) =>
  testFile(name, { sizeBytes: 4321 }),
);
const items = [
  ...edits,
  shoot,
  party,
  rings,
  vows,
  dance,
  testFile('Vows.xmp', { parentId: shoot.id }),
];

const miniature = (theme: string, layout: string) =>
  screen.findByLabelText(`The gallery in the ${theme} theme, as ${layout}`);

// The edits differ in size from their photos, so a swap has no bytes to compare.
const idleUploads = { pickingFor: (open) => ({ open, queue: { snapshot: () => EMPTY_QUEUE } }) };

async function makeGalleryOfShoot(api, items) {
  const { services } = await renderWithApp(
    <UploadsContext value={idleUploads as never}>
      <ViewerContext value={{ open: jest.fn() }}>
        <SharingProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Galleries" component={GalleriesList} />
            <Stack.Screen name="Gallery" component={GalleryScreen} />
          </Stack.Navigator>
        </SharingProvider>
      </ViewerContext>
    </UploadsContext>,
    { api, library: { items } },
  );
  await press('New gallery');
  await press('Select Wedding', 'checkbox');
  await press('Choose 1 item');
  await press('Create gallery');
  return { services };
}

test('a folder becomes a gallery, which is ordered by hand, designed and published', async () => {
  const { api, held, routes, everythingSent } = sharingServer();
  const filesBySection = () => held.gallery.sections.map(({ fileIds }) => fileIds);
  const told = jest.spyOn(toast, 'success').mockImplementation(() => undefined);
  const refused = jest.spyOn(toast, 'error').mockImplementation(() => undefined);
  const { services } = await makeGalleryOfShoot(api, items);
  await screen.findByLabelText('Actions for Party');
  expect(filesBySection()).toEqual([[rings.id, vows.id], [dance.id]]);

  for (const name of ['Select', 'Vows.jpg', 'Reorder', 'Rings.jpg']) await press(name);
  await waitFor(() => expect(filesBySection()).toEqual([[vows.id, rings.id], [dance.id]]));

  routes.set(putRecords, () => ({}));
  await chooseFromMenu('Add retouched versions');
  for (const name of ['Rings-Edit.jpg', 'Vows-Edit.jpg', 'Choose 2 items']) await press(name);
  await press('Replace Vows.jpg with Vows-Edit.jpg', 'checkbox');
  await press('Replace 1 photo');
  await waitFor(() => expect(held.gallery.photoIds).toEqual({ [edits[0].id]: rings.id }));

  await press('Design', 'tab');
  await press('Cyanotype', 'radio');
  await waitFor(() => expect(held.gallery.theme).toBe(4));
  routes.delete(patchGallery);
  await press('List', 'radio');
  await waitFor(() => expect(refused).toHaveBeenCalledTimes(1));
  await miniature('Cyanotype', 'Grid');

  await press('Publish');
  await press('Publish and create link');
  await screen.findByText('Your gallery is live');
  expect(await jest.mocked(services.copyText).mock.lastCall![0]).toContain(`/s/${held.link.id}#`);
  expect(everythingSent()).not.toMatch(/Wedding|"Party"/);

  await press('Done');
  await waitFor(() => expect(screen.queryAllByText('Publish').length).toBe(0));
  expect(held.link.rights).toEqual(RIGHTS_OF.client);

  await waitFor(() => expect(screen.queryAllByText('Your gallery is live').length).toBe(0));
  await press('Share');
  await press(/Guests/, 'radio');
  await press(/Name and rights/);
  await type('Name', ' Table cards ');
  await press('All sections', 'switch');
  await press('Photos outside any section', 'checkbox');
  await press('Done');
  await press('Create link');
  await screen.findByText('Print table cards');
  const sectionIds = [held.gallery.sections[1].id];
  expect(held.link.rights).toEqual({ ...RIGHTS_OF.guests, sectionIds });
  expect(everythingSent()).not.toContain('Table cards');
  await press('Done');
  await press('Links', 'tab');
  await screen.findByText('Table cards');

  const hidden: object[] = [];
  routes.set(listHidden, () => ({ items: [...hidden] }));
  routes.set(putHidden, ({ body }) =>
    hidden.push({ id: body.ids[0], hiddenBy: 'Ana', hiddenAt: 1 }),
  );
  await press('Photos', 'tab');
  await chooseFromMenu('Hide from guests');
  await screen.findByText('1 hidden');

  await chooseFromMenu('Unpublish');
  await press('Unpublish');
  await waitFor(() => expect(told).toHaveBeenCalledWith('Gallery unpublished'));
  expect(held.gallery.publishedAt).toBeNull();
});

test('removing a heading asks before it shows a link more photos', async () => {
  jest.spyOn(toast, 'success').mockImplementation(() => undefined);
  const { api, held } = sharingServer();
  await makeGalleryOfShoot(api, items);
  await screen.findByLabelText('Actions for Party');
  await press('Publish');
  await press(/Guests/, 'radio');
  await press(/Name and rights/);
  await type('Name', 'Table cards');
  await press('All sections', 'switch');
  await press('Party', 'checkbox');
  for (const name of ['Done', 'Publish and create link']) await press(name);
  await screen.findByText('Print table cards');
  await press('Done');
  await waitFor(() => expect(screen.queryAllByText('Print table cards').length).toBe(0));

  await chooseFromMenu('Remove heading');
  await screen.findByText(/“Table cards” will show 1 more photo/);
  await press('Cancel');
  await screen.findByLabelText('Actions for Party');
  expect(held.gallery.sections).toHaveLength(2);

  await chooseFromMenu('Remove heading');
  await press('Move and show');
  await waitFor(() => expect(held.gallery.sections).toHaveLength(1));
});

test('a second camera is lined up, and a RAW that was left out is asked for', async () => {
  const { api, held } = sharingServer();
  jest.spyOn(toast, 'success').mockImplementation(() => undefined);
  const shot = (name: string, time: string) =>
    testFile(name, {
      parentId: shoot.id,
      record: { name, capturedAt: `2026-06-13T${time}:00` },
      studio: { camera: { model: name[0] }, factsVersion: 1 },
    });
  const files = [
    shot('A1.jpg', '12:00'),
    shot('A2.jpg', '12:10'),
    shot('A2.NEF', '12:10'),
    shot('B1.jpg', '13:05'),
  ];
  const saved = () =>
    held.gallery.sections[0].fileIds.map((id) => files.find((one) => one.id === id).name).join(' ');
  await makeGalleryOfShoot(api, [shoot, ...files]);
  await screen.findByText('1 file is left out of this gallery');

  await chooseFromMenu('Line up cameras');
  await press('Earlier', 'tab');
  await type('Hours', '1');
  await press('Line up 1 photo');
  await waitFor(() => expect(saved()).toBe('A1.jpg B1.jpg A2.jpg'));

  await waitFor(() => expect(screen.queryByText('Earlier')).toBeNull());
  await press('See which');
  await press('Take both RAW and JPEG', 'switch');
  await waitFor(() => expect(saved()).toBe('A1.jpg B1.jpg A2.jpg A2.NEF'));
});
