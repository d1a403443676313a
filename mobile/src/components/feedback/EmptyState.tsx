import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '../../theme';
import { IconTile } from '../content/IconTile';
import { Button } from '../controls/Button';
import type { IconName } from '../Icon';
import { Stack } from '../Stack';
import { Text } from '../Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
  /** An action that is more than a button, such as a menu. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, action, children }: Props): ReactNode {
  return (
    <Stack center gap="lg" style={styles.state}>
      <IconTile icon={icon} tone={tone} size={68} />
      <Stack gap="xs" style={styles.words}>
        <Text role="heading" aria-level={2} variant="section" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingVertical: space.xxl, paddingHorizontal: space.lg },
  words: { width: '100%', maxWidth: 320 },
  action: { minWidth: 180 },
});
