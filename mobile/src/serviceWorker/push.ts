import type { PushMessage, PushTarget } from '@glassine/core/api/contracts/notifications';
import { TAP_FRAGMENT } from '../services/browser/notifications/tapAddress';

declare const self: ServiceWorkerGlobalScope;

const isClientsPage = ({ url }: Client): boolean => /^\/(s\/|verify)/.test(new URL(url).pathname);

async function appWindows(): Promise<WindowClient[]> {
  const windows = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  return windows.filter((client) => !isClientsPage(client));
}

async function show({ title, body, tag, silent, badge, target }: PushMessage): Promise<void> {
  const inFront = target && (await appWindows()).find(({ focused }) => focused);
  // Safari ends a subscription whose pushes show nothing, so in front it is shown and taken down.
  await self.registration.showNotification(title, {
    body,
    tag,
    silent: silent || Boolean(inFront),
    icon: '/icons/icon-192.png',
    data: target,
  });
  if (inFront) {
    inFront.postMessage({ target, tapped: false });
    for (const shown of await self.registration.getNotifications({ tag })) shown.close();
  }
  if (badge !== undefined) await self.navigator.setAppBadge?.(badge);
}

async function open(target: PushTarget | null): Promise<void> {
  const [running] = await appWindows();
  running?.postMessage({ target, tapped: true });
  const address = target ? `/home${TAP_FRAGMENT}${new URLSearchParams(target)}` : '/home';
  await (running ? running.focus() : self.clients.openWindow(address));
}

self.addEventListener('push', (event) => {
  if (event.data) event.waitUntil(show(event.data.json() as PushMessage));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(open(event.notification.data as PushTarget | null));
});
