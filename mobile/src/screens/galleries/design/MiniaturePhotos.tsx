import type { GalleryTheme, Layout } from '@glassine/core/galleries/themes';
import type { FileItem } from '@glassine/core/library/item';
import { chunks } from '@glassine/core/library/lists';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { size, space } from '../../../theme';
import { Thumbnail } from '../../previews/Thumbnail';

const SHOWN = 12;

interface Props {
  layout: Layout;
  theme: GalleryTheme;
  files: readonly FileItem[];
}

const shapeOf = ({ record: { width = 1, height = 1 } }: FileItem): number => width / height;

function Caption({ file, theme }: { file: FileItem; theme: GalleryTheme }): ReactNode {
  return (
    <>
      <Text
        variant="tab"
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.name, { color: theme.text }]}
      >
        {file.name}
      </Text>
      <Ionicons name="heart-outline" size={space.lg} color={theme.accent} />
    </>
  );
}

export function MiniaturePhotos({ layout, theme, files }: Props): ReactNode {
  const shown = files.slice(0, SHOWN);
  switch (layout) {
    case 'grid':
      return (
        <Stack gap="xs">
          {chunks(shown, 3).map((row, index) => (
            <Stack key={index} row gap="xs">
              {row.map((file) => (
                <Thumbnail
                  key={file.id}
                  file={file}
                  style={{ flex: shapeOf(file), aspectRatio: shapeOf(file) }}
                />
              ))}
            </Stack>
          ))}
        </Stack>
      );
    case 'cards':
      return (
        <Stack row wrap>
          {shown.map((file) => (
            <Stack key={file.id} gap="xs" style={styles.card}>
              <Thumbnail file={file} style={styles.print} />
              <Stack row gap="xs">
                <Caption file={file} theme={theme} />
              </Stack>
            </Stack>
          ))}
        </Stack>
      );
    case 'list':
      return (
        <Stack gap="sm">
          {shown.map((file) => (
            <Stack key={file.id} row>
              <Thumbnail file={file} style={styles.square} />
              <Caption file={file} theme={theme} />
            </Stack>
          ))}
        </Stack>
      );
  }
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '40%' },
  print: { aspectRatio: 3 / 2, borderRadius: space.xs },
  square: { width: size.tile, height: size.tile, borderRadius: space.xs },
  name: { flex: 1, fontWeight: 'normal' },
});
