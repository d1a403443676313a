import { SECOND } from '@glassine/core/clock';
import type { ComponentChildren, JSX } from 'preact';
import { useLayoutEffect } from 'preact/hooks';
import { lazyPart } from '../kit/lazy';
import { useLink } from '../link/useLink';
import { nameQuestion } from './identity';
import { openOutbox } from './picks';

const AFTER_FIRST_SCREEN_MS = SECOND;

const NameDialog = lazyPart(async () => (await import('./NameDialog')).NameDialog);

// Fetched ahead of need, so that choosing carries on when the signal drops.
const loadTheRest = (): Promise<typeof import('./stayLive')> =>
  Promise.all([
    import('./stayLive'),
    import('./NameDialog'),
    import('./SelectionDialog'),
    import('./CommentsPanel'),
  ]).then(([live]) => live);

export function ActivityProvider({ children }: { children: ComponentChildren }): JSX.Element {
  const link = useLink();

  useLayoutEffect(() => {
    const outbox = openOutbox(link);
    const mounted = new AbortController();
    addEventListener('online', () => void outbox.flush(), { signal: mounted.signal });
    const timer = setTimeout(() => {
      loadTheRest().then(
        ({ stayLive }) => stayLive(link, outbox, mounted.signal),
        // The outbox still delivers. Only the studio's replies wait for a reload.
        () => undefined,
      );
    }, AFTER_FIRST_SCREEN_MS);
    return () => {
      clearTimeout(timer);
      mounted.abort();
    };
  }, [link]);

  return (
    <>
      {children}
      {nameQuestion.value && <NameDialog />}
    </>
  );
}
