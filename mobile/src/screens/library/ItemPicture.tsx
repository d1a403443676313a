import type { FileItem, Item } from '@glassine/core/library/item';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/content/IconTile';
import { useSummary } from '../../state/library/useLibrary';
import { radius, size } from '../../theme';
import { Thumbnail } from '../previews/Thumbnail';

/** A file's thumbnail, or that of the first photo in a folder. */
export function ItemPicture({ item, cover }: { item: Item; cover?: FileItem }): ReactNode {
  const summary = useSummary(item);
  const file = item.kind === 'file' ? item : (cover ?? summary?.covers[0]);
  if (!file) return <IconTile icon="folder" size={size.touch} />;
  return (
    <View style={styles.picture}>
      <Thumbnail file={file} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: size.touch, height: size.touch, borderRadius: radius.tile, overflow: 'hidden' },
});
