import { getFilling } from '@glassine/core/api/contracts/uploads';
import { createGallery } from '@glassine/core/galleries/editGallery';
import { useQuery } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { testFile, testFolder } from '../../../../../dev/testing/libraryItems';
import { renderWithApp } from '../../../../jest/renderWithApp';
import { sharingServer } from '../../../../jest/sharing';
import { useOpenWorkspace } from '../../../state/workspaces/useWorkspace';
import { LeftOutNotice } from './LeftOut';

const shoot = testFolder('Wedding');
const files = ['Unplaced.jpg', 'Vows.jpg', 'Vows.xmp'].map((name) =>
  testFile(name, { parentId: shoot.id }),
);

function NoticeOfNewGallery() {
  const open = useOpenWorkspace();
  const { data: gallery } = useQuery({
    queryKey: ['made'],
    queryFn: () =>
      createGallery(open, { title: 'Wedding' }, [shoot], { skippedIds: [files[0].id] }),
  });
  return gallery && <LeftOutNotice open={open} galleryId={gallery.id} />;
}

test('a photo is not called left out until another device has finished filling the gallery', async () => {
  const { api, routes } = sharingServer();
  routes.set(getFilling, () => ({ isFilling: true }));
  await renderWithApp(<NoticeOfNewGallery />, { api, library: { items: [shoot, ...files] } });
  expect(await screen.findByText(/left out of this gallery/)).toHaveTextContent(/^1 file/);

  routes.set(getFilling, () => ({ isFilling: false }));
  await screen.findByText('2 files are left out of this gallery');
  expect(screen.getByText(/Unplaced\.jpg/)).toBeOnTheScreen();
});
