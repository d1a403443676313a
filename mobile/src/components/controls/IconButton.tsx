import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, size, type ColorName } from '../../theme';
import { Badge } from '../content/Badge';
import { Glass } from '../glass/Glass';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

export interface IconFaceProps {
  icon: IconName;
  /** `add` is the large accent circle that floats over a screen. */
  variant?: 'bare' | 'glass' | 'add';
  color?: ColorName;
  badge?: number;
}

export function IconFace({ icon, variant = 'bare', color, badge = 0 }: IconFaceProps): ReactNode {
  const styles = useStyles();
  if (variant === 'add') {
    return (
      <View style={[styles.circle, styles.add]}>
        <Icon name={icon} size={26} color="onAccent" />
      </View>
    );
  }
  const Circle = variant === 'glass' ? Glass : View;
  return (
    <Circle style={styles.circle}>
      <Icon name={icon} color={color} />
      <Badge count={badge} style={styles.badge} />
    </Circle>
  );
}

interface Props extends IconFaceProps {
  label: string;
  onPress(): void;
  disabled?: boolean;
}

export function IconButton({ label, onPress, disabled, ...face }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      feedback={(face.variant ?? 'bare') === 'bare' ? 'tint' : 'dim'}
      haptic="light"
      onPress={() => onPress()}
      style={styles.target}
    >
      <IconFace {...face} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  target: { borderRadius: radius.round },
  circle: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
  add: {
    width: size.addButton,
    height: size.addButton,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
    boxShadow: shadows.floating,
  },
  badge: { position: 'absolute', top: -2, right: -2 },
}));
