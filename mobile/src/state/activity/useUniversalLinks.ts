import { MARKER_PARAMETER } from '@glassine/core/activity/ownerMarker';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../services/useServices';
import { useOpenAsOwner } from './useOpenAsOwner';

/** A phone hands our links to the app, which shows them in a browser as the owner's own open. */
export function useUniversalLinks(): void {
  const { serverUrl } = useServices();
  const openAsOwner = useOpenAsOwner();

  const onLink = useEffectEvent((url: string | null) => {
    // A marked link is one that we passed on ourselves, and passing it again would never end.
    if (!url?.startsWith(`${serverUrl}/s/`) || url.includes(`?${MARKER_PARAMETER}=`)) return;
    clearInitialURL();
    openAsOwner(url);
  });

  useEffect(() => {
    onLink(getLinkingURL());
    const subscription = addEventListener('url', ({ url }) => onLink(url));
    return () => subscription.remove();
  }, []);
}
