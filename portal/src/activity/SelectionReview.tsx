import { commentText } from '@glassine/core/activity/comments';
import { compareSelections, selectionShortfall } from '@glassine/core/activity/selectionRules';
import { checkmark, expandOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useCollection } from '../items/useCollection';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { TextArea } from '../kit/Field';
import { Icon } from '../kit/Icon';
import { IconButton } from '../kit/IconButton';
import { Notice } from '../kit/Notice';
import { useAction } from '../kit/useAction';
import { openLightbox } from '../lightbox/opening';
import { useLink } from '../link/useLink';
import { activity } from '../locales/en/activity';
import { selection as copy } from '../locales/en/activityDialogs';
import { Thumbnail } from '../pictures/Thumbnail';
import { act, picks } from './picks';
import { chooseFilter } from './shownIds';
import { useChosen } from './useChosen';
import { useDraft } from './useDraft';
import { useGallery, useSealText } from './useGallery';

interface CandidateProps {
  photoId: string;
  checked: boolean;
  onToggle: (photoId: string) => void;
}

function Candidate({ photoId, checked, onToggle }: CandidateProps): JSX.Element {
  const name = useCollection().byPhotoId.value.get(photoId)?.name ?? '';

  function enlarge(): void {
    // So that a swipe leads to the next favourite.
    chooseFilter('favourites');
    openLightbox(photoId);
  }

  return (
    <div class="selection-photo">
      <input
        type="checkbox"
        aria-label={name}
        checked={checked}
        onChange={() => onToggle(photoId)}
      />
      <Thumbnail photoId={photoId} />
      <span class="selection-tick">
        <Icon icon={checkmark} size={16} />
      </span>
      <IconButton
        class="selection-enlarge"
        data-photo-id={photoId}
        icon={expandOutline}
        label={copy.enlarge(name)}
        onClick={enlarge}
      />
    </div>
  );
}

function advice(shortfall: number, most: number | null): string {
  if (shortfall === 0) return copy.final;
  return shortfall > 0 ? copy.addMore(shortfall) : copy.takeOut(-shortfall, most ?? 0);
}

export function SelectionReview({ onClose }: { onClose: () => void }): JSX.Element {
  const gallery = useGallery();
  const sealText = useSealText();
  const [note, setNote] = useDraft(gallery.id);
  const { hearts, selections } = picks.value;
  const { chosen, toggle } = useChosen();
  const photoIds = [...chosen];
  const shortfall = selectionShortfall(photoIds.length, useLink().listing.total, gallery);
  const changes = selections[0] && compareSelections(selections[0].photoIds, photoIds);

  const send = useAction(async () => {
    const id = crypto.randomUUID();
    const bodyEnc = note.trim() ? await sealText(id, commentText.parse(note)) : null;
    act({ id, type: 'selection', photoIds, bodyEnc });
  });

  const footer = (
    <div class="selection-footer">
      <p class={shortfall ? 'selection-advice' : 'detail'} role="status">
        {advice(shortfall, gallery.selectionMax)}
      </p>
      {shortfall > 0 ? (
        <Button wide variant="secondary" onClick={onClose}>
          {copy.keepChoosing}
        </Button>
      ) : (
        <Button wide disabled={shortfall < 0} busy={send.busy} onClick={send.run}>
          {copy.confirm(photoIds.length)}
        </Button>
      )}
    </div>
  );
  const description = hearts.length > 0 ? copy.reviewBody : activity.empty.favourites.body;

  return (
    <Dialog
      large
      guarded
      title={copy.reviewTitle}
      description={description}
      footer={footer}
      onClose={onClose}
    >
      {changes && <Notice>{copy.changes(changes.added.length, changes.removed.length)}</Notice>}
      {hearts.length > 0 && (
        <TextArea label={copy.note} rows={2} value={note} onValue={setNote} error={send.error} />
      )}
      <div class="selection-grid">
        {hearts.map((photoId) => (
          <Candidate
            key={photoId}
            photoId={photoId}
            checked={chosen.has(photoId)}
            onToggle={toggle}
          />
        ))}
      </div>
    </Dialog>
  );
}
