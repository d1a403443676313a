import { isFile } from '@glassine/core/library/item';
import { kindOf } from '@glassine/core/previews/kinds';
import type { SourceFacts } from '@glassine/core/uploads/picking/source';
import type { Upload } from '@glassine/core/uploads/queue/upload';
import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/content/IconTile';
import { useItem } from '../../state/library/useLibrary';
import { useUploads } from '../../state/uploads/useUploads';
import { radius, size } from '../../theme';
import { Thumbnail } from '../previews/Thumbnail';
import { KIND_LOOKS } from '../previews/TypedTile';

export function KindTile({ source }: { source: SourceFacts }): ReactNode {
  return <IconTile {...KIND_LOOKS[kindOf(source)]} />;
}

interface Props extends Pick<Upload, 'source' | 'fileId'> {
  workspaceId: string;
  status?: Upload['status'];
}

/** The file's picture as soon as this device has made one. It looks again when `status` changes. */
export const UploadTile = memo(function UploadTile({
  source,
  fileId,
  workspaceId,
}: Props): ReactNode {
  const uri = useUploads().thumbnailOf(source);
  const item = useItem(fileId, workspaceId);
  if (uri)
    return (
      <Image
        accessibilityLabel=""
        source={{ uri }}
        cachePolicy="none"
        recyclingKey={fileId}
        style={styles.tile}
      />
    );
  if (!isFile(item) || !item.pictures.thumbnail) return <KindTile source={source} />;
  return (
    <View style={styles.tile}>
      <Thumbnail file={item} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { width: size.tile, height: size.tile, borderRadius: radius.thumbnail, overflow: 'hidden' },
});
