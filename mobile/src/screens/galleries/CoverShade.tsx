import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { themes } from '../../theme';

const { scrim } = themes.dark.colors;

/** Darkens a cover where the brand and the title lie. */
export function CoverShade(): ReactNode {
  return (
    <LinearGradient
      colors={[scrim, 'transparent', scrim]}
      locations={[0, 0.4, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}
