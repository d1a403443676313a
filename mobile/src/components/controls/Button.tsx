import type { ReactNode } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius, size, space, useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const inks = {
  primary: 'onAccent',
  secondary: 'text',
  plain: 'accent',
  ink: 'card',
  danger: 'card',
  dangerPlain: 'danger',
} satisfies Record<string, ColorName>;

interface FaceProps {
  label: string;
  variant?: keyof typeof inks;
  /** A pill for cards, rows and toolbars. */
  small?: boolean;
  icon?: IconName;
  busy?: boolean;
}

/** A button's look alone, for a control that handles the press itself, such as a menu. */
export function ButtonFace({
  label,
  variant = 'primary',
  small,
  icon,
  busy,
}: FaceProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = inks[variant];
  return (
    <View style={[styles.face, small && styles.small, styles[variant]]}>
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !busy && <Icon name={icon} size={small ? 16 : 20} color={ink} />}
      <Text
        variant={small ? 'control' : 'headline'}
        color={ink}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

interface Props extends FaceProps {
  onPress(): void;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  onPress,
  disabled,
  style,
  'aria-label': name,
  ...face
}: Props): ReactNode {
  return (
    <Touchable
      once
      aria-label={name}
      aria-busy={face.busy}
      disabled={disabled || face.busy}
      haptic={face.variant === 'danger' ? 'medium' : 'light'}
      onPress={() => onPress()}
      style={[face.small ? pillTarget : { borderRadius: radius.button }, style]}
    >
      <ButtonFace {...face} />
    </Touchable>
  );
}

const reach = (size.touch - size.chip) / 2;

/** Makes a pill tall enough for a thumb without taking more room. */
export const pillTarget: ViewStyle = {
  paddingVertical: reach,
  marginVertical: -reach,
  borderRadius: radius.round,
};

const useStyles = makeStyles(({ colors }) => ({
  face: {
    minHeight: size.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  small: { minHeight: size.chip, paddingHorizontal: 14, gap: 6, borderRadius: radius.round },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.card, borderColor: colors.border },
  plain: {},
  ink: { backgroundColor: colors.text },
  danger: { backgroundColor: colors.danger },
  dangerPlain: {},
}));
