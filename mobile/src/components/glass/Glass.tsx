import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { makeStyles, radius as radii, useTheme } from '../../theme';

/** The material of floating controls: a capsule, unless given another radius. */
export function Glass({
  radius = radii.round,
  style,
  children,
  ...props
}: ViewProps & { radius?: number }): ReactNode {
  const styles = useStyles();
  const { scheme } = useTheme();
  const layer = [StyleSheet.absoluteFill, styles.layer, { borderRadius: radius }];
  return (
    <View style={[styles.shadow, { borderRadius: radius }, style]} {...props}>
      {isLiquidGlassAvailable() ? (
        <GlassView colorScheme={scheme} style={layer} />
      ) : (
        <BlurView intensity={76} tint={scheme} style={layer} />
      )}
      <View style={[layer, styles.fill]} />
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  // Without its own `zIndex`, a phone would sink the layers beneath the whole screen.
  shadow: { zIndex: 0, boxShadow: shadows.floating },
  layer: { zIndex: -1, overflow: 'hidden', pointerEvents: 'none' },
  fill: {
    backgroundColor: colors.glass,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.glassRim,
  },
}));
