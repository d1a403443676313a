import { fireEvent, screen } from '@testing-library/react-native';
import { testFile, testFolder } from '../../../../dev/testing/libraryItems';
import { renderWithApp } from '../../../jest/renderWithApp';
import { SearchScreen } from './SearchScreen';

it('lists a match with its path, and opens it in its folder', async () => {
  const shoot = testFolder('Dolomites');
  const photo = testFile('Café.jpg', { parentId: shoot.id });
  const { navigated } = await renderWithApp(<SearchScreen />, {
    library: { items: [shoot, photo] },
  });

  fireEvent.changeText(screen.getByLabelText('Search by name or keyword'), 'tea');
  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Search by name or keyword'), 'cafe');
  fireEvent.press(await screen.findByText('Library › Dolomites'));
  expect(navigated.mock.calls[0][0].payload.params.params.params).toEqual({
    folderId: shoot.id,
    itemId: photo.id,
  });
});
