import { may } from '@glassine/core/rules/linkRights';
import type { SharedFile } from '@glassine/core/visitors/sharedItems';
import type { JSX } from 'preact';
import { HeartButton } from '../activity/HeartButton';
import { classes } from '../kit/classes';
import { Dialog } from '../kit/Dialog';
import { useLink } from '../link/useLink';
import { finding as copy } from '#words/choosing';
import { sizeOf } from '../pictures/measures';
import { Picture } from '../pictures/Picture';
import { PickButton } from './PickButton';

export function SideBySide({
  files,
  onClose,
}: {
  files: SharedFile[];
  onClose: () => void;
}): JSX.Element {
  const { rights } = useLink();
  const areUpright = files.map(sizeOf).every(({ width, height }) => height > width);
  return (
    <Dialog title={copy.comparing} onClose={onClose}>
      <div class={classes('side-by-side', areUpright && 'side-by-side-upright')}>
        {files.map((file) => (
          <figure key={file.photoId} aria-label={file.name}>
            <div class="side-by-side-picture">
              <Picture file={file} box={{ width: innerWidth, height: innerHeight }} sharpen="now" />
            </div>
            <figcaption>
              <bdi class="detail two-lines">{file.name}</bdi>
              <PickButton file={file} variant="inline" />
              {may(rights, 'hearts') && <HeartButton photoId={file.photoId} variant="inline" />}
            </figcaption>
          </figure>
        ))}
      </div>
    </Dialog>
  );
}
