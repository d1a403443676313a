import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme, type Tone } from '../../theme';

interface Props {
  label: string;
  /** From 0 to 1. Without it, the bar shows only that work is under way. */
  value?: number;
  tone?: Tone;
  /** For a value that changes several times a second, whose animation would never rest. */
  stepped?: boolean;
}

export function ProgressBar({ label, value, tone = 'accent', stepped }: Props): ReactNode {
  const { colors } = useTheme();
  const reducedMotion = useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value === undefined ? undefined : Math.round(Math.min(value, 1) * 100)}
    >
      <Bar
        progress={value}
        indeterminate={value === undefined}
        animated={!reducedMotion && !stepped}
        width={null}
        height={5}
        borderWidth={0}
        color={colors[tone]}
        unfilledColor={colors.hairline}
      />
    </View>
  );
}
