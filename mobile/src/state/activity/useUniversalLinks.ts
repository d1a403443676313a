import {
  MARKER_PARAMETER,
  MARKER_STORAGE_KEY,
  markLink,
} from '@glassine/core/activity/ownerMarker';
import { hasRun } from '@glassine/core/signatures/inPerson/run';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { useEffect, useEffectEvent, useRef } from 'react';
import { toast } from '../../components/feedback/toast';
import { useIsLocked } from '../../components/lock';
import { untilInFront } from '../../services/untilInFront';
import { useServices } from '../../services/useServices';

/**
 * A phone hands our links to the app, which passes them to a browser, even signed out or locked. The
 * marker, which grants nothing, keeps an owner's open out of the count.
 */
export function useUniversalLinks(): void {
  const { serverUrl, storage, openUrl } = useServices();
  const waiting = useRef<string>(null);

  async function passOn(): Promise<void> {
    // Coming to the front may lock the app, which decides the browser.
    await untilInFront();
    const marker = await AsyncStorage.getItem(MARKER_STORAGE_KEY);
    // A browser would be a way out for someone who was handed the phone to sign.
    const url = (await hasRun(storage)) ? null : waiting.current;
    if (!url) return;
    waiting.current = null;
    await openUrl(marker ? markLink(url, marker) : url);
  }

  const onLink = useEffectEvent((url: string | null) => {
    // A marked link is one that we passed on ourselves, and passing it again would never end.
    if (!url?.startsWith(`${serverUrl}/s/`) || url.includes(`?${MARKER_PARAMETER}=`)) return;
    clearInitialURL();
    waiting.current = url;
    passOn().catch(toast.errorOnLock);
  });

  const isLocked = useIsLocked();
  useEffect(() => onLink(waiting.current), [isLocked]);

  useEffect(() => {
    onLink(getLinkingURL());
    const subscription = addEventListener('url', ({ url }) => onLink(url));
    return () => subscription.remove();
  }, []);
}
