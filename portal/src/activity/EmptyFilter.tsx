import { chatbubbleOutline, eyeOffOutline, heartOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { Button } from '../kit/Button';
import { Message } from '../kit/MessagePage';
import { emptyFilter as copy } from '#words/activityDialogs';
import { chooseFilter, filter } from './shownIds';

const ICONS = { favourites: heartOutline, comments: chatbubbleOutline, hidden: eyeOffOutline };

export function EmptyFilter(): JSX.Element | null {
  const chosen = filter.value;
  if (chosen === 'all' || chosen === 'updated') return null;
  return (
    <Message icon={ICONS[chosen]} {...copy[chosen]}>
      <Button variant="secondary" onClick={() => chooseFilter('all')}>
        {copy.showAll}
      </Button>
    </Message>
  );
}
