import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { typography, useHasLargeText, useTheme, type ColorName } from '../theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  /** Left by default, since a browser would send a right-to-left name to the far edge. */
  align?: 'left' | 'center' | 'right';
}

// In a browser a sheet's styles are classes, and others are worked out again at every render.
const variants = StyleSheet.create(typography);

export function Text({
  variant = 'row',
  color = 'text',
  align = 'left',
  numberOfLines,
  style,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      numberOfLines={numberOfLines && hasLargeText ? numberOfLines + 1 : numberOfLines}
      style={[variants[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
