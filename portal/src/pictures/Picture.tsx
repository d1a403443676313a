import type { Urgency } from '@glassine/core/previews/cache/pictureStore';
import type { PixelSize } from '@glassine/core/previews/sizes';
import type { SharedFile } from '@glassine/core/visitors/sharedItems';
import type { JSX } from 'preact';
import { useRef, useState } from 'preact/hooks';
import { classes } from '../kit/classes';
import { meanColour, outgrowsThumbnail, sizeOf } from './measures';
import './Picture.css';
import { TypedTile } from './TypedTile';
import { usePicture } from './usePicture';

interface LayersProps {
  file: SharedFile;
  urls: (string | undefined)[];
  /** The first needs no fade, which would cost a layer of its own in every frame of a scroll. */
  cameUnseen?: boolean;
  onUndrawn?(url: string): void;
}

/** Renditions of one file, each laid over the last as it arrives. It fills its positioned parent. */
export function Layers(props: LayersProps): JSX.Element {
  const { blurhash } = props.file;
  return (
    <span
      class={classes('picture', props.cameUnseen && 'picture-unseen')}
      style={{ backgroundColor: blurhash && meanColour(blurhash) }}
    >
      {props.urls.map(
        (url) =>
          url && (
            <img
              key={url}
              src={url}
              alt=""
              decoding="async"
              draggable={false}
              onError={() => props.onUndrawn?.(url)}
            />
          ),
      )}
    </span>
  );
}

interface Props {
  file: SharedFile;
  /** Its size on the page, if that may be more than a thumbnail can fill. */
  box?: PixelSize;
  onScreen?: boolean;
  sharpen?: Urgency;
}

export function Picture({ file, box, onScreen = true, sharpen = 'later' }: Props): JSX.Element {
  const wasOnScreen = useRef(false);
  wasOnScreen.current ||= onScreen;
  const isSoft =
    box && file.pictures.preview && outgrowsThumbnail(sizeOf(file), box, devicePixelRatio);
  const urgency = onScreen ? 'now' : 'soon';
  const thumbnail = usePicture(file, 'thumbnail', file.pictures.thumbnail ? urgency : null);
  const preview = usePicture(file, 'preview', isSoft && wasOnScreen.current ? sharpen : null);
  const cameUnseen = useRef<boolean>();
  if (thumbnail.url) cameUnseen.current ??= !onScreen;
  const [undrawnUrl, setUndrawnUrl] = useState<string | null>(null);

  if (!file.pictures.thumbnail || thumbnail.error || thumbnail.url === undrawnUrl)
    return <TypedTile file={file} />;
  return (
    <Layers
      file={file}
      urls={[thumbnail.url, preview.url]}
      cameUnseen={cameUnseen.current}
      onUndrawn={(url) => url === thumbnail.url && setUndrawnUrl(url)}
    />
  );
}
