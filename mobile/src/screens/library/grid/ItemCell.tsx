import type { Item } from '@glassine/core/library/item';
import { memo, useState, type ReactNode } from 'react';
import { Platform, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import { Menu, MenuButton } from '../../../components/controls/Menu';
import { Touchable } from '../../../components/Touchable';
import { i18n } from '../../../locales/i18n';
import { makeStyles, radius, size, space, useIsWide, wash } from '../../../theme';
import { TallyBadges } from '../../review/TallyBadges';
import { itemMark } from '../desktop/desktopMarks';
import { ItemLine } from '../ItemLine';
import { TableRow } from '../table/TableRow';
import type { CellControls, CellState, HeldKeys } from './cellControls';
import { CheckMark } from './CheckMark';
import { FileName } from './FileName';
import { FileTile } from './FileTile';
import { FolderCard, FolderCover } from './FolderCard';
import type { CellShape } from './gridRows';

interface Props extends CellState {
  item: Item;
  shape: CellShape;
  /** Makes a tile of this shape that shows the whole frame. */
  aspect?: number;
  controls: CellControls;
}

function heldKeys({ nativeEvent }: Partial<GestureResponderEvent> = {}): HeldKeys {
  const click = nativeEvent as
    Partial<Pick<MouseEvent, 'shiftKey' | 'metaKey' | 'ctrlKey'>> | undefined;
  return { shift: Boolean(click?.shiftKey), command: Boolean(click?.metaKey || click?.ctrlKey) };
}

/** A phone's menu opens without ending the press, so lifting the finger would open the item too. */
const yieldsToMenu = Platform.select({ native: { delayLongPress: 350, onLongPress() {} } });

/** Shares that add up to less than one would not fill the row. */
export const shareOfRow = (aspect: number): ViewStyle => ({ flex: aspect * 100 });

/** An item that can be pressed, selected, dragged and asked for its menu, in any of three shapes. */
export const ItemCell = memo(function ItemCell(props: Props): ReactNode {
  const { item, shape, aspect, controls, selected, checksApart, lit, isNamed } = props;
  const { name } = item;
  const { opensViewer } = controls;
  const styles = useStyles();
  const [hovered, setHovered] = useState(false);
  const menu = props.menu ?? controls.menuFor?.(item) ?? [];
  const menuLabel = i18n.t('library:actionsFor', { name });
  const isSelecting = selected !== undefined;
  const isTile = shape === 'tile';
  const marksPicture = isTile || shape === 'cover';
  const isInTable = useIsWide() && shape === 'line';
  const offersCheck = isSelecting ? checksApart : hovered && (shape !== 'line' || isInTable);
  const mark = <CheckMark checked={selected ?? false} onPhoto={marksPicture || isInTable} />;
  const corner = [
    styles.control,
    marksPicture ? styles.topRight : styles[isInTable ? 'left' : 'right'],
  ];
  const isWashed = lit || (selected && !isTile);

  function face(): ReactNode {
    if (isInTable) return <TableRow item={item} opensViewer={opensViewer} />;
    if (shape === 'line')
      return (
        <ItemLine item={item} opensViewer={opensViewer} trailing={<View style={styles.room} />} />
      );
    if (item.kind === 'folder' && shape === 'cover') return <FolderCover folder={item} />;
    if (item.kind === 'folder')
      return <FolderCard folder={item} hasMark={isSelecting || hovered} />;
    return (
      <FileTile
        file={item}
        opensViewer={opensViewer}
        aspect={aspect}
        // Nothing else tells one file with no picture from the next.
        showsName={!isNamed && (hovered || !item.pictures.thumbnail)}
        selected={selected}
        isHidden={props.isHidden}
      />
    );
  }

  return (
    <Menu
      trigger="context"
      label={menuLabel}
      items={menu}
      style={aspect ? shareOfRow(aspect) : styles.cell}
    >
      <View
        // Tiles that scroll under a resting pointer are entered, but it does not move in them.
        onPointerMove={({ nativeEvent }) => setHovered(nativeEvent.pointerType === 'mouse')}
        onPointerLeave={() => setHovered(false)}
        style={styles.asTallAsRow}
        {...itemMark.around(item)}
      >
        <Touchable
          aria-label={item.kind === 'folder' ? i18n.t('library:folderLabel', { name }) : name}
          aria-pressed={checksApart ? undefined : selected}
          accessibilityState={{ selected }}
          feedback={shape === 'line' ? 'tint' : 'dim'}
          haptic={isSelecting ? 'selection' : undefined}
          onPress={(event) => controls.onPress(item, heldKeys(event))}
          style={[styles.asTallAsRow, styles[shape], selected && isTile && styles.behindSelected]}
          {...itemMark.on(item)}
          {...(menu.length > 0 && yieldsToMenu)}
        >
          {face()}
          {isWashed && <View style={[styles.wash, styles[shape], lit && styles.lit]} />}
          {isSelecting && !checksApart && <View style={corner}>{mark}</View>}
        </Touchable>
        {props.tally && (isNamed || !hovered) && <TallyBadges tally={props.tally} />}
        {offersCheck && controls.onCheck && (
          <Touchable
            role="checkbox"
            aria-label={i18n.t('library:selection.item', { name })}
            aria-checked={selected ?? false}
            haptic="selection"
            onPress={(event) => controls.onCheck?.(item, heldKeys(event))}
            style={corner}
          >
            {mark}
          </Touchable>
        )}
        {shape === 'line' && !isSelecting && menu.length > 0 && (
          <View style={[styles.control, styles.right]}>
            <MenuButton label={menuLabel} items={menu} color="faint" />
          </View>
        )}
      </View>
      {isNamed && isTile && <FileName name={name} isNarrow={(aspect ?? 1) < 1} />}
    </Menu>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  cell: { flex: 1 },
  asTallAsRow: { flexGrow: 1 },
  card: { borderRadius: radius.field },
  cover: { borderRadius: radius.card },
  tile: { borderRadius: space.xs },
  line: { outlineOffset: -space.xs },
  wash: { position: 'absolute', inset: 0, backgroundColor: wash(colors.accent) },
  behindSelected: { backgroundColor: wash(colors.accent) },
  lit: { borderWidth: 3, borderColor: colors.accent },
  control: {
    position: 'absolute',
    width: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  topRight: { top: 0, right: 0, height: size.touch },
  right: { top: 0, bottom: 0, right: space.xxs },
  left: { top: 0, bottom: 0, left: space.md + space.xxs },
  room: { width: space.xl },
}));
