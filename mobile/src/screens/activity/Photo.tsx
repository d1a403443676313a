import { isFile } from '@glassine/core/library/item';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../components/Icon';
import { useItem } from '../../state/library/useLibrary';
import { makeStyles, radius } from '../../theme';
import { Thumbnail } from '../previews/Thumbnail';

interface Props {
  workspaceId: string;
  fileId: string | undefined;
  opensViewer?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A square of a photo that a client picked, which may since have been deleted. */
export function Photo({ workspaceId, fileId, opensViewer, style }: Props): ReactNode {
  const styles = useStyles();
  const file = useItem(fileId, workspaceId);
  return (
    <View style={[styles.square, style]}>
      {isFile(file) ? (
        <Thumbnail file={file} opensViewer={opensViewer} />
      ) : (
        <Icon name="image-outline" color="faint" />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  square: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.thumbnail,
    backgroundColor: colors.fill,
  },
}));
