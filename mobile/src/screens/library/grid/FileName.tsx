import { splitName } from '@glassine/core/rules/splitName';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { space } from '../../../theme';

const FRAME_DIGITS = 4;

/** One line under a tile. A shoot's names differ at their ends, so it is the middle that is cut. */
export function FileName({ name, isNarrow }: { name: string; isNarrow: boolean }): ReactNode {
  // A browser would drop an ordinary space at the join.
  const [stem, extension] = splitName(name.replaceAll(' ', '\u00a0'));
  const beginning = [...stem];
  const ending = beginning.splice(beginning.length > FRAME_DIGITS + 2 ? -FRAME_DIGITS : 0);
  const look = {
    variant: 'tab',
    color: 'muted',
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.3,
  } as const;
  return (
    <View aria-hidden style={styles.line}>
      {beginning.length > 0 && (
        <Text {...look} style={styles.beginning}>
          {beginning.join('')}
        </Text>
      )}
      <Text {...look} style={styles.ending}>
        {ending.join('') + (isNarrow ? '' : extension)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  beginning: { flexShrink: 1, minWidth: space.lg, fontWeight: '500' },
  ending: { flexShrink: 0, maxWidth: '100%', fontWeight: '500' },
});
