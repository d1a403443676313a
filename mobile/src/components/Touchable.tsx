import { isDoubleTap, type Tap } from '@glassine/core/rules/doubleTap';
import type { ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import type { Haptic } from '../services/types/general';
import { useServices } from '../services/useServices';
import { makeStyles } from '../theme';

interface Props extends Omit<PressableProps, 'style'> {
  /** Buttons and pictures dim; rows and bare icons take a tint behind them. */
  feedback?: 'dim' | 'tint';
  haptic?: Haptic;
  /** A double press counts as one. */
  once?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

let lastTap: (Tap & { control: unknown; label?: string }) | undefined;

/** Whether this is the second tap of two, on a `once` control or one that the first put there. */
function isStrayTap(
  event: Partial<GestureResponderEvent> = {},
  once: boolean,
  label?: string,
): boolean {
  // A key's or a screen reader's press has no place.
  if (!event.nativeEvent?.pageX) return false;
  // Browsers count the clicks, and `guardDoubleClicks` sees to the rest.
  if (Platform.OS === 'web') return once && 'detail' in event && Number(event.detail) > 1;
  const { pageX: x, pageY: y, timestamp: at } = event.nativeEvent;
  const first = lastTap;
  lastTap = { x, y, at, label, control: event.currentTarget };
  if (!first || !isDoubleTap(first, lastTap)) return false;
  return once || first.control !== lastTap.control || first.label !== label;
}

/** The base of every control. */
export function Touchable({
  feedback = 'dim',
  role = 'button',
  haptic,
  once = false,
  style,
  onPress,
  ...props
}: Props): ReactNode {
  const services = useServices();
  const styles = useStyles();

  function press(event: GestureResponderEvent): void {
    if (isStrayTap(event, once, props['aria-label'])) return;
    if (haptic) services.haptic(haptic);
    onPress?.(event);
  }

  // In a browser, Pressable answers the space bar only on buttons.
  const spaceBar: object = {
    onKeyDown(event: GestureResponderEvent & { key?: string }) {
      if (event.key !== ' ' || event.target !== event.currentTarget || props.disabled) return;
      event.preventDefault();
      press(event);
    },
  };

  return (
    <Pressable
      role={role}
      onPress={press}
      style={({ hovered, pressed }) => [
        style,
        hovered && styles[`${feedback}Hovered`],
        pressed && styles[`${feedback}Pressed`],
        props.disabled && styles.disabled,
      ]}
      {...(role !== 'button' && role !== 'link' && spaceBar)}
      {...props}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dimHovered: { opacity: 0.9 },
  dimPressed: { opacity: 0.65 },
  tintHovered: { backgroundColor: colors.hover },
  tintPressed: { backgroundColor: colors.fill },
  disabled: { opacity: 0.45 },
}));
