import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { TextButton } from '../controls/TextButton';
import { Stack } from '../Stack';
import { Text } from '../Text';

interface Props {
  title: string;
  action?: { label: string; 'aria-label'?: string; onPress(): void };
  children?: ReactNode;
}

export function Section({ title, action, children }: Props): ReactNode {
  return (
    <Stack gap="sm">
      <Stack row style={styles.heading}>
        <Text role="heading" aria-level={2} variant="section" style={styles.title}>
          {title}
        </Text>
        {action && <TextButton {...action} />}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.xxs },
  title: { flex: 1 },
});
