import { useRef, useState, type MouseEvent, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLocked } from '../../../components/lock';
import { Touchable } from '../../../components/Touchable';
import { radius } from '../../../theme';
import type { MenuProps } from '../../types/views';
import { MenuPopover } from './MenuPopover';
import type { Box } from './placeMenu';

export function Menu({ label, items, trigger = 'press', style, children }: MenuProps): ReactNode {
  const button = useRef<View & HTMLElement>(null);
  const [anchor, setAnchor] = useState<Box>();
  if (useIsLocked() && anchor) setAnchor(undefined);

  const rightClick = {
    onContextMenu(event: MouseEvent): void {
      if (items.length === 0) return;
      event.preventDefault();
      event.stopPropagation();
      setAnchor({ x: event.clientX, y: event.clientY, width: 0, height: 0 });
    },
  };

  return (
    <>
      {trigger === 'context' ? (
        <View style={style} {...rightClick}>
          {children}
        </View>
      ) : (
        <Touchable
          ref={button}
          aria-label={label}
          aria-haspopup="menu"
          aria-expanded={anchor !== undefined}
          onPress={() => setAnchor(button.current?.getBoundingClientRect())}
          style={[{ borderRadius: radius.card, outlineOffset: -2 }, style]}
        >
          {children}
        </Touchable>
      )}
      {anchor && (
        <MenuPopover
          label={label}
          items={items}
          anchor={anchor}
          onClose={() => setAnchor(undefined)}
        />
      )}
    </>
  );
}
