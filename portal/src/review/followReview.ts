import type { PhotoAction, Verdict } from '@glassine/core/api/contracts/clientActions';
import { allPages } from '@glassine/core/api/contracts/paging';
import {
  listSharedVerdicts,
  listUnseenSwaps,
  markSeen,
  MOST_SEEN_PER_CALL,
  type VerdictRow,
} from '@glassine/core/api/contracts/reviewVisits';
import { chunks, groupBy } from '@glassine/core/lists';
import { ignoreFailure, oneAtATime } from '@glassine/core/pacing';
import { verdictsByPhoto } from '@glassine/core/review/approval';
import { may } from '@glassine/core/rules/linkRights';
import type { SharedFile } from '@glassine/core/visitors/sharedItems';
import { batch, computed, signal } from '@preact/signals';
import { act, unsent } from '../activity/picks';
import { previewing } from '../activity/preview';
import { linkEvents, visitState } from '../link/visit';
import { seenIds, unseenSwaps } from './unseen';

type Given = Extract<PhotoAction, { type: 'verdict' }> & { createdAt: number };

const confirmed = signal<VerdictRow[]>([]);

/** What was said on this page and is not yet in `confirmed`, oldest first. */
const given = signal<Given[]>([]);

export const verdicts = computed<VerdictRow[]>(() => {
  const latest = new Map(given.value.map((one) => [one.photoId, one]));
  const kept = confirmed.value.filter(
    ({ author, photoId }) => author !== null || !latest.has(photoId),
  );
  const own = {
    author: null,
    visitorId: kept.find(({ author }) => author === null)?.visitorId ?? '',
  };
  return [
    ...kept,
    ...[...latest.values()].flatMap(({ verdict, ...one }) =>
      verdict ? { ...one, ...own, verdict } : [],
    ),
  ];
});

export const verdictsOnVersions = computed(() => groupBy(verdicts.value, (row) => row.versionId));

export const standing = computed(() => verdictsByPhoto(verdicts.value));

export function giveVerdict({ id: versionId, photoId }: SharedFile, verdict: Verdict | null): void {
  const action = { id: crypto.randomUUID(), type: 'verdict', photoId, versionId, verdict } as const;
  given.value = [...given.value, { ...action, createdAt: Date.now() }];
  act(action);
}

const readVerdicts = oneAtATime(async () => {
  const { link } = visitState.peek();
  const waiting = new Set(unsent.peek().map(({ action }) => action.id));
  const sent = previewing.peek() ? [] : given.peek().filter(({ id }) => !waiting.has(id));
  const rows =
    link && may(link.rights, 'approval')
      ? await allPages('verdicts', (query) => link.api.call(listSharedVerdicts, { query }))
      : [];
  batch(() => {
    confirmed.value = rows;
    given.value = given.value.filter((one) => !sent.includes(one));
  });
});

const unreported = new Set<string>();

const reportSeen = oneAtATime(async () => {
  for (const ids of chunks([...unreported], MOST_SEEN_PER_CALL)) {
    await visitState.peek().link?.api.call(markSeen, { body: { ids } });
    for (const id of ids) unreported.delete(id);
  }
});

/** Takes swaps or comments. */
export function noteSeen(rows: readonly { id: string }[]): void {
  const ids = rows.map(({ id }) => id).filter((id) => !seenIds.peek().has(id));
  if (ids.length === 0) return;
  seenIds.value = new Set([...seenIds.peek(), ...ids]);
  if (previewing.peek()) return;
  for (const id of ids) unreported.add(id);
  reportSeen().catch(ignoreFailure);
}

const readSwaps = oneAtATime(async () => {
  unseenSwaps.value = (await visitState.peek().link?.api.call(listUnseenSwaps))?.swaps ?? [];
});

/** What fails is tried again when the link next catches up. */
const catchUp = (): void => void Promise.allSettled([readSwaps(), readVerdicts(), reportSeen()]);

/** Gives the function that stops it. */
export function followReview(): () => void {
  given.value = unsent
    .peek()
    .flatMap(({ action, at }) => (action.type === 'verdict' ? { ...action, createdAt: at } : []));
  catchUp();
  const stops = [
    linkEvents.add(({ kind }) => {
      if (kind === 'caughtUp') catchUp();
      else if (kind === 'thread') readVerdicts().catch(ignoreFailure);
    }),
    unsent.subscribe((waiting) => {
      if (waiting.length === 0 && given.peek().length > 0) readVerdicts().catch(ignoreFailure);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
