import { themeAt, type GalleryTheme, type Layout } from '@glassine/core/rules/galleryThemes';
import type { FileItem } from '@glassine/core/library/item';
import Ionicons from '@expo/vector-icons/Ionicons';
import { chunks } from '@glassine/core/lists';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { size, space } from '../../../../theme';
import { Thumbnail } from '../../../previews/Thumbnail';
import { DEVICES, type PageProps } from './page';

interface Props {
  files: readonly FileItem[];
  theme: GalleryTheme;
  onPhone: boolean;
}

const shapeOf = ({ record: { width = 1, height = 1 } }: FileItem): number => width / height;

function Caption({ file, theme }: { file: FileItem; theme: GalleryTheme }): ReactNode {
  return (
    <>
      <Text numberOfLines={1} allowFontScaling={false} style={[styles.name, { color: theme.text }]}>
        {file.name}
      </Text>
      <Ionicons name="heart-outline" size={space.xl} color={theme.accent} />
    </>
  );
}

function Grid({ files, onPhone }: Props): ReactNode {
  return (
    <Stack gap="xs">
      {chunks(files, onPhone ? 2 : 4).map((row, index) => (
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
}

function Cards({ files, theme, onPhone }: Props): ReactNode {
  const count = onPhone ? 1 : 3;
  return (
    <Stack row gap="xl" style={styles.columns}>
      {Array.from({ length: count }, (_, column) => (
        <Stack key={column} grow gap="xl">
          {files
            .filter((_file, index) => index % count === column)
            .map((file) => (
              <Stack key={file.id}>
                <Thumbnail file={file} style={[styles.print, { aspectRatio: shapeOf(file) }]} />
                <Stack row>
                  <Caption file={file} theme={theme} />
                </Stack>
              </Stack>
            ))}
        </Stack>
      ))}
    </Stack>
  );
}

function List({ files, theme }: Props): ReactNode {
  return (
    <Stack gap="lg">
      {files.map((file) => (
        <Stack key={file.id} row gap="lg">
          <Thumbnail file={file} style={[styles.print, styles.square]} />
          <Caption file={file} theme={theme} />
        </Stack>
      ))}
    </Stack>
  );
}

const LAYOUTS: Record<Layout, (props: Props) => ReactNode> = {
  grid: Grid,
  cards: Cards,
  list: List,
};

export function MiniaturePhotos({ gallery, files, device }: PageProps): ReactNode {
  const Photos = LAYOUTS[gallery.layout];
  const onPhone = device === 'phone';
  return (
    <View style={{ paddingHorizontal: DEVICES[device].gutter }}>
      <Photos
        files={files.slice(0, onPhone ? 6 : 8)}
        theme={themeAt(gallery.theme)}
        onPhone={onPhone}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start' },
  print: { borderRadius: space.xs },
  square: { width: 2 * size.chip, height: 2 * size.chip },
  name: { flex: 1 },
});
