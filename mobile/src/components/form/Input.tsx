import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { makeStyles, radius, size, space, typography, useTheme } from '../../theme';
import { Icon, type IconName } from '../Icon';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  invalid?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** A text box whose label is spoken but not shown, as for search. Forms use `TextField`. */
export function Input({
  label,
  icon,
  trailing,
  invalid,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid, style]}>
      {icon && <Icon name={icon} size={20} color="faint" />}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.faint}
        cursorColor={colors.accent}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: size.button,
    paddingRight: space.md,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 116, paddingVertical: space.md, textAlignVertical: 'top' },
}));
