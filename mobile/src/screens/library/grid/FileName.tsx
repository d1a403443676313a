import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { space } from '../../../theme';

/** A frame's number and its extension. */
const ENDING = 8;

/** One line under a tile. A shoot's names differ at their ends, so it is the middle that is cut. */
export function FileName({ name }: { name: string }): ReactNode {
  // A browser would drop an ordinary space at the join.
  const letters = [...name.replaceAll(' ', '\u00a0')];
  const look = { variant: 'tab', color: 'muted', numberOfLines: 1 } as const;
  return (
    <View aria-hidden style={styles.line}>
      <Text {...look} maxFontSizeMultiplier={1.3} style={styles.beginning}>
        {letters.slice(0, -ENDING).join('')}
      </Text>
      <Text {...look} maxFontSizeMultiplier={1.3} style={styles.ending}>
        {letters.slice(-ENDING).join('')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: space.xxs,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  beginning: { flexShrink: 1, fontWeight: '500' },
  ending: { flexShrink: 0, maxWidth: '100%', fontWeight: '500' },
});
