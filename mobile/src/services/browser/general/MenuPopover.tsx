import {
  Fragment,
  useLayoutEffect,
  useRef,
  useState,
  type KeyboardEvent,
  type MouseEvent,
  type ReactNode,
} from 'react';
import { Modal, useWindowDimensions, View, type Role } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { makeStyles, radius, size, space, useTheme } from '../../../theme';
import type { MenuItem } from '../../types/views';
import { placeMenu, type Box } from './placeMenu';

interface Props {
  label: string;
  items: MenuItem[];
  anchor: Box;
  onClose(): void;
}

function moveFocus(event: KeyboardEvent<HTMLElement>): void {
  const items = [...event.currentTarget.querySelectorAll<HTMLElement>('[tabindex="0"]')];
  const current = items.findIndex((item) => item === document.activeElement);
  const targets: Record<string, number> = {
    ArrowDown: (current + 1) % items.length,
    ArrowUp: Math.max(current, 0) - 1,
    Home: 0,
    End: -1,
  };
  const target = targets[event.key];
  // The screen's own shortcuts must not act behind an open menu.
  event.stopPropagation();
  if (target === undefined) return;
  event.preventDefault();
  items.at(target)?.focus();
}

function Item({ item, onClose }: { item: MenuItem; onClose(): void }): ReactNode {
  const styles = useStyles();
  const color = item.destructive ? 'danger' : 'text';
  return (
    <Touchable
      role={item.checked === undefined ? 'menuitem' : ('menuitemradio' as Role)}
      aria-checked={item.checked}
      disabled={item.disabled}
      feedback="tint"
      onPress={() => {
        onClose();
        item.onSelect();
      }}
      style={styles.item}
    >
      {item.icon && <Icon name={item.icon} size={18} color={color} />}
      <Text color={color} numberOfLines={3} style={styles.label}>
        {item.label}
      </Text>
      {item.checked && <Icon name="checkmark" size={18} color="accent" />}
    </Touchable>
  );
}

function Panel({ label, items, anchor, onClose }: Props): ReactNode {
  const { colors, shadows } = useTheme();
  const styles = useStyles();
  const window = useWindowDimensions();
  const panel = useRef<HTMLDivElement>(null);
  const [measured, setMeasured] = useState({ width: 0, height: 0 });
  useLayoutEffect(() => {
    if (panel.current) setMeasured(panel.current.getBoundingClientRect());
  }, [items.length]);

  return (
    <div
      ref={panel}
      role="menu"
      aria-label={label}
      tabIndex={-1}
      onKeyDown={moveFocus}
      style={{
        ...placeMenu(anchor, measured, window),
        position: 'fixed',
        boxSizing: 'border-box',
        width: 'max-content',
        minWidth: 210,
        maxWidth: 300,
        maxHeight: window.height - space.lg,
        overflowY: 'auto',
        padding: space.xs,
        outline: 'none',
        border: `1px solid ${colors.hairline}`,
        borderRadius: radius.button,
        background: colors.raised,
        boxShadow: shadows.floating,
      }}
    >
      {items.map((item, index) => (
        <Fragment key={index}>
          {item.startsGroup && <View role="separator" style={styles.line} />}
          <Item item={item} onClose={onClose} />
        </Fragment>
      ))}
    </div>
  );
}

export function MenuPopover(props: Props): ReactNode {
  function dismiss(event: MouseEvent): void {
    event.preventDefault();
    event.stopPropagation();
    props.onClose();
  }
  return (
    <Modal transparent aria-label={props.label} onRequestClose={props.onClose}>
      <div onClick={dismiss} onContextMenu={dismiss} style={{ flex: 1 }}>
        <Panel {...props} />
      </div>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  item: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.thumbnail,
    outlineOffset: -2,
  },
  line: {
    height: 1,
    marginVertical: space.xs,
    marginHorizontal: space.md,
    backgroundColor: colors.hairline,
  },
  label: { flexGrow: 1, flexShrink: 1 },
}));
