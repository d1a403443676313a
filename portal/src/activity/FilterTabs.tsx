import { may } from '@glassine/core/rules/linkRights';
import { personCircleOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useEffect } from 'preact/hooks';
import { hiddenPhotoIds } from '../audiences/hiddenPhotos';
import { classes } from '../kit/classes';
import { IconButton } from '../kit/IconButton';
import { describeError } from '../kit/describeError';
import { toast } from '../kit/toast';
import { useLink } from '../link/useLink';
import { activity } from '#words/activity';
import { formatCount } from '#words/format';
import { unreadPhotoIds, updatedIds } from '../review/unseen';
import { askForName, sendName } from './identity';
import { commentCounts } from './picks';
import { previewing } from './preview';
import { chooseFilter, favouriteIds, filter, type Filter } from './shownIds';
import './FilterTabs.css';

const FILTERS: Filter[] = ['all', 'updated', 'favourites', 'comments', 'hidden'];

export function FilterTabs(): JSX.Element {
  const link = useLink();
  const counts = {
    all: 0,
    updated: updatedIds.value.size,
    favourites: favouriteIds.value.size,
    comments: commentCounts.value.size,
    hidden: hiddenPhotoIds.value.size,
  };
  const offered = {
    all: true,
    updated: counts.updated > 0 || filter.value === 'updated',
    favourites: may(link.rights, 'hearts'),
    comments: may(link.rights, 'comments'),
    hidden: may(link.rights, 'hiding') && (counts.hidden > 0 || filter.value === 'hidden'),
  };
  const commentsLook = classes(
    counts.comments === 0 && 'filter-unused',
    unreadPhotoIds.value.size > 0 && 'unread',
  );
  const inUse = FILTERS.filter((name) => offered[name] && (name !== 'comments' || counts.comments));
  const isWithdrawn = !offered[filter.value];
  useEffect(() => {
    if (isWithdrawn) chooseFilter('all');
  }, [isWithdrawn]);

  async function changeName(): Promise<void> {
    await askForName(link);
    await sendName(link).catch((error: unknown) => toast(describeError(error)));
  }

  return (
    <div class={classes('filter-tabs', inUse.length > 3 && 'filter-tabs-many')}>
      <div role="group" aria-label={activity.filters.label}>
        {FILTERS.filter((name) => offered[name]).map((name) => (
          <button
            key={name}
            type="button"
            class={name === 'comments' ? commentsLook : undefined}
            aria-pressed={filter.value === name}
            onClick={() => chooseFilter(name)}
          >
            {activity.filters[name]} {counts[name] > 0 && formatCount(counts[name])}
          </button>
        ))}
      </div>
      {!previewing.value && (
        <IconButton
          icon={personCircleOutline}
          label={activity.identity.open}
          onClick={() => void changeName()}
        />
      )}
    </div>
  );
}
