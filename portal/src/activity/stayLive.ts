import type { Outbox } from '@glassine/core/activity/outbox';
import { isLocked } from '@glassine/core/activity/selectionRules';
import { startVisit } from '@glassine/core/api/contracts/visitors';
import { ignoreFailure } from '@glassine/core/pacing';
import { may } from '@glassine/core/rules/linkRights';
import type { OpenedLink } from '@glassine/core/visitors/openLink';
import { currentToast, toast } from '../kit/toast';
import { openLightbox } from '../lightbox/opening';
import { place } from '../link/place';
import { senderOf } from '../link/useLink';
import { linkEvents, visitState } from '../link/visit';
import { comments, selection } from '#words/activityDialogs';
import { unreadComments } from '../review/unseen';
import { visitor } from './identity';
import { picks } from './picks';

/** Long enough for an open thread to have marked what it shows as read. */
const ANNOUNCE_AFTER_MS = 200;

function announceComments(link: OpenedLink, signal: AbortSignal): void {
  const announced = new Set<string>();

  function announce(): void {
    const fresh = unreadComments.value.filter(({ id }) => !announced.has(id) && announced.add(id));
    const latest = fresh.at(-1);
    if (!latest) return;
    const { photoId, author, isShared } = latest;
    const who = author === null ? senderOf(link) : comments.author(author);
    const view = { label: comments.view, run: () => openLightbox(photoId, { comments: true }) };
    toast(
      comments[isShared ? 'commented' : 'replied'](who),
      place.value.photoId ? {} : { action: view },
    );
  }

  const stop = unreadComments.subscribe(({ length }) => {
    if (length > 0) setTimeout(announce, ANNOUNCE_AFTER_MS);
  });
  // Its button can open the lightbox, but not move one that is open.
  const stopHiding = place.subscribe(({ photoId }) => {
    if (photoId && currentToast.peek()?.action?.label === comments.view) currentToast.value = null;
  });
  signal.addEventListener('abort', stop);
  signal.addEventListener('abort', stopHiding);
}

function followPicks(link: OpenedLink, outbox: Outbox, signal: AbortSignal): void {
  let readFor: OpenedLink | undefined = link;
  const stop = linkEvents.add(({ kind }) => {
    const latest = visitState.peek().link;
    // What others share has no revision here, and may have changed while the stream was down.
    const mayShare =
      latest && (may(latest.rights, 'sharedComments') || may(latest.rights, 'selections'));
    const isShared = kind === 'thread' || (kind === 'caughtUp' && mayShare);
    // Which picks show depends on which photos do.
    if (isShared || kind === 'access' || latest !== readFor) {
      readFor = latest;
      void outbox.reload();
    }
  });
  signal.addEventListener('abort', stop);
}

/** In another tab or browser they may have changed their name, or become someone else. */
function followName({ api }: OpenedLink, signal: AbortSignal): void {
  const stop = linkEvents.add(({ kind }) => {
    if (kind !== 'renamed' && kind !== 'access') return;
    api
      .call(startVisit, { body: { exposed: false } })
      .then((opening) => (visitor.value = opening.visitor), ignoreFailure);
  });
  signal.addEventListener('abort', stop);
}

function announceReopening(signal: AbortSignal): void {
  let lockedIds: string[] = [];
  const stop = picks.subscribe(({ selections, sendings = [] }) => {
    const all = [...selections, ...sendings];
    if (all.some((one) => lockedIds.includes(one.id) && !isLocked(one))) toast(selection.reopened);
    lockedIds = all.filter(isLocked).map(({ id }) => id);
  });
  signal.addEventListener('abort', stop);
}

export function stayLive(link: OpenedLink, outbox: Outbox, signal: AbortSignal): void {
  if (signal.aborted) return;
  followPicks(link, outbox, signal);
  followName(link, signal);
  announceComments(link, signal);
  announceReopening(signal);
}
