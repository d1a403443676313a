import { watchDrops, pickInBrowser, type PickKind } from '@glassine/core/uploads/browser/pickers';
import type { SourceFile } from '@glassine/core/uploads/picking/source';
import { cloudUploadOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useEffect, useRef, useState } from 'preact/hooks';
import { Button } from '../kit/Button';
import { classes } from '../kit/classes';
import { Icon } from '../kit/Icon';
import { toneStyle } from '../kit/tone';
import { requests as copy } from '#words/requests';
import './DropArea.css';

interface Props {
  sender: string;
  /** Leaves room for the files that are on their way. */
  compact: boolean;
  onFiles(files: Promise<SourceFile[]>): void;
}

export function DropArea({ sender, compact, onFiles }: Props): JSX.Element {
  const [isOver, setOver] = useState(false);
  const latest = useRef(onFiles);
  latest.current = onFiles;
  useEffect(
    () => watchDrops(window, { onHover: setOver, onDrop: (files) => latest.current(files) }),
    [],
  );

  const choose = (kind: PickKind): void =>
    onFiles(pickInBrowser(document.body, document.createElement('input'), kind));

  return (
    <div class={classes('drop-area card', compact && 'drop-compact', isOver && 'drop-over')}>
      <div class="drop-icon tinted" style={toneStyle('accent')}>
        <Icon icon={cloudUploadOutline} size={32} />
      </div>
      <h2 class="heading">
        <span class="drop-by-mouse">{copy.drop}</span>
        <span class="drop-by-touch">{copy.add}</span>
      </h2>
      <p class="muted">{copy.privacy(sender)}</p>
      <div class="cluster">
        <Button variant={compact ? 'secondary' : 'primary'} onClick={() => choose('files')}>
          {copy.chooseFiles}
        </Button>
        <Button variant="secondary" class="drop-by-mouse" onClick={() => choose('folder')}>
          {copy.chooseFolder}
        </Button>
      </div>
    </div>
  );
}
