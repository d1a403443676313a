import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../Stack';
import { Touchable } from '../Touchable';
import { ButtonFace, pillTarget } from './Button';

export interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; badge?: number }[];
  value: Value;
  onChange(value: Value): void;
}

/** One choice among a few, wrapping onto more lines when it must. */
export function Chips<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <Stack row wrap gap="sm" role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          haptic="selection"
          onPress={() => onChange(option.value)}
          style={[pillTarget, styles.chip]}
        >
          <ButtonFace
            small
            label={option.label}
            variant={option.value === value ? 'ink' : 'secondary'}
          />
        </Touchable>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ chip: { maxWidth: '100%' } });
