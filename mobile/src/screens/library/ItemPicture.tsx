import type { FileItem, Item } from '@glassine/core/library/item';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/content/IconTile';
import { useSummary } from '../../state/library/useLibrary';
import { radius, size } from '../../theme';
import { Thumbnail } from '../previews/Thumbnail';

interface Props {
  item: Item;
  /** For a deleted folder, whose contents the tree no longer has. */
  cover?: FileItem;
  opensViewer?: boolean;
}

/** A file's thumbnail, or that of the first photo in a folder. */
export function ItemPicture({ item, cover, opensViewer }: Props): ReactNode {
  const summary = useSummary(item);
  const file = item.kind === 'file' ? item : (cover ?? summary?.covers[0]);
  if (!file) return <IconTile icon="folder" size={size.touch} />;
  return (
    <View style={styles.picture}>
      <Thumbnail small file={file} opensViewer={opensViewer && file === item} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: size.touch, height: size.touch, borderRadius: radius.tile, overflow: 'hidden' },
});
