import type { ComponentChildren, JSX } from 'preact';
import { useLayoutEffect, useState } from 'preact/hooks';
import { lazyPart } from '../kit/lazy';
import { useLink } from '../link/useLink';
import { linkEvents } from '../link/visit';
import { whenPainted } from '../pictures/whenPainted';
import { nameQuestion } from './identity';
import { openOutbox } from './picks';

const NameDialog = lazyPart(async () => (await import('./NameDialog')).NameDialog);

// Fetched ahead of need, so that choosing carries on when the signal drops.
const loadTheRest = (): Promise<typeof import('./stayLive')> =>
  Promise.all([
    import('./stayLive'),
    import('./NameDialog'),
    import('./EmptyFilter'),
    import('./SelectionDialog'),
    import('./CommentsPanel'),
  ]).then(([live]) => live);

export function ActivityProvider({ children }: { children: ComponentChildren }): JSX.Element {
  // The outbox carries on through the gallery's edits, each of which is a new link.
  const [link] = useState(useLink());

  useLayoutEffect(() => {
    const outbox = openOutbox(link);
    const mounted = new AbortController();
    addEventListener('online', () => void outbox.flush(), { signal: mounted.signal });
    const stopListening = linkEvents.add(({ kind, revision }) => {
      if (kind === 'picks') outbox.heard(Number(revision));
    });
    mounted.signal.addEventListener('abort', stopListening);
    whenPainted()
      .then(loadTheRest)
      .then(
        ({ stayLive }) => stayLive(link, outbox, mounted.signal),
        // The outbox still delivers. Only the studio's replies and edits wait for a reload.
        () => undefined,
      );
    return () => mounted.abort();
  }, [link]);

  return (
    <>
      {children}
      {nameQuestion.value && <NameDialog />}
    </>
  );
}
