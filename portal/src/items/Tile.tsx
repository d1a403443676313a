import type { Layout } from '@glassine/core/rules/galleryThemes';
import { formatDuration } from '@glassine/core/previews/duration';
import { kindOf } from '@glassine/core/previews/kinds';
import type { SharedFile } from '@glassine/core/visitors/sharedItems';
import { play, refreshOutline } from 'ionicons/icons';
import type { ComponentType, JSX } from 'preact';
import { useMemo } from 'preact/hooks';
import { Icon } from '../kit/Icon';
import { openLightbox } from '../lightbox/opening';
import { reload } from '../link/outOfDate';
import { items as text } from '#words/items';
import { Picture } from '../pictures/Picture';
import { CAPTION_HEIGHT, type Box } from './arrange';
import { fileFacts } from './fileFacts';
import './Tile.css';

/** The buttons that go with a file: over its picture, beside its name, or in the lightbox. */
export type FileActions = ComponentType<{
  file: SharedFile;
  variant: 'tile' | 'inline' | 'lightbox';
}>;

interface Props {
  file: SharedFile;
  box: Box;
  layout: Layout;
  onScreen: boolean;
  Actions?: FileActions;
}

function TileContent({ file, box, layout, onScreen, Actions }: Props): JSX.Element {
  const { width, height } = box;
  const pictureBoxes = { grid: box, cards: { width, height: height - CAPTION_HEIGHT } };
  return (
    <div class="tile" role="group" aria-label={file.name} style={{ ...box }}>
      <button
        type="button"
        class="tile-open"
        aria-label={text.open(file.name)}
        data-photo-id={file.photoId}
        onClick={() => openLightbox(file.photoId)}
      >
        <span class="tile-picture">
          <Picture
            file={file}
            box={layout === 'list' ? undefined : pictureBoxes[layout]}
            onScreen={onScreen}
          />
          {kindOf(file) === 'video' && file.pictures.thumbnail && (
            <span class="tile-duration">
              <Icon icon={play} size={11} />
              {file.durationSeconds && formatDuration(file.durationSeconds)}
            </span>
          )}
        </span>
        {layout !== 'grid' && (
          <span class="tile-caption">
            <bdi class="tile-name two-lines">{file.name}</bdi>
            {layout === 'list' && <span class="detail two-lines">{fileFacts(file)}</span>}
          </span>
        )}
      </button>
      {Actions && (
        <div class="tile-actions">
          <Actions file={file} variant={layout === 'grid' ? 'tile' : 'inline'} />
        </div>
      )}
    </div>
  );
}

function NewerTile({ box, layout }: Pick<Props, 'box' | 'layout'>): JSX.Element {
  return (
    <div class="tile" style={{ ...box }}>
      <button type="button" class="tile-open" aria-label={text.newer} onClick={reload}>
        <span class="tile-picture">
          <span class="picture typed-tile">
            <Icon icon={refreshOutline} size={26} />
            <span class="typed-tile-name two-lines">{text.newer}</span>
          </span>
        </span>
        {layout !== 'grid' && <span class="tile-caption">{text.newer}</span>}
      </button>
    </div>
  );
}

/** Draws again only when a prop changes, so that scrolling touches just the tiles at the edges. */
export function Tile({ file, box, layout, onScreen, Actions }: Props): JSX.Element {
  return useMemo(
    () =>
      file.needsNewerPage ? (
        <NewerTile {...{ box, layout }} />
      ) : (
        <TileContent {...{ file, box, layout, onScreen, Actions }} />
      ),
    [file, box, layout, onScreen, Actions],
  );
}
