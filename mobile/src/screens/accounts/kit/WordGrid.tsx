import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Group } from '../../../components/content/Card';
import { Text } from '../../../components/Text';
import { makeStyles, space } from '../../../theme';

/** Three columns of the longest words need a window this wide, at the usual text size. */
const THREE_COLUMNS_FROM = 384;

export function WordGrid({ label, words }: { label: string; words: string[] }): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.min(
    3,
    Math.max(1, Math.floor((3 * width) / fontScale / THREE_COLUMNS_FROM)),
  );
  return (
    <Group role="list" aria-label={label} style={styles.grid}>
      {words.map((word, index) => (
        <View
          key={index}
          role="listitem"
          accessible
          style={[styles.cell, { width: `${100 / columns}%` }]}
        >
          <Text variant="detail" color="faint" align="right" style={styles.number}>
            {index + 1}
          </Text>
          <Text variant="rowTitle">{word}</Text>
        </View>
      ))}
    </Group>
  );
}

const useStyles = makeStyles(() => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: space.md },
  cell: { minHeight: 34, flexDirection: 'row', alignItems: 'center', gap: 6 },
  number: { minWidth: 18, fontVariant: ['tabular-nums'] },
}));
