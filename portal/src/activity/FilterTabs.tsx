import { may } from '@glassine/core/rules/linkRights';
import type { JSX } from 'preact';
import { useEffect } from 'preact/hooks';
import { hiddenPhotoIds } from '../audiences/hiddenPhotos';
import { classes } from '../kit/classes';
import { useLink } from '../link/useLink';
import { activity } from '#words/activity';
import { formatCount } from '#words/format';
import { unreadPhotoIds, updatedIds } from '../review/unseen';
import { commentCounts } from './picks';
import { chooseFilter, favouriteIds, filter, type Filter } from './shownIds';
import './FilterTabs.css';

const FILTERS: Filter[] = ['all', 'updated', 'favourites', 'comments', 'hidden'];

export function FilterTabs(): JSX.Element {
  const { rights } = useLink();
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
    favourites: may(rights, 'hearts'),
    comments: may(rights, 'comments'),
    hidden: may(rights, 'hiding') && (counts.hidden > 0 || filter.value === 'hidden'),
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
    </div>
  );
}
