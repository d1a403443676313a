import { common } from '#words/common';
import { downloads } from '#words/downloads';
import { signal } from '@preact/signals';
import { checkmark, closeOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useLayoutEffect, useState } from 'preact/hooks';
import '../activity/SelectionBar.css';
import type { FileActions } from '../items/Tile';
import { useTileMode } from '../items/useTileMode';
import { Button } from '../kit/Button';
import { Icon } from '../kit/Icon';
import { IconButton } from '../kit/IconButton';
import './PickingBar.css';

const text = downloads.picking;

const ticked = signal<ReadonlySet<string>>(new Set());

function toggle(photoId: string): void {
  const ids = new Set(ticked.value);
  if (!ids.delete(photoId)) ids.add(photoId);
  ticked.value = ids;
}

const Tick: FileActions = ({ file: { photoId, name } }) => (
  <button
    type="button"
    class="tile-tick"
    role="checkbox"
    aria-label={name}
    aria-checked={ticked.value.has(photoId)}
    onClick={() => toggle(photoId)}
  >
    <Icon icon={checkmark} size={18} />
  </button>
);

interface Props {
  pickedIds: string[];
  onDone: (pickedIds: string[]) => void;
  onCancel: () => void;
}

/** While it shows, a tap on a tile ticks it. */
export function PickingBar(props: Props): JSX.Element {
  const [{ pickedIds, onCancel }] = useState(props);
  useLayoutEffect(() => void (ticked.value = new Set(pickedIds)), [pickedIds]);
  const bar = useTileMode(Tick, onCancel);

  const count = ticked.value.size;
  return (
    <section
      ref={bar}
      class="selection-bar mode-bar picking-bar"
      aria-label={text.start}
      tabIndex={-1}
    >
      <IconButton icon={closeOutline} label={common.cancel} onClick={onCancel} />
      <p aria-live="polite">{count > 0 ? text.count(count) : text.hint}</p>
      <Button disabled={count === 0} onClick={() => props.onDone([...ticked.value])}>
        {common.continue}
      </Button>
    </section>
  );
}
