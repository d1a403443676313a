import type { ReactNode, Ref } from 'react';
import {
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
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control. */
export function Touchable({
  feedback = 'dim',
  role = 'button',
  haptic,
  style,
  onPress,
  ...props
}: Props): ReactNode {
  const services = useServices();
  const styles = useStyles();

  function press(event: GestureResponderEvent): void {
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
