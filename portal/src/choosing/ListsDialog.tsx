import { isLocked } from '@glassine/core/activity/selectionRules';
import type { OwnList } from '@glassine/core/choosing/namedLists';
import type { JSX } from 'preact';
import { picks } from '../activity/picks';
import { Button } from '../kit/Button';
import { Choice } from '../kit/Choice';
import { Dialog } from '../kit/Dialog';
import { selection } from '#words/activityDialogs';
import { lists as copy } from '#words/choosing';
import { joinFacts } from '@glassine/core/joinFacts';
import { activeList, chooseList, photosIn, sendingOf } from './chosen';

const describe = (list: OwnList): string =>
  joinFacts(
    copy.limits(list),
    isLocked(sendingOf(list)) ? copy.sent : copy.chosen(photosIn(list).size),
    list.dueOn && copy.due(list.dueOn),
  ) + (list.isTogether ? `. ${copy.shared}` : '');

export function ListsDialog({ onClose }: { onClose: () => void }): JSX.Element {
  const footer = (
    <Button wide onClick={onClose}>
      {selection.keepChoosing}
    </Button>
  );
  return (
    <Dialog title={copy.title} description={copy.body} footer={footer} onClose={onClose}>
      <div class="stack" role="radiogroup" aria-label={copy.title}>
        {picks.value.lists?.map((list) => (
          <Choice
            key={list.id}
            name="list"
            checked={list.id === activeList.value?.id}
            detail={describe(list)}
            onChange={() => chooseList(list.id)}
          >
            <bdi>{copy.name(list.name)}</bdi>
          </Choice>
        ))}
      </div>
    </Dialog>
  );
}
