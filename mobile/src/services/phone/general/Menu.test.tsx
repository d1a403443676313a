import { MenuView } from '@react-native-menu/menu';
import { screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import { chooseFromMenu, renderWithApp } from '../../../../jest/renderWithApp';
import { Menu } from './Menu';

test('a menu’s groups are inline on iOS, and one list on Android', async () => {
  const items = ['Share', 'Rename', 'Delete'].map((label) => ({
    label,
    startsGroup: label === 'Delete',
    onSelect: jest.fn(),
  }));
  await renderWithApp(
    <Menu label="More" items={items}>
      <View />
    </Menu>,
  );

  const [share, rename, remove] = items.map(({ label }) => ({ title: label }));
  expect(screen.UNSAFE_getByType(MenuView).props.actions).toMatchObject(
    Platform.OS === 'ios'
      ? [[share, rename], [remove]].map((subactions) => ({ displayInline: true, subactions }))
      : [share, rename, remove],
  );

  await chooseFromMenu('Delete');
  expect(items.map(({ onSelect }) => onSelect.mock.calls.length)).toEqual([0, 0, 1]);
});
