import type { Outbox } from '@glassine/core/activity/outbox';
import { isLocked } from '@glassine/core/activity/selectionRules';
import type { OpenedLink } from '@glassine/core/visitors/openLink';
import { toast } from '../kit/toast';
import { openLightbox } from '../lightbox/opening';
import { place } from '../link/place';
import { senderOf } from '../link/useLink';
import { linkEvents, visitState } from '../link/visit';
import { comments, selection } from '../locales/en/activityDialogs';
import { picks } from './picks';

function announceReply(link: OpenedLink, photoId: string): void {
  if (!visitState.peek().link?.rights.comments) return;
  const view = { label: comments.view, run: () => openLightbox(photoId, { comments: true }) };
  toast(comments.replied(senderOf(link)), place.value.photoId ? {} : { action: view });
}

function followPicks(link: OpenedLink, outbox: Outbox, signal: AbortSignal): void {
  let readFor: OpenedLink | undefined = link;
  const stop = linkEvents.add(({ kind, photoId }) => {
    if (kind === 'reply') announceReply(link, String(photoId));
    // Which picks show depends on which photos do.
    else if (kind === 'access' || visitState.peek().link !== readFor) {
      readFor = visitState.peek().link;
      void outbox.reload();
    }
  });
  signal.addEventListener('abort', stop);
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
  if (signal.aborted) return;
  followPicks(link, outbox, signal);
  announceReopening(signal);
}
