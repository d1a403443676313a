import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, size, space } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  label: string;
  onPress(): void;
  small?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
}

/** Accent text that takes the room of a line, and the presses of a full-size button. */
export function TextButton({ label, onPress, small, ...props }: Props): ReactNode {
  return (
    <Touchable once onPress={() => onPress()} style={styles.target} {...props}>
      <Text variant={small ? 'label' : 'row'} color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.touch,
    justifyContent: 'center',
    marginVertical: -space.md,
    paddingHorizontal: 6,
    marginHorizontal: -6,
    borderRadius: radius.tile,
  },
});
