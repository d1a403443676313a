import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { makeStyles, radius, space, spring } from '../../theme';
import { SettingRow, type SettingProps } from './SettingRow';

interface Props extends SettingProps {
  value: boolean;
  onChange(value: boolean): void;
}

const THUMB = 26;
const TRAVEL = 20;

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, ...setting }: Props): ReactNode {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? TRAVEL : 0, spring) }],
  }));
  return (
    <SettingRow
      {...setting}
      role="switch"
      aria-label={setting.label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <Animated.View style={[styles.thumb, slide]} />
        </View>
      }
    />
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  track: {
    width: THUMB + TRAVEL + 2 * space.xxs,
    padding: space.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  on: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB,
    height: THUMB,
    borderRadius: radius.round,
    backgroundColor: colors.onPhoto,
    boxShadow: shadows.raised,
  },
}));
