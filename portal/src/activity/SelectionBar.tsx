import { isLocked } from '@glassine/core/activity/selectionRules';
import { checkmarkCircle, timeOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import { Button } from '../kit/Button';
import { Icon } from '../kit/Icon';
import { lazyPart } from '../kit/lazy';
import { activity } from '../locales/en/activity';
import { ChosenCount } from './ChosenCount';
import { heldUpIds, picks } from './picks';
import { useChosen } from './useChosen';
import { useGallery } from './useGallery';
import './SelectionBar.css';

const SelectionDialog = lazyPart(async () => (await import('./SelectionDialog')).SelectionDialog);

const copy = activity.selection;

export function SelectionBar(): JSX.Element | null {
  const { selectionMin, selectionMax } = useGallery();
  const [isOpen, setOpen] = useState(false);
  const { hearts, selections } = picks.value;
  const sent = isLocked(selections[0]) ? selections[0] : undefined;
  const isOver = useChosen().chosen.size > (selectionMax ?? Infinity);
  const isWaiting = sent && heldUpIds.value.has(sent.id);
  if (hearts.length === 0 && !sent && !selectionMin && !selectionMax) return null;

  return (
    <>
      <section class="selection-bar" aria-label={copy.bar}>
        {sent && <Icon icon={isWaiting ? timeOutline : checkmarkCircle} />}
        <p aria-live="polite">
          {!sent && <ChosenCount />}
          {sent && (isWaiting ? copy.waiting : copy.sent)}
        </p>
        <Button variant={sent ? 'secondary' : 'primary'} onClick={() => setOpen(true)}>
          {sent ? copy.view : copy[isOver ? 'review' : 'send']}
        </Button>
      </section>
      {isOpen && <SelectionDialog sent={sent} onClose={() => setOpen(false)} />}
    </>
  );
}
