import { mimeTypeOf } from '@glassine/core/previews/kinds';
import { MB } from '@glassine/core/rules/sizes';
import type { OpenedLink } from '@glassine/core/visitors/openLink';
import type { SharedFile } from '@glassine/core/visitors/sharedItems';
import type { JSX } from 'preact';
import { useEffect, useRef } from 'preact/hooks';
import { Spinner } from '../kit/Spinner';
import { useLink } from '../link/useLink';
import { common } from '#words/common';
import { Layers } from '../pictures/Picture';
import { usePicture } from '../pictures/usePicture';
import { FaultNote } from './FaultNote';
import './viewer.css';

const MAX_ORIGINAL_BYTES = 40 * MB;
const DRAWN_BY_EVERY_BROWSER = /^image\/(jpeg|png|webp|avif|gif)$/;

export const canShowOriginal = (link: OpenedLink, file: SharedFile): boolean =>
  link.allowDownload &&
  !file.awaitsOriginal &&
  !file.needsTurning &&
  file.sizeBytes <= MAX_ORIGINAL_BYTES &&
  DRAWN_BY_EVERY_BROWSER.test(mimeTypeOf(file));

interface Props {
  file: SharedFile;
  active: boolean;
  /** A swipe is likely to bring this one, so it has the connection before any other neighbour. */
  isNext?: boolean;
  zoomed: boolean;
}

/** The thumbnail, then the preview, and the original for a close look or an animation. */
export function PhotoView({ file, active, isNext, zoomed }: Props): JSX.Element {
  const link = useLink();
  const isAnimation = active && mimeTypeOf(file) === 'image/gif';
  const wantsOriginal = (zoomed || isAnimation) && canShowOriginal(link, file);
  const urgency = active ? 'now' : 'soon';
  const thumbnail = usePicture(file, 'thumbnail', urgency);
  const preview = usePicture(file, 'preview', active || isNext ? urgency : 'later');
  const original = usePicture(file, 'original', wantsOriginal ? 'soon' : null);
  const isLoading = !preview.url && !preview.error;
  const frame = useRef<HTMLDivElement>(null);

  // A browser would not decode it until the swipe had begun.
  useEffect(() => {
    if (isNext)
      frame.current?.querySelectorAll('img').forEach((one) => one.decode().catch(() => null));
  }, [isNext, preview.url]);

  return (
    <>
      <div ref={frame} class="viewer-photo" role="img" aria-label={file.name} aria-busy={isLoading}>
        <Layers file={file} urls={[thumbnail.url, preview.url, original.url]} />
      </div>
      {active && Boolean(preview.error) && (
        <FaultNote fault={preview.error} retry={preview.retry} />
      )}
      {active && isLoading && (
        <p class="viewer-status glass">
          <Spinner label={common.loading} />
        </p>
      )}
    </>
  );
}
