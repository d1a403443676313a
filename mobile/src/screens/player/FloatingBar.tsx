import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile } from '../../components/content/IconTile';
import { IconButton } from '../../components/controls/IconButton';
import { Glass } from '../../components/glass/Glass';
import type { IconName } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { radius, space } from '../../theme';

interface Props extends PropsWithChildren {
  label: string;
  icon: IconName;
  title: string;
  control?: ReactNode;
  close: { label: string; onPress(): void };
}

/** The shape that the player and a download share in the dock. */
export function FloatingBar({ label, icon, title, control, close, children }: Props): ReactNode {
  return (
    <Glass role="region" aria-label={label} radius={radius.tray} style={styles.bar}>
      <IconTile icon={icon} />
      <Stack grow gap="xxs" style={styles.middle}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        {children}
      </Stack>
      {control}
      <IconButton icon="close" color="muted" {...close} />
    </Glass>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.md },
  middle: { paddingLeft: space.md, paddingRight: space.xs },
});
