import { findByName } from '@glassine/core/choosing/findByName';
import type { JSX } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { favouriteIds } from '../activity/shownIds';
import { useCollection } from '../items/useCollection';
import { Button } from '../kit/Button';
import { describeError } from '../kit/describeError';
import { Dialog } from '../kit/Dialog';
import { Field } from '../kit/Field';
import { toast } from '../kit/toast';
import { openLightbox } from '../lightbox/opening';
import { finding as copy } from '#words/choosing';
import { common } from '#words/common';
import { chosenIds } from './chosen';
import { SideBySide } from './SideBySide';
import { TickedPhoto } from './TickedPhoto';
import './FindDialog.css';

const MOST_COMPARED = 4;
const MOST_SHOWN = 300;

export function FindDialog({ onClose }: { onClose: () => void }): JSX.Element {
  const collection = useCollection();
  const [typed, setTyped] = useState('');
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const [isComparing, setComparing] = useState(false);
  // What they are choosing between comes first, and stays where it is while they choose.
  const [firstIds] = useState(() => new Set([...chosenIds.value, ...favouriteIds.value]));
  useEffect(
    () => void collection.loadAll().catch((error: unknown) => toast(describeError(error))),
    [collection],
  );

  const found = findByName(collection.files.value, typed).sort(
    (a, b) => Number(firstIds.has(b.photoId)) - Number(firstIds.has(a.photoId)),
  );
  const ticked = tickedIds.flatMap((id) => collection.byPhotoId.value.get(id) ?? []);
  const tally =
    found.length > MOST_SHOWN ? copy.first(MOST_SHOWN, found.length) : copy.found(found.length);

  function toggle(photoId: string): void {
    if (tickedIds.includes(photoId)) setTickedIds(tickedIds.filter((id) => id !== photoId));
    else if (ticked.length < MOST_COMPARED) setTickedIds([...tickedIds, photoId]);
    else
      toast(copy.full, { action: { label: copy.startAgain, run: () => setTickedIds([photoId]) } });
  }

  const footer = (
    <Button wide disabled={ticked.length < 2} onClick={() => setComparing(true)}>
      {copy.compare(ticked.length)}
    </Button>
  );

  return (
    <>
      <Dialog large title={copy.title} description={copy.body} footer={footer} onClose={onClose}>
        <Field
          type="search"
          label={copy.name}
          value={typed}
          onValue={setTyped}
          autocapitalize="none"
          autocomplete="off"
          spellcheck={false}
        />
        <p class="detail" role="status">
          {collection.isComplete.value ? tally : common.loading}
        </p>
        <div class="selection-grid found-photos">
          {found.slice(0, MOST_SHOWN).map(({ photoId, name }) => (
            <div key={photoId}>
              <TickedPhoto
                photoId={photoId}
                checked={tickedIds.includes(photoId)}
                onToggle={toggle}
                onEnlarge={openLightbox}
              />
              <bdi class="detail two-lines">{name}</bdi>
            </div>
          ))}
        </div>
      </Dialog>
      {isComparing && <SideBySide files={ticked} onClose={() => setComparing(false)} />}
    </>
  );
}
