import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { makeStyles, useTheme } from '../../theme';

/** Android draws no blur here, and a browser would blur a whole window's width at every frame. */
const IS_BLURRED = Platform.OS === 'ios';

/** What a header stands on once content has scrolled beneath it. */
export function ScrollEdge(): ReactNode {
  const styles = useStyles();
  const { scheme } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.edge]}>
      {IS_BLURRED && <BlurView intensity={90} tint={scheme} style={StyleSheet.absoluteFill} />}
      <View style={styles.tint} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  edge: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
  tint: { flex: 1, backgroundColor: colors.page, opacity: IS_BLURRED ? 0.75 : 1 },
}));
