import { isLocked } from '@glassine/core/activity/selectionRules';
import { initialsAmong } from '@glassine/core/choosing/initials';
import { computed } from '@preact/signals';
import { checkmark } from 'ionicons/icons';
import type { JSX } from 'preact';
import { knownName } from '../activity/identity';
import type { FileActions } from '../items/Tile';
import { Icon } from '../kit/Icon';
import { lists as copy } from '#words/choosing';
import { activeList, chosenIds, latestSending, picksByPhoto, toggleChosen } from './chosen';
import './PickButton.css';

const MOST_INITIALS = 2;

const everyone = computed(
  () => new Set([...picksByPhoto.value.values()].flat().map(({ author }) => author ?? knownName())),
);

/** Null stands for the visitor. Empty in a list that is theirs alone. */
export function pickersOf(photoId: string): (string | null)[] {
  const picks = activeList.value?.isTogether ? picksByPhoto.value.get(photoId) : undefined;
  return [...new Set(picks?.map(({ author }) => author))];
}

export function Initials({ of: pickers }: { of: (string | null)[] }): JSX.Element | null {
  const shown = pickers
    .slice(0, MOST_INITIALS)
    .map((name) => initialsAmong(name ?? knownName(), everyone.value));
  const more = pickers.length - shown.length;
  if (shown.length === 0) return null;
  return (
    <span class="pick-initials">
      {shown.join(' · ')}
      {more > 0 && ` +${more}`}
    </span>
  );
}

export const PickButton: FileActions = ({ file: { photoId } }) => {
  const list = activeList.value;
  const [isOn, isSent] = [chosenIds.value.has(photoId), isLocked(latestSending.value)];
  if (!list || (isSent && !isOn)) return null;
  const pickers = pickersOf(photoId);
  return (
    <button
      type="button"
      class="pick-button"
      aria-label={copy.pick(copy.name(list.name))}
      title={pickers.length > 0 ? copy.pickedBy(pickers) : copy.pick(copy.name(list.name))}
      aria-pressed={isOn}
      disabled={isSent}
      onClick={() => toggleChosen(photoId)}
    >
      <span class="pick-face">
        <Icon icon={checkmark} size={18} />
        <Initials of={pickers} />
      </span>
    </button>
  );
};
