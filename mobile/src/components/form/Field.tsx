import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Stack } from '../Stack';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above any control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Stack gap="sm">
      <Text variant="label" color="faint" style={styles.inset}>
        {label}
      </Text>
      {children}
      <FieldNote hint={hint} error={error} />
    </Stack>
  );
}

export function FieldNote({ hint, error }: Omit<FieldProps, 'label'>): ReactNode {
  if (error)
    return (
      <Text role="alert" variant="detail" color="danger" style={styles.inset}>
        {error}
      </Text>
    );
  return hint ? (
    <Text variant="detail" color="faint" style={styles.inset}>
      {hint}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.xs } });
