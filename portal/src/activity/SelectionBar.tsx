import { isLocked } from '@glassine/core/activity/selectionRules';
import type { OwnList } from '@glassine/core/choosing/namedLists';
import { checkmarkCircle, chevronExpandOutline, peopleOutline, timeOutline } from 'ionicons/icons';
import type { ComponentChildren, JSX } from 'preact';
import { useEffect, useLayoutEffect, useState } from 'preact/hooks';
import {
  activeList,
  chosenIds,
  latestSending,
  limits,
  sendStoredUnticks,
} from '../choosing/chosen';
import { ListsDialog } from '../choosing/ListsDialog';
import { PickButton } from '../choosing/PickButton';
import { Button } from '../kit/Button';
import { Icon } from '../kit/Icon';
import { lazyPart } from '../kit/lazy';
import { activity } from '#words/activity';
import { lists } from '#words/choosing';
import { ChosenCount } from './ChosenCount';
import { heldUpIds, pickButton, picks } from './picks';
import './SelectionBar.css';

const SelectionDialog = lazyPart(async () => (await import('./SelectionDialog')).SelectionDialog);

const copy = activity.selection;

function ListSwitch({
  list,
  children,
}: {
  list: OwnList;
  children: ComponentChildren;
}): JSX.Element {
  const [isOpen, setOpen] = useState(false);
  useLayoutEffect(() => void (pickButton.value = PickButton), []);
  return (
    <>
      <button
        type="button"
        class="list-switch"
        title={lists.change}
        aria-haspopup="dialog"
        onClick={() => setOpen(true)}
      >
        <span>
          <span class="list-name">
            <bdi class="two-lines">{lists.name(list.name)}</bdi>
            {list.isTogether && (
              <span class="detail">
                <Icon icon={peopleOutline} size={15} />
                {lists.together}
              </span>
            )}
          </span>
          <span class="detail" aria-live="polite">
            {children}
          </span>
        </span>
        <Icon icon={chevronExpandOutline} size={18} />
      </button>
      {isOpen && <ListsDialog onClose={() => setOpen(false)} />}
    </>
  );
}

export function SelectionBar(): JSX.Element | null {
  const [isOpen, setOpen] = useState(false);
  const { selectionMin, selectionMax } = limits.value;
  const { hearts, hasLists } = picks.value;
  const list = activeList.value;
  const sent = isLocked(latestSending.value) ? latestSending.value : undefined;
  const isOver = chosenIds.value.size > (selectionMax ?? Infinity);
  const isWaiting = sent && heldUpIds.value.has(sent.id);
  useEffect(sendStoredUnticks, []);
  if (hasLists ? !list : hearts.length === 0 && !sent && !selectionMin && !selectionMax)
    return null;

  const sentWords = isWaiting ? copy.waiting : (list ? lists : copy).sent;
  const status = sent ? sentWords : <ChosenCount />;
  return (
    <>
      <section class="selection-bar" aria-label={copy.bar}>
        {sent && <Icon icon={isWaiting ? timeOutline : checkmarkCircle} />}
        {list ? (
          <ListSwitch list={list}>
            {status}
            {!sent && list.dueOn && <span class="list-due"> · {lists.dueInShort(list.dueOn)}</span>}
          </ListSwitch>
        ) : (
          <p aria-live="polite">{status}</p>
        )}
        <Button variant={sent ? 'secondary' : 'primary'} onClick={() => setOpen(true)}>
          {sent ? copy.view : copy[isOver || list ? 'review' : 'send']}
        </Button>
      </section>
      {isOpen && <SelectionDialog key={list?.id} sent={sent} onClose={() => setOpen(false)} />}
    </>
  );
}
