import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { makeStyles, size, space } from '../../theme';
import { Touchable } from '../Touchable';

export interface RowFrameProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-label' | 'aria-checked'
> {
  onPress?(): void;
  disabled?: boolean;
  /** A control at the row's end, pressed apart from the row. */
  action?: ReactNode;
}

export function RowFrame({
  onPress,
  action,
  children,
  ...props
}: RowFrameProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const body = [styles.body, Boolean(action) && styles.beforeAction];
  return (
    <View style={styles.row}>
      <View style={styles.divider} />
      {onPress ? (
        <Touchable feedback="tint" onPress={() => onPress()} style={body} {...props}>
          {children}
        </Touchable>
      ) : (
        <View style={body}>{children}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  // It lies just above the row, so that a group clips its first row's away.
  divider: {
    position: 'absolute',
    top: -1,
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.hairline,
  },
  body: {
    flex: 1,
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: 11,
    outlineOffset: -space.xs,
  },
  beforeAction: { paddingRight: space.xs },
  action: { paddingRight: space.sm },
}));
