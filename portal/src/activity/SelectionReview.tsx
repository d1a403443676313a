import { commentText } from '@glassine/core/activity/comments';
import { compareSelections, selectionShortfall } from '@glassine/core/activity/selectionRules';
import type { OwnList } from '@glassine/core/choosing/namedLists';
import { copyOutline, heartOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import {
  activeList,
  chosenIds,
  latestSending,
  limits,
  pickPhotos,
  placeIn,
  toggleChosen,
} from '../choosing/chosen';
import { FindDialog } from '../choosing/FindDialog';
import { Initials, pickersOf } from '../choosing/PickButton';
import { TickedPhoto } from '../choosing/TickedPhoto';
import { useCollection } from '../items/useCollection';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { TextArea } from '../kit/Field';
import { Notice } from '../kit/Notice';
import { currentToast } from '../kit/toast';
import { useAction } from '../kit/useAction';
import { openLightbox } from '../lightbox/opening';
import { useLink } from '../link/useLink';
import { emptyFilter, selection as copy } from '#words/activityDialogs';
import { finding, lists } from '#words/choosing';
import { act, picks } from './picks';
import { chooseFilter } from './shownIds';
import { useDraft } from './useDraft';
import { useGallery, useSealText } from './useGallery';

function advice(shortfall: number): string {
  if (shortfall === 0) return copy.final;
  return shortfall > 0
    ? copy.addMore(shortfall)
    : copy.takeOut(-shortfall, limits.value.selectionMax ?? 0);
}

function headingOf(
  list: OwnList | undefined,
  isEmpty: boolean,
): { title: string; description: string } {
  if (!list)
    return {
      title: copy.reviewTitle,
      description: isEmpty ? emptyFilter.favourites.body : copy.reviewBody,
    };
  const body = list.isTogether ? lists.reviewTogether : lists.reviewBody;
  return {
    title: lists.reviewTitle(lists.name(list.name)),
    description: isEmpty ? lists.empty : body,
  };
}

/** A photo that is unticked keeps its place, and another person's new pick comes last. */
function useCandidates(list: OwnList | undefined): string[] {
  const { byPhotoId } = useCollection();
  const [seen] = useState(() => new Set<string>());
  for (const photoId of chosenIds.value) seen.add(photoId);
  if (!list) return picks.value.hearts;
  return [...seen].filter(
    (photoId) => chosenIds.value.has(photoId) || byPhotoId.value.has(photoId),
  );
}

function ListTools({ list, onCompare }: { list: OwnList; onCompare: () => void }): JSX.Element {
  const unpicked = picks.value.hearts.filter((photoId) => !chosenIds.value.has(photoId));
  return (
    <div class="selection-tools">
      {unpicked.length > 0 && (
        <Button variant="secondary" icon={heartOutline} onClick={() => pickPhotos(list, unpicked)}>
          {lists.addFavourites(unpicked.length)}
        </Button>
      )}
      {chosenIds.value.size > 1 && (
        <Button variant="secondary" icon={copyOutline} onClick={onCompare}>
          {finding.compare(0)}
        </Button>
      )}
    </div>
  );
}

export function SelectionReview({ onClose }: { onClose: () => void }): JSX.Element {
  const gallery = useGallery();
  const sealText = useSealText();
  const list = activeList.value;
  // A note that was written for the studio alone must not turn up in a list that is now shared.
  const [note, setNote] = useDraft(list?.isTogether ? `shared.${list.id}` : (list ?? gallery).id);
  const [isComparing, setComparing] = useState(false);
  const candidates = useCandidates(list);
  const photoIds = [...chosenIds.value];
  const shortfall = selectionShortfall(photoIds.length, useLink().listing.total, limits.value);
  const changes = latestSending.value && compareSelections(latestSending.value.photoIds, photoIds);

  const send = useAction(async () => {
    const id = crypto.randomUUID();
    const bodyEnc = note.trim() ? await sealText(id, commentText.parse(note)) : null;
    act({ id, type: 'selection', photoIds, bodyEnc, ...(list && placeIn(list)) });
    // An Undo that is still on offer could no longer change what was sent.
    currentToast.value = null;
  });

  function enlarge(photoId: string): void {
    // So that a swipe leads to the next favourite.
    if (!list) chooseFilter('favourites');
    openLightbox(photoId);
  }

  const footer = (
    <div class="selection-footer">
      <p class={shortfall ? 'selection-advice' : 'detail'} role="status">
        {advice(shortfall)}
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

  return (
    <>
      <Dialog
        large
        guarded
        {...headingOf(list, candidates.length === 0)}
        footer={footer}
        onClose={onClose}
      >
        {changes && <Notice>{copy.changes(changes.added.length, changes.removed.length)}</Notice>}
        {candidates.length > 0 && (
          <TextArea
            label={copy.note}
            hint={list?.isTogether ? lists.sharedNote : undefined}
            rows={2}
            value={note}
            onValue={setNote}
            error={send.error}
          />
        )}
        {list && <ListTools list={list} onCompare={() => setComparing(true)} />}
        <div class="selection-grid">
          {candidates.map((photoId) => (
            <TickedPhoto
              key={photoId}
              photoId={photoId}
              checked={chosenIds.value.has(photoId)}
              onToggle={toggleChosen}
              onEnlarge={enlarge}
            >
              <Initials of={pickersOf(photoId)} />
            </TickedPhoto>
          ))}
        </div>
      </Dialog>
      {isComparing && <FindDialog onClose={() => setComparing(false)} />}
    </>
  );
}
