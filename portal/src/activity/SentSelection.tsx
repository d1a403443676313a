import type { SelectionRow } from '@glassine/core/api/contracts/clientActions';
import type { JSX } from 'preact';
import { activeList } from '../choosing/chosen';
import { useCollection } from '../items/useCollection';
import { Dialog } from '../kit/Dialog';
import { Notice } from '../kit/Notice';
import { activity } from '#words/activity';
import { selection as copy } from '#words/activityDialogs';
import { lists } from '#words/choosing';
import { formatDate } from '#words/format';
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
  const { byPhotoId, isComplete } = useCollection();
  const present = photoIds.filter((photoId) => !isComplete.value || byPhotoId.value.has(photoId));
  const list = activeList.value;
  const title = list ? lists.sentTitle(lists.name(list.name)) : activity.selection.sent;
  return (
    <Dialog
      large
      title={isWaiting ? activity.selection.waiting : title}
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
      {present.length < photoIds.length && (
        <Notice>{copy.gone(photoIds.length - present.length)}</Notice>
      )}
      <div class="selection-grid">
        {present.map((photoId) => (
          <div key={photoId} class="selection-photo">
            <Thumbnail photoId={photoId} />
          </div>
        ))}
      </div>
    </Dialog>
  );
}
