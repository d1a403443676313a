import { MARKER_PARAMETER } from '@glassine/core/activity/ownerMarker';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useIsLocked } from '../../components/lock';
import { useServices } from '../../services/useServices';
import { useRun } from '../signatures/inPerson';
import { useOpenAsOwner } from './useOpenAsOwner';

/** A phone hands our links to the app, which shows them in a browser as the owner's own open. */
export function useUniversalLinks(): void {
  const { serverUrl } = useServices();
  const openAsOwner = useOpenAsOwner();
  // That browser would be drawn over the lock, for whoever holds the phone. So the link waits.
  const isLocked = useIsLocked();
  const { data: run, isPending } = useRun();
  const isOwnerHere = !isLocked && !isPending && !run;
  const waiting = useRef<string>(null);

  const onLink = useEffectEvent((url: string | null) => {
    // A marked link is one that we passed on ourselves, and passing it again would never end.
    if (!url?.startsWith(`${serverUrl}/s/`) || url.includes(`?${MARKER_PARAMETER}=`)) return;
    clearInitialURL();
    waiting.current = isOwnerHere ? null : url;
    if (isOwnerHere) openAsOwner(url);
  });

  useEffect(() => onLink(waiting.current), [isOwnerHere]);

  useEffect(() => {
    onLink(getLinkingURL());
    const subscription = addEventListener('url', ({ url }) => onLink(url));
    return () => subscription.remove();
  }, []);
}
