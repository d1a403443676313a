import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { makeStyles, useTheme } from '../../theme';

/** What a header stands on once content has scrolled beneath it. */
export function ScrollEdge(): ReactNode {
  const styles = useStyles();
  const { scheme } = useTheme();
  return (
    <BlurView intensity={90} tint={scheme} style={[StyleSheet.absoluteFill, styles.edge]}>
      <View style={styles.tint} />
    </BlurView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  edge: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
  // Android draws no blur here, so its tint has to hide the content.
  tint: { flex: 1, backgroundColor: colors.page, opacity: Platform.OS === 'android' ? 1 : 0.75 },
}));
