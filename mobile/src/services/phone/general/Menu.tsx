import { MenuView, type MenuAction } from '@react-native-menu/menu';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import type { IconName } from '../../../components/Icon';
import { useTheme, type Colors } from '../../../theme';
import type { MenuItem, MenuProps } from '../../types/views';

/** iOS menus draw SF Symbols. Android's are text only, as its own apps' are. */
const symbols: Partial<Record<IconName, string>> = {
  add: 'plus',
  'arrow-undo-outline': 'arrow.uturn.backward',
  'checkmark-circle-outline': 'checkmark.circle',
  'close-circle-outline': 'xmark.circle',
  'copy-outline': 'doc.on.doc',
  'create-outline': 'square.and.pencil',
  'document-outline': 'doc',
  'download-outline': 'square.and.arrow.down',
  'eye-outline': 'eye',
  'eye-off-outline': 'eye.slash',
  'folder-outline': 'folder',
  'image-outline': 'photo',
  'images-outline': 'photo.on.rectangle',
  'information-circle-outline': 'info.circle',
  'link-outline': 'link',
  'mail-outline': 'envelope',
  'pencil-outline': 'pencil',
  'share-outline': 'square.and.arrow.up',
  'trash-outline': 'trash',
};

function toAction(item: MenuItem, index: number, colors: Colors): MenuAction {
  return {
    id: String(index),
    title: item.label,
    state: item.checked ? 'on' : undefined,
    attributes: { destructive: item.destructive ?? false, disabled: item.disabled ?? false },
    image: Platform.select({ ios: item.icon && symbols[item.icon] }),
    imageColor: item.destructive ? colors.danger : colors.text,
  };
}

export function Menu({ label, items, trigger = 'press', style, children }: MenuProps): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <MenuView
      style={style}
      themeVariant={scheme}
      shouldOpenOnLongPress={trigger === 'context'}
      actions={items.map((item, index) => toAction(item, index, colors))}
      onPressAction={({ nativeEvent }) => items[Number(nativeEvent.event)]?.onSelect()}
    >
      {trigger === 'context' ? (
        children
      ) : (
        <View accessible role="button" aria-label={label}>
          {children}
        </View>
      )}
    </MenuView>
  );
}
