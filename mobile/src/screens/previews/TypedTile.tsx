import { kindOf, typeLabel, type MediaKind, type Typed } from '@glassine/core/previews/kinds';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { useHeight } from '../../components/screen/useHeight';
import { Text } from '../../components/Text';
import { space, useTheme, wash, type Tone } from '../../theme';

export const KIND_LOOKS: Record<MediaKind, { icon: IconName; tone: Tone }> = {
  photo: { icon: 'image-outline', tone: 'accent' },
  raw: { icon: 'aperture-outline', tone: 'accent' },
  video: { icon: 'film-outline', tone: 'heart' },
  audio: { icon: 'musical-notes', tone: 'accent' },
  pdf: { icon: 'document-text-outline', tone: 'danger' },
  svg: { icon: 'shapes-outline', tone: 'success' },
  other: { icon: 'document-outline', tone: 'muted' },
};

const ROOMY_FROM = 72;

/** Stands in for the picture of a file that has none. It fills its parent. */
export function TypedTile({ file }: { file: Typed }): ReactNode {
  const { colors } = useTheme();
  const [height, measure] = useHeight();
  const { icon, tone } = KIND_LOOKS[kindOf(file)];
  const isRoomy = height >= ROOMY_FROM;
  return (
    <View
      aria-hidden
      onLayout={measure}
      style={[styles.tile, { backgroundColor: wash(colors[tone]) }]}
    >
      <Icon name={icon} size={isRoomy ? 30 : 20} color={tone} />
      {isRoomy && (
        <Text variant="pill" color="muted">
          {typeLabel(file.name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
});
