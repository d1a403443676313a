import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  row?: boolean;
  wrap?: boolean;
  grow?: boolean;
  center?: boolean;
}

/** Spaces its children down a column, or along a row. */
export function Stack({ gap = 'md', row, wrap, grow, center, style, ...props }: Props): ReactNode {
  return (
    <View
      style={[
        gaps[gap],
        row && styles.row,
        wrap && styles.wrap,
        grow && styles.grow,
        center && styles.center,
        style,
      ]}
      {...props}
    />
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
});
