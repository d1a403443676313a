import { applyAction } from '@glassine/core/activity/applyAction';
import {
  NO_PICKS,
  Outbox,
  type OutboxState,
  type OutboxStore,
  type Unsent,
} from '@glassine/core/activity/outbox';
import type { ClientAction, Refusal } from '@glassine/core/api/contracts/clientActions';
import { isApiError, isAppTooOld } from '@glassine/core/api/errors';
import { systemClock } from '@glassine/core/clock';
import { may } from '@glassine/core/rules/linkRights';
import type { OpenedLink } from '@glassine/core/visitors/openLink';
import { computed, signal } from '@preact/signals';
import type { FileActions } from '../items/Tile';
import { describeError } from '../kit/describeError';
import { toast } from '../kit/toast';
import { visitState } from '../link/visit';
import { activity } from '#words/activity';
import { storage } from '../platform/storage';
import { introduce, restoreIdentity } from './identity';
import { previewing } from './preview';

const state = signal<OutboxState>({ picks: NO_PICKS, unsent: [], failure: undefined });

/** What the studio tries out while previewing. It goes nowhere. */
const rehearsal = signal(NO_PICKS);

let outbox: Outbox | undefined;

/** Null until the whole gallery is known, as it is after any edit. */
const photosOnShow = computed(() => {
  const { items = [], total = Infinity } = visitState.value.link?.listing ?? {};
  const photoIds = items.flatMap((item) => (item.kind === 'file' ? item.photoId : []));
  return items.length < total ? null : new Set(photoIds);
});

/** The server leaves out what is on a removed photo. So does this, for what it has yet to see. */
export const picks = computed(() => {
  const all = previewing.value ? rehearsal.value : state.value.picks;
  const isOnShow = (photoId: string): boolean => photosOnShow.value?.has(photoId) ?? true;
  const shared = previewing.value ? state.value.picks.comments.filter((one) => one.isShared) : [];
  const comments = [...shared, ...all.comments].filter(({ photoId }) => isOnShow(photoId));
  const listPicks = all.listPicks?.filter(({ photoId }) => isOnShow(photoId)) ?? [];
  const { hasLists, lists } = state.value.picks;
  return { ...all, hearts: all.hearts.filter(isOnShow), comments, hasLists, lists, listPicks };
});

/** Set once its code has arrived, in a gallery with named lists. */
export const pickButton = signal<FileActions | null>(null);

export const unsent = computed(() => state.value.unsent);

/** Actions that have met a failure and are waiting for another try. */
export const heldUpIds = computed(() => {
  const { unsent, failure } = state.value;
  return new Set(failure ? unsent.map(({ action }) => action.id) : []);
});

export const commentCounts = computed(() => {
  const counts = new Map<string, number>();
  for (const { photoId } of picks.value.comments)
    counts.set(photoId, (counts.get(photoId) ?? 0) + 1);
  return counts;
});

function storeAt(key: string): OutboxStore {
  let written = '[]';
  return {
    read: () => JSON.parse(storage.get(key) ?? written) as Unsent[],
    write(unsent) {
      written = JSON.stringify(unsent);
      storage.set(key, written);
    },
  };
}

/**
 * A gallery's full links share one outbox, so that a replacement sends what the old link could not.
 * Any other link keeps its own, or it would lose their actions, or make a private comment shared.
 */
function storeFor({ rights, targetId, address }: OpenedLink): OutboxStore {
  const isFull =
    (['hearts', 'comments', 'selections'] as const).every((one) => may(rights, one)) &&
    !may(rights, 'sharedComments');
  const ownKey = `glassine.outbox.${address.linkId}`;
  const key =
    isFull && (storage.get(ownKey) ?? '[]') === '[]' ? `glassine.outbox.${targetId}` : ownKey;
  // Each link has lists of its own, so their actions never go through another.
  const [general, lists] = [storeAt(key), storeAt(`${ownKey}.lists`)];
  return {
    read: () => [...general.read(), ...lists.read()],
    write(unsent) {
      general.write(unsent.filter(({ action }) => !('listId' in action)));
      lists.write(unsent.filter(({ action }) => 'listId' in action));
    },
  };
}

function show(next: OutboxState): void {
  const wasHeldUp = heldUpIds.value.size > 0;
  state.value = next;
  // A page that is out of date has said so already, with a way to reload.
  if (wasHeldUp || heldUpIds.value.size === 0 || isAppTooOld(next.failure)) return;
  const isOffline = isApiError(next.failure, 'offline');
  toast(isOffline ? activity.unsent : activity.heldUp(describeError(next.failure)));
}

export function openOutbox(link: OpenedLink): Outbox {
  restoreIdentity(link);
  outbox = new Outbox({
    api: link.api,
    clock: systemClock,
    store: storeFor(link),
    beforeSending: () => introduce(link),
    readLists: async () => (await import('@glassine/core/choosing/namedLists')).loadOwnLists(link),
    onChange: show,
    onRefusal: ({ message }: Refusal) => toast(message),
  });
  void outbox.flush();
  return outbox;
}

export const reloadPicks = async (): Promise<void> => outbox?.reload();

export function act(...actions: ClientAction[]): void {
  if (!previewing.value) return outbox?.add(...actions);
  rehearsal.value = actions.reduce(
    (sum, action) => applyAction(sum, action, Date.now()),
    rehearsal.value,
  );
}
