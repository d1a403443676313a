import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { makeStyles, radius, space } from '../../../theme';

export function CheckMark({ checked, onPhoto }: { checked: boolean; onPhoto: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.ring, checked && styles.checked, onPhoto && styles.onPhoto]}>
      {checked && <Icon name="checkmark" size={space.lg} color="onAccent" />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ring: {
    width: space.xl,
    height: space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.faint,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  onPhoto: {
    borderWidth: 2,
    borderColor: colors.onPhoto,
    boxShadow: `0 0 3px ${colors.scrim}, inset 0 0 2px ${colors.scrim}`,
  },
}));
