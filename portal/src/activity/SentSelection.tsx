import type { SelectionRow } from '@glassine/core/api/contracts/clientActions';
import type { JSX } from 'preact';
import { Dialog } from '../kit/Dialog';
import { activity } from '../locales/en/activity';
import { selection as copy } from '../locales/en/activityDialogs';
import { formatDate } from '../locales/format';
import { Thumbnail } from '../pictures/Thumbnail';
import { heldUpIds } from './picks';
import { useText } from './useGallery';

export function SentSelection({
  selection,
  onClose,
}: {
  selection: SelectionRow;
  onClose: () => void;
}): JSX.Element {
  const { id, photoIds, createdAt } = selection;
  const note = useText(selection);
  const isWaiting = heldUpIds.value.has(id);
  return (
    <Dialog
      large
      title={isWaiting ? activity.selection.waiting : activity.selection.sent}
      description={
        isWaiting ? copy.waitingBody : copy.sentBody(photoIds.length, formatDate(createdAt))
      }
      onClose={onClose}
    >
      {note && (
        <blockquote class="selection-note" dir="auto">
          {note}
        </blockquote>
      )}
      <div class="selection-grid">
        {photoIds.map((photoId) => (
          <div key={photoId} class="selection-photo">
            <Thumbnail photoId={photoId} />
          </div>
        ))}
      </div>
    </Dialog>
  );
}
