import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../../components/feedback/Skeleton';
import type { Track } from './gridRows';

const ROWS = 4;

export function GridSkeleton({ track: { columns, gap, side } }: { track: Track }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={{ gap, paddingHorizontal: side }}
    >
      {Array.from({ length: ROWS }, (_, row) => (
        <View key={row} style={[styles.row, { gap }]}>
          {Array.from({ length: columns }, (_, column) => (
            <Skeleton key={column} style={styles.tile} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tile: { flex: 1, aspectRatio: 1, borderRadius: 0 },
});
