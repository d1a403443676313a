import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius } from '../../theme';
import { Text } from '../Text';

/** An unread count, absent at zero. The control that wears it says the count in its label. */
export function Badge({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="tab" color="onPhoto" allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    minWidth: 18,
    height: 18,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.badge,
  },
}));
