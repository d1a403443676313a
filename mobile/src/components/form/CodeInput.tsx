import { CODE_LENGTH } from '@glassine/core/rules/codeLength';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { makeStyles, radius, space, typography } from '../../theme';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { FieldNote, type FieldProps } from './Field';

interface Props extends FieldProps {
  value: string;
  onChange(code: string): void;
  onComplete(code: string): void;
}

/** Six boxes drawn under one unseen field, so that paste and autofill work as in any other. */
export function CodeInput({ label, hint, error, value, onChange, onComplete }: Props): ReactNode {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const cursor = focused ? Math.min(value.length, CODE_LENGTH - 1) : -1;

  function change(text: string): void {
    const code = text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
    onChange(code);
    if (code.length === CODE_LENGTH && code !== value) onComplete(code);
  }

  return (
    <Stack gap="sm">
      <View>
        <Stack row gap="sm" aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                Boolean(error) && styles.invalid,
                index === cursor && styles.current,
              ]}
            >
              <Text variant="section">{value[index]}</Text>
            </View>
          ))}
        </Stack>
        <TextInput
          aria-label={label}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          value={value}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldNote hint={hint} error={error} />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  current: { borderWidth: space.xxs, borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // iOS sends no touches to a view that is wholly transparent.
  input: { ...typography.body, opacity: 0.02, color: 'transparent' },
}));
