import { axiosTransport } from '@glassine/core/api/transport/axiosTransport';
import { createApi } from '@glassine/core/api/transport/client';
import {
  pushTarget,
  readWebPushKey,
  type PushTarget,
} from '@glassine/core/api/contracts/notifications';
import * as z from 'zod';
import type { Push, ReceivedPush } from '../../types/notifications';
import { TAP_FRAGMENT } from './tapAddress';

const workerMessage = z.object({ target: pushTarget, tapped: z.boolean() });

function takeTapFromAddress(): PushTarget | undefined {
  if (!location.hash.startsWith(TAP_FRAGMENT)) return undefined;
  const fields = new URLSearchParams(location.hash.slice(TAP_FRAGMENT.length));
  history.replaceState(history.state, '', location.pathname);
  return pushTarget.safeParse(Object.fromEntries(fields)).data;
}

async function subscribe(serverUrl: string): Promise<PushSubscription> {
  const { publicKey } = await createApi({ baseUrl: serverUrl, transport: axiosTransport }).call(
    readWebPushKey,
  );
  const { pushManager } = await navigator.serviceWorker.ready;
  const options = { userVisibleOnly: true, applicationServerKey: publicKey };
  return pushManager.subscribe(options).catch(async (error: DOMException) => {
    // The browser holds a subscription under the server's former key.
    if (error.name !== 'InvalidStateError') throw error;
    await (await pushManager.getSubscription())?.unsubscribe();
    return pushManager.subscribe(options);
  });
}

/** Nothing listens while the app is locked, so a tap is held until something does. */
function listenToWorker(): Push['onReceive'] {
  const listeners = new Set<(push: ReceivedPush) => void>();
  let waitingTap = takeTapFromAddress();

  navigator.serviceWorker?.addEventListener('message', ({ data }) => {
    const push = workerMessage.safeParse(data).data;
    if (!push) return;
    if (push.tapped && listeners.size === 0) waitingTap = push.target;
    for (const listener of listeners) listener(push);
  });

  return (listener) => {
    listeners.add(listener);
    if (waitingTap) listener({ target: waitingTap, tapped: true });
    waitingTap = undefined;
    return () => listeners.delete(listener);
  };
}

export function createBrowserPush(serverUrl: string): Push {
  // On an iPhone, only an app added to the Home Screen has it.
  const isAvailable = 'PushManager' in window;

  return {
    async permission() {
      if (!isAvailable) return 'unavailable';
      return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
    },
    async register() {
      if (!isAvailable || (await Notification.requestPermission()) !== 'granted') return null;
      return { platform: 'web', token: JSON.stringify(await subscribe(serverUrl)) };
    },
    async unregister() {
      if (!isAvailable || Notification.permission !== 'granted') return;
      const worker = await navigator.serviceWorker.getRegistration();
      for (const shown of (await worker?.getNotifications()) ?? []) shown.close();
      await (await worker?.pushManager.getSubscription())?.unsubscribe();
    },
    onReceive: listenToWorker(),
    setBadge: async (count) => navigator.setAppBadge?.(count),
  };
}
