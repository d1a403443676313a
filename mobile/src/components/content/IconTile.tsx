import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size as sizes, useTheme, wash, type Tone } from '../../theme';
import { Icon, type IconName } from '../Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = sizes.tile }: Props): ReactNode {
  const { colors } = useTheme();
  const borderRadius = (radius.tile * size) / sizes.tile;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: wash(colors[tone]) },
      ]}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
