import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Menu } from '../../components/controls/Menu';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useWorkspace } from '../../state/workspaces/useWorkspace';
import { size, space } from '../../theme';
import { useWorkspaceMenu } from './useWorkspaceMenu';

export function SidebarWorkspace(): ReactNode {
  return (
    <Menu {...useWorkspaceMenu()}>
      <Stack row gap="sm" style={styles.face}>
        <Text variant="headline" numberOfLines={3} style={styles.name}>
          {useWorkspace().name}
        </Text>
        <Icon name="chevron-down" size={space.lg} />
      </Stack>
    </Menu>
  );
}

const styles = StyleSheet.create({
  face: { minHeight: size.touch, paddingHorizontal: space.sm },
  name: { flex: 1 },
});
