import type { Picture } from '@glassine/core/api/contracts/uploadsFields';
import { isCutOff } from '@glassine/core/background/scheduler';
import type { FileItem } from '@glassine/core/library/item';
import { formatDuration } from '@glassine/core/previews/duration';
import { kindOf } from '@glassine/core/previews/kinds';
import { placeholderOf } from '@glassine/core/previews/placeholder';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { TileImageProps } from '../../services/types/views';
import { useServices } from '../../services/useServices';
import { useLatePictures } from '../../state/previews/useLatePictures';
import { usePictureState } from '../../state/previews/usePicture';
import { useViewerTile } from '../../state/viewer/tiles';
import { makeStyles, radius, space } from '../../theme';
import { NotOnDevice } from './NotOnDevice';
import { TypedTile } from './TypedTile';

const FADE_MS = 160;
/** Tiles are drawn ahead of the scroll, so a picture that comes sooner has nobody to fade in for. */
const SEEN_AFTER_MS = 400;

interface Props {
  file: FileItem;
  rendition?: Picture;
  /** The point, from 0 to 1 each way, that cropping keeps in view. */
  focalPoint?: { x: number; y: number };
  /** Marks the tile that the viewer grows out of and shrinks back into. */
  opensViewer?: boolean;
  /** In a row, where a video's length has no room. */
  small?: boolean;
  /** Without it, the thumbnail fills its parent. */
  style?: StyleProp<ViewStyle>;
}

function FadingImage({ askedAt, ...image }: TileImageProps & { askedAt: number }): ReactNode {
  const { views } = useServices();
  const [wasAwaited] = useState(() => Date.now() - askedAt > SEEN_AFTER_MS);
  return <views.TileImage {...image} fadeMs={wasAwaited ? FADE_MS : undefined} />;
}

function Photo({ file, rendition = 'thumbnail', focalPoint }: Props): ReactNode {
  const { views } = useServices();
  const { url, error } = usePictureState(file, rendition);
  const [wasReady] = useState(Boolean(url));
  const [askedAt] = useState(Date.now);
  const [undrawnUrl, setUndrawnUrl] = useState<string>();
  if (url && url === undrawnUrl) return <TypedTile file={file} />;
  const isMissing = !url && isCutOff(error);
  if (isMissing && rendition !== 'thumbnail') return <Photo file={file} focalPoint={focalPoint} />;

  const hash = wasReady ? undefined : placeholderOf(file.record);
  const position = focalPoint && { left: `${focalPoint.x * 100}%`, top: `${focalPoint.y * 100}%` };
  return (
    <>
      {hash ? <views.Blurhash hash={hash} /> : null}
      {isMissing && <NotOnDevice />}
      {url ? (
        <FadingImage
          url={url}
          position={position}
          askedAt={askedAt}
          onError={() => setUndrawnUrl(url)}
        />
      ) : null}
    </>
  );
}

export function Thumbnail({ file, opensViewer, small, style, ...look }: Props): ReactNode {
  const styles = useStyles();
  const tile = useViewerTile(opensViewer ? file.id : undefined);
  useLatePictures(file);
  const hasPicture = file.pictures.thumbnail !== undefined;
  const { durationSeconds } = file.record;
  return (
    <View ref={tile} collapsable={false} style={[styles.frame, style ?? StyleSheet.absoluteFill]}>
      {hasPicture ? <Photo key={file.id} file={file} {...look} /> : <TypedTile file={file} />}
      {hasPicture && kindOf(file) === 'video' && (
        <View aria-hidden style={styles.badge}>
          <Icon name="play" size={10} color="onPhoto" />
          {durationSeconds && !small ? (
            <Text variant="tab" color="onPhoto" numberOfLines={1}>
              {formatDuration(durationSeconds)}
            </Text>
          ) : null}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.hover },
  badge: {
    position: 'absolute',
    left: space.xs,
    bottom: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: space.xxs,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
}));
