import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen, waitFor } from '@testing-library/react-native';
import { testFile, testFolder } from '../../../../dev/testing/libraryItems';
import { chooseFromMenu, renderWithApp } from '../../../jest/renderWithApp';
import { press, sharingServer } from '../../../jest/sharing';
import { MenuButton } from '../../components/controls/Menu';
import { toast } from '../../components/feedback/toast';
import { StartJobContext } from '../../state/downloads/jobs';
import { SharingProvider } from '../../state/sharing/SharingProvider';
import { UploadsContext } from '../../state/uploads/useUploads';
import { ViewerContext } from '../../state/viewer/useViewer';
import { GalleriesList } from '../galleries/GalleriesList';
import { GalleryScreen } from '../galleries/GalleryScreen';
import type { GalleriesParams } from '../galleries/routes';
import { useCatalogueExports } from './useCatalogueExports';

const Stack = createNativeStackNavigator<GalleriesParams & { Galleries: undefined }>();
const shoot = testFolder('Wedding');
const party = testFolder('Party', { parentId: shoot.id });
const photo = (name: string, parentId: string, stars: number) =>
  testFile(name, { parentId, mimeType: 'image/jpeg', studio: { marks: { stars } } });
const [rings, dance] = [photo('Rings.jpg', shoot.id, 5), photo('Dance.jpg', party.id, 4)];
const items = [shoot, party, rings, dance, photo('Blink.jpg', party.id, 3)];

beforeEach(() => void jest.spyOn(toast, 'success').mockImplementation(() => undefined));

test('four stars and up becomes a gallery, whose photos move by touch', async () => {
  const { api, held } = sharingServer();
  const filesBySection = () => held.gallery.sections.map(({ fileIds }) => fileIds);
  await renderWithApp(
    <UploadsContext value={{} as never}>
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
  await screen.findByLabelText('Stars');
  await chooseFromMenu('4 stars and up');
  await press('Choose these 2 photos');
  await press('Create gallery');
  await screen.findByLabelText('2 photos. Go to a section');
  expect(filesBySection()).toEqual([[rings.id], [dance.id]]);

  await chooseFromMenu('Move to section');
  await press('Party');
  await waitFor(() => expect(filesBySection().map(({ length }) => length)).toEqual([2]));
});

test('a phone copies name lists and saves a smart collection, but copies no files', async () => {
  function Exports() {
    const picks = { workspaceId: shoot.workspaceId, title: 'Ana', fileIds: [rings.id, dance.id] };
    return <MenuButton label="More" items={useCatalogueExports(picks, jest.fn())} />;
  }
  const startJob = jest.fn();
  const { services } = await renderWithApp(
    <StartJobContext value={startJob}>
      <Exports />
    </StartJobContext>,
    { library: { items } },
  );
  jest.spyOn(services.downloads, 'openDestination').mockResolvedValue(jest.fn());
  await chooseFromMenu('Copy for Capture One');
  expect(services.copyText).toHaveBeenCalledWith('Rings.jpg\nDance.jpg');
  await chooseFromMenu('Lightroom smart collection');
  await press('Save');
  await waitFor(() => expect(startJob.mock.lastCall[0]).toBe('Ana.lrsmcol'));
  await expect(chooseFromMenu('Copy picked files')).rejects.toThrow('No menu offers');
});
