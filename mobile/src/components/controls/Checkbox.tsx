import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, size, space } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The box alone, for a row that is itself the control. */
export function CheckboxFace({ value }: Pick<Props, 'value'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, value && styles.ticked]}>
      {value && <Icon name="checkmark" size={18} color="onAccent" />}
    </View>
  );
}

export function Checkbox({ label, value, onChange, disabled }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      haptic="selection"
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <CheckboxFace value={value} />
      <Text variant="body" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.tile,
  },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: space.sm,
    borderWidth: 1.5,
    borderColor: colors.faint,
    backgroundColor: colors.card,
  },
  ticked: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flex: 1 },
}));
