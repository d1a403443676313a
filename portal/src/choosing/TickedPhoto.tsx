import { checkmark, expandOutline } from 'ionicons/icons';
import type { ComponentChildren, JSX } from 'preact';
import '../activity/SelectionDialog.css';
import { useCollection } from '../items/useCollection';
import { Icon } from '../kit/Icon';
import { IconButton } from '../kit/IconButton';
import { selection as copy } from '#words/activityDialogs';
import { Thumbnail } from '../pictures/Thumbnail';

interface Props {
  photoId: string;
  checked: boolean;
  onToggle: (photoId: string) => void;
  onEnlarge: (photoId: string) => void;
  /** Beside the tick. */
  children?: ComponentChildren;
}

export function TickedPhoto({
  photoId,
  checked,
  onToggle,
  onEnlarge,
  children,
}: Props): JSX.Element {
  const name = useCollection().byPhotoId.value.get(photoId)?.name ?? '';

  function toggle({ currentTarget }: { currentTarget: HTMLInputElement }): void {
    // The tick may be refused, and then nothing draws the box again.
    currentTarget.checked = checked;
    onToggle(photoId);
  }

  return (
    <div class="selection-photo">
      <input type="checkbox" aria-label={name} checked={checked} onChange={toggle} />
      <Thumbnail photoId={photoId} />
      <span class="selection-tick">
        <Icon icon={checkmark} size={16} />
        {children}
      </span>
      <IconButton
        class="selection-enlarge"
        data-photo-id={photoId}
        icon={expandOutline}
        label={copy.enlarge(name)}
        onClick={() => onEnlarge(photoId)}
      />
    </div>
  );
}
