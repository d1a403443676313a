import type { FocalPoint } from '@glassine/core/galleries/details';
import { isFile, type Item } from '@glassine/core/library/item';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSummary } from '../../state/library/useLibrary';
import { size, space, useIsWide } from '../../theme';
import { Thumbnail } from '../previews/Thumbnail';

interface Props {
  item: Item;
  focalPoint?: FocalPoint;
}

/** Heads a card with what a link leads to: one picture, or a folder's first three. */
export function TargetCover({ item, focalPoint }: Props): ReactNode {
  const isWide = useIsWide();
  const { covers = [] } = useSummary(item) ?? {};
  const pictures = isFile(item) && item.pictures.preview !== undefined ? [item] : covers;
  if (pictures.length === 0) return null;
  return (
    <View style={[styles.strip, isWide && styles.tall]}>
      {pictures.map((file) => (
        <Thumbnail
          key={file.id}
          file={file}
          rendition={file === item ? 'preview' : 'thumbnail'}
          focalPoint={focalPoint}
          style={styles.picture}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: 3 * size.touch, flexDirection: 'row', gap: space.xxs },
  tall: { height: 4 * size.touch },
  picture: { flex: 1 },
});
