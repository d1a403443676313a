import { readSharedFile } from '@glassine/core/api/contracts/visitors';
import { COVER_CUT, currentRendition } from '@glassine/core/crypto/renditions';
import { cutFills } from '@glassine/core/galleries/coverCut';
import type { SharedGallery } from '@glassine/core/visitors/openLink';
import type { SharedFile } from '@glassine/core/visitors/sharedItems';
import type { JSX } from 'preact';
import { useCallback, useEffect, useRef, useState } from 'preact/hooks';
import { useLink } from '../link/useLink';
import { useSize } from '../pdf/useSize';
import { coverBox, sizeOf } from '../pictures/measures';
import { Layers, Picture } from '../pictures/Picture';
import { usePicture } from '../pictures/usePicture';
import { isAlsoFirstTile, prefersCut } from './coverChoice';

/** A cut that comes within this would only have been delayed by a thumbnail. */
const THUMBNAIL_AFTER_MS = 600;

interface CutProps {
  file: SharedFile;
  /** Its thumbnail is on its way for a tile. */
  hasThumbnail: boolean;
  onFailure(): void;
}

function Cut({ file, hasThumbnail, onFailure }: CutProps): JSX.Element {
  const [isSlow, setIsSlow] = useState(false);
  const { url, error } = usePicture(file, COVER_CUT, isSlow ? 'soon' : 'now');
  const thumbnail = usePicture(file, 'thumbnail', isSlow || hasThumbnail ? 'now' : null);

  useEffect(() => {
    if (error) onFailure();
    if (url) return;
    const timer = setTimeout(() => setIsSlow(true), THUMBNAIL_AFTER_MS);
    return () => clearTimeout(timer);
  }, [url, error, onFailure]);

  return <Layers file={file} urls={[thumbnail.url, url]} onUndrawn={onFailure} />;
}

interface Props {
  gallery: SharedGallery;
  file: SharedFile;
}

/** The cover's cut where that shows all that the whole photo would, and otherwise the whole photo. */
export function CoverPicture({ gallery, file }: Props): JSX.Element {
  const { api, listing } = useLink();
  const frame = useRef<HTMLDivElement>(null);
  const box = useSize(frame);
  const [isWhole, setIsWhole] = useState(false);
  const showWhole = useCallback(() => setIsWhole(true), []);
  const showsCut =
    !isWhole &&
    gallery.hasCoverCut &&
    prefersCut(gallery, listing.items) &&
    (box.width === 0 || cutFills(box, sizeOf(file), gallery));
  const { x, y } = gallery.focalPoint;

  useEffect(() => {
    if (showsCut) return;
    // For good, since going back to a cut would only make the cover blink.
    showWhole();
    const params = { id: file.id, rendition: currentRendition(file, COVER_CUT) };
    window.earlyReplies?.cancel(api.url(readSharedFile, { params }));
  }, [showsCut, showWhole, api, file]);

  return (
    <div ref={frame} class="cover-picture" style={{ '--focal-point': `${x * 100}% ${y * 100}%` }}>
      {showsCut ? (
        <Cut
          file={file}
          hasThumbnail={isAlsoFirstTile(file, listing.items)}
          onFailure={showWhole}
        />
      ) : (
        <Picture file={file} box={coverBox()} sharpen="soon" />
      )}
    </div>
  );
}
