// All that the first script knows of reviewing. `ReviewTools` fills it in once the photos show.
import { computed, signal } from '@preact/signals';
import { picks } from '../activity/picks';
import type { FileActions } from '../items/Tile';

/** As the server last listed them. */
export const unseenSwaps = signal<{ id: string; photoId: string }[]>([]);

/** The swaps and comments looked at on this page, which the server may have yet to hear of. */
export const seenIds = signal<ReadonlySet<string>>(new Set());

const isUnseen = ({ id }: { id: string }): boolean => !seenIds.value.has(id);
const photosOf = (rows: { photoId: string }[]): Set<string> =>
  new Set(rows.map(({ photoId }) => photoId));

export const updatedIds = computed(() => photosOf(unseenSwaps.value.filter(isUnseen)));

export const unreadComments = computed(() =>
  picks.value.comments.filter((comment) => comment.isUnread && isUnseen(comment)),
);

export const unreadPhotoIds = computed(() => photosOf(unreadComments.value));

export const reviewActions = signal<FileActions | null>(null);
