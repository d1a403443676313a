import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Menu } from '../../components/controls/Menu';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useWorkspace } from '../../state/workspaces/useWorkspace';
import { space } from '../../theme';
import { lineTarget } from '../library/lineTarget';
import { useWorkspaceMenu } from './useWorkspaceMenu';

/** Sits above a screen's title. A wide window has `SidebarWorkspace` instead. */
export function WorkspaceSwitcher(): ReactNode {
  return (
    <Menu {...useWorkspaceMenu()} style={[lineTarget, styles.fitted]}>
      <Stack row gap="xs">
        <Text variant="label" color="accent" numberOfLines={2} style={styles.name}>
          {useWorkspace().name}
        </Text>
        <Icon name="chevron-down" size={space.md} color="accent" />
      </Stack>
    </Menu>
  );
}

const styles = StyleSheet.create({
  fitted: { maxWidth: '100%', zIndex: 1 },
  name: { flexShrink: 1 },
});
