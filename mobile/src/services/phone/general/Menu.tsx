import { MenuView, type MenuAction, type MenuComponentRef } from '@react-native-menu/menu';
import { createContext, use, useRef, type ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';
import type { IconName } from '../../../components/Icon';
import { useIsLocked } from '../../../components/lock';
import { useTheme, type Colors } from '../../../theme';
import type { MenuItem, MenuProps } from '../../types/views';

/** iOS menus draw SF Symbols. Android's are text only, as its own apps' are. */
const symbols: Partial<Record<IconName, string>> = {
  add: 'plus',
  'archive-outline': 'archivebox',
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
  'person-outline': 'person',
  'remove-circle-outline': 'minus.circle',
  'share-outline': 'square.and.arrow.up',
  'swap-horizontal-outline': 'arrow.left.arrow.right',
  'time-outline': 'clock',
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

/** iOS draws a line between inline submenus. Android would fold each away behind a blank entry. */
function toActions(items: MenuItem[], colors: Colors): MenuAction[] {
  const groups: MenuAction[][] = [[]];
  for (const [index, item] of items.entries()) {
    if (item.startsGroup) groups.push([]);
    groups.at(-1)?.push(toAction(item, index, colors));
  }
  if (groups.length === 1 || Platform.OS !== 'ios') return groups.flat();
  return groups.map((subactions) => ({ title: '', displayInline: true, subactions }));
}

/** On Android a context menu keeps every touch from the native menus inside it. */
const TouchesTakenContext = createContext(false);

export function Menu({ label, items, trigger = 'press', style, children }: MenuProps): ReactNode {
  const { colors, scheme } = useTheme();
  const menu = useRef<MenuComponentRef>(null);
  const areTouchesTaken = use(TouchesTakenContext);
  const locked = useIsLocked();

  function face(): ReactNode {
    if (trigger === 'context') {
      return (
        <TouchesTakenContext value={Platform.OS === 'android'}>{children}</TouchesTakenContext>
      );
    }
    const button = { accessible: true, role: 'button', 'aria-label': label, children } as const;
    return areTouchesTaken ? (
      <Pressable {...button} onPress={() => menu.current?.show()} />
    ) : (
      <View {...button} />
    );
  }

  return (
    <MenuView
      // The system's menu cannot be told to close, but goes with the view that opened it.
      key={String(locked)}
      ref={menu}
      style={style}
      themeVariant={scheme}
      shouldOpenOnLongPress={trigger === 'context'}
      actions={toActions(items, colors)}
      onPressAction={({ nativeEvent }) => items[Number(nativeEvent.event)]?.onSelect()}
    >
      {face()}
    </MenuView>
  );
}
