import type { Outbox } from '@glassine/core/activity/outbox';
import { isLocked } from '@glassine/core/activity/selectionRules';
import { followOwnPicks } from '@glassine/core/api/contracts/clientActions';
import { APP_TOO_OLD_STATUS } from '@glassine/core/api/errors';
import { followEvents } from '@glassine/core/api/transport/followEvents';
import { systemClock } from '@glassine/core/clock';
import type { OpenedLink } from '@glassine/core/visitors/openLink';
import { toast } from '../kit/toast';
import { openLightbox } from '../lightbox/opening';
import { leaveOldRelease } from '../link/outOfDate';
import { place } from '../link/place';
import { senderOf } from '../link/useLink';
import { comments, selection } from '../locales/en/activityDialogs';
import { followEdits } from './followEdits';
import { picks } from './picks';

function announceReply(link: OpenedLink, photoId: string): void {
  const view = { label: comments.view, run: () => openLightbox(photoId, { comments: true }) };
  toast(comments.replied(senderOf(link)), place.value.photoId ? {} : { action: view });
}

/** A hidden tab gives its connection back: browsers allow only six to one host. */
function followWhileVisible(link: OpenedLink, outbox: Outbox, signal: AbortSignal): void {
  const { api } = link;
  const catchUp = followEdits(link, outbox, signal);
  let stop: (() => void) | undefined;

  function follow(): void {
    stop?.();
    if (document.hidden || signal.aborted) return;
    stop = followEvents({
      url: api.url(followOwnPicks, {}),
      headers: api.headers,
      clock: systemClock,
      onRefusal: (status) => status === APP_TOO_OLD_STATUS && leaveOldRelease(),
      onOpen() {
        void outbox.flush();
        catchUp();
      },
      onEvent({ kind, revision, photoId }) {
        if (kind === 'picks') outbox.heard(Number(revision));
        else if (kind === 'gallery') catchUp();
        else if (kind === 'reply') announceReply(link, String(photoId));
        else void outbox.reload();
      },
    });
  }

  follow();
  signal.addEventListener('abort', follow);
  addEventListener('online', follow, { signal });
  document.addEventListener('visibilitychange', follow, { signal });
}

function announceReopening(signal: AbortSignal): void {
  let lockedId: string | undefined;
  const stop = picks.subscribe(({ selections: [latest] }) => {
    if (latest && latest.id === lockedId && !isLocked(latest)) toast(selection.reopened);
    lockedId = isLocked(latest) ? latest?.id : undefined;
  });
  signal.addEventListener('abort', stop);
}

export function stayLive(link: OpenedLink, outbox: Outbox, signal: AbortSignal): void {
  followWhileVisible(link, outbox, signal);
  announceReopening(signal);
}
