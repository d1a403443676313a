// The list that a client is filling: one of a gallery's named lists, or else their ticked hearts.
import { isLocked } from '@glassine/core/activity/selectionRules';
import { MOST_UNPICKED, type SelectionRow } from '@glassine/core/api/contracts/clientActions';
import type { OwnList } from '@glassine/core/choosing/namedLists';
import { groupBy } from '@glassine/core/lists';
import { computed, signal } from '@preact/signals';
import { act, picks } from '../activity/picks';
import { previewing } from '../activity/preview';
import { toast } from '../kit/toast';
import { visitState } from '../link/visit';
import { lists as copy } from '#words/choosing';
import { storage } from '../platform/storage';

const NO_LIMITS = { selectionMin: null, selectionMax: null };

const storageKey = (name: string): string => `glassine.${name}.${visitState.peek().link?.targetId}`;

const wantedId = signal(storage.get(storageKey('list')));

export function chooseList(id: string): void {
  wantedId.value = id;
  storage.set(storageKey('list'), id);
}

export const activeList = computed(() => {
  const { lists = [] } = picks.value;
  return lists.find(({ id }) => id === wantedId.value) ?? lists[0];
});

export const limits = computed(
  () =>
    activeList.value ??
    ((picks.value.hasLists === false && visitState.value.link?.gallery) || NO_LIMITS),
);

export const sendingOf = (list: OwnList | undefined): SelectionRow | undefined =>
  list ? picks.value.sendings?.find(({ listId }) => listId === list.id) : picks.value.selections[0];

export const latestSending = computed(() => sendingOf(activeList.value));

export function photosIn(list: OwnList | undefined): Set<string> {
  const { hearts, leftOut, listPicks } = picks.value;
  const sending = sendingOf(list);
  if (isLocked(sending)) return new Set(sending?.photoIds);
  if (list)
    return new Set(listPicks.flatMap(({ listId, photoId }) => (listId === list.id ? photoId : [])));
  const unticked = new Set(leftOut);
  return new Set(hearts.filter((photoId) => !unticked.has(photoId)));
}

export const chosenIds = computed<ReadonlySet<string>>(() => photosIn(activeList.value));

export const picksByPhoto = computed(() =>
  groupBy(
    picks.value.listPicks.filter(({ listId }) => listId === activeList.value?.id),
    ({ photoId }) => photoId,
  ),
);

export const placeIn = ({ id, isTogether }: OwnList): { listId: string; isShared: boolean } => ({
  listId: id,
  isShared: isTogether,
});

export const pickPhotos = (list: OwnList, photoIds: string[]): void =>
  act(
    ...photoIds.map((photoId) => ({
      ...placeIn(list),
      id: crypto.randomUUID(),
      type: 'pick' as const,
      photoId,
    })),
  );

export function toggleChosen(photoId: string): void {
  const [id, list, isChosen] = [
    crypto.randomUUID(),
    activeList.value,
    chosenIds.value.has(photoId),
  ];
  if (!list) return act({ id, type: 'leaveOut', photoIds: [photoId], on: isChosen });
  if (!isChosen) return pickPhotos(list, [photoId]);

  const seen = picksByPhoto.value.get(photoId)?.slice(0, MOST_UNPICKED) ?? [];
  act({ ...placeIn(list), id, type: 'unpick', photoId, pickIds: seen.map((pick) => pick.id) });
  const [other] = seen.flatMap(({ author }) => author ?? []);
  const undo = { label: copy.undo, run: () => pickPhotos(list, [photoId]) };
  if (other !== undefined) toast(copy.tookOut(other), { action: undo });
}

/** Release 1.0 kept what was unticked in the browser. */
export function sendStoredUnticks(): void {
  if (previewing.peek()) return;
  const photoIds = JSON.parse(storage.get(storageKey('unticked')) ?? '[]') as string[];
  if (photoIds.length > 0) act({ id: crypto.randomUUID(), type: 'leaveOut', photoIds, on: true });
  storage.remove(storageKey('unticked'));
}
