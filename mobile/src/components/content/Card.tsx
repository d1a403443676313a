import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles, radius, space } from '../../theme';

/** An opaque, padded card. */
export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <Group style={[styles.padded, style]} {...props} />;
}

/** A card of rows. */
export function Group({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.surface, styles.first, styles.last, style]} {...props} />;
}

interface CellProps {
  index: number;
  count: number;
  children: ReactNode;
}

/** One slice of a `Group`, for the items of a virtualised list. */
export function GroupCell({ index, count, children }: CellProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.surface, index === 0 && styles.first, index === count - 1 && styles.last]}>
      {index > 0 && <Divider />}
      <View style={styles.surface}>{children}</View>
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = makeStyles(({ colors }) => ({
  surface: { overflow: 'hidden', backgroundColor: colors.card },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  padded: { padding: space.lg, gap: space.md },
  divider: { height: 1, backgroundColor: colors.hairline },
}));
