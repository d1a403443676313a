import type { Outbox } from '@glassine/core/activity/outbox';
import { isLocked } from '@glassine/core/activity/selectionRules';
import { followOwnPicks } from '@glassine/core/api/clientActions';
import { systemClock } from '@glassine/core/clock';
import type { OpenedLink } from '@glassine/core/visitors/openLink';
import { followEvents } from '@glassine/core/workspaces/followEvents';
import { toast } from '../kit/toast';
import { activity } from '../locales/en/activity';
import { picks } from './picks';

/** A hidden tab gives its connection back: browsers allow only six to one host. */
function followWhileVisible({ api }: OpenedLink, outbox: Outbox, signal: AbortSignal): void {
  let stop: (() => void) | undefined;

  function follow(): void {
    stop?.();
    if (document.hidden || signal.aborted) return;
    stop = followEvents({
      url: api.url(followOwnPicks, {}),
      headers: api.headers,
      clock: systemClock,
      onOpen: () => void outbox.flush(),
      onEvent: ({ kind, revision }) =>
        kind === 'picks' ? outbox.heard(Number(revision)) : void outbox.reload(),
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
    if (latest && latest.id === lockedId && !isLocked(latest)) toast(activity.selection.reopened);
    lockedId = isLocked(latest) ? latest?.id : undefined;
  });
  signal.addEventListener('abort', stop);
}

export function stayLive(link: OpenedLink, outbox: Outbox, signal: AbortSignal): void {
  followWhileVisible(link, outbox, signal);
  announceReopening(signal);
}
