import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { RowFrame, type RowFrameProps } from './RowFrame';

export interface SettingProps {
  label: string;
  hint?: string;
  icon?: IconName;
  disabled?: boolean;
}

interface Props extends SettingProps, RowFrameProps {
  value?: string;
  destructive?: boolean;
  /** In place of the chevron that a pressable row has. */
  trailing?: ReactNode;
}

/** A setting or a command: a label, its value, and a way in. */
export function SettingRow({
  label,
  hint,
  icon,
  value,
  destructive,
  trailing,
  ...frame
}: Props): ReactNode {
  const leadsOn = frame.onPress && !destructive && trailing === undefined;
  return (
    <RowFrame {...frame}>
      {icon && <Icon name={icon} color={destructive ? 'danger' : 'muted'} />}
      <Stack grow gap="xxs">
        <Text variant="body" color={destructive ? 'danger' : 'text'}>
          {label}
        </Text>
        {hint ? (
          <Text variant="detail" color="faint">
            {hint}
          </Text>
        ) : null}
      </Stack>
      {value ? (
        <Text variant="body" color="faint" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {leadsOn ? <Icon name="chevron-forward" size={16} color="faint" /> : trailing}
    </RowFrame>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '50%' } });
