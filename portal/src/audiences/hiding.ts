import {
  putHiddenAsClient,
  readHiddenAsClient,
  type HiddenForClient,
} from '@glassine/core/api/contracts/audiences';
import type { GuestLink } from '@glassine/core/visitors/guestLink';
import type { OpenedLink } from '@glassine/core/visitors/openLink';
import { signal } from '@preact/signals';
import { introduce } from '../activity/identity';
import { previewing } from '../activity/preview';
import { describeError } from '../kit/describeError';
import { toast } from '../kit/toast';
import { hiding as text } from '#words/audiences';

/** Each hidden photo and section, and whether this visitor may show it again. */
export const hiddenItems = signal<ReadonlyMap<string, boolean>>(new Map());

export const guestLink = signal<GuestLink | null>(null);

let lastCall: Promise<unknown> = Promise.resolve();

/** Each reply is the whole list, so calls take turns and an older one never has the last word. */
function showReplyOf(call: () => Promise<HiddenForClient>): Promise<void> {
  const shown = lastCall.then(call).then(({ items }) => {
    hiddenItems.value = new Map(items.map(({ id, mayUnhide }) => [id, mayUnhide]));
  });
  lastCall = shown.catch(() => undefined);
  return shown;
}

export const readHidden = ({ api }: OpenedLink): Promise<void> =>
  showReplyOf(() => api.call(readHiddenAsClient));

function rehearse(id: string): void {
  const next = new Map(hiddenItems.value);
  if (!next.delete(id)) next.set(id, true);
  hiddenItems.value = next;
}

/** Unlike a heart it never waits on the device, since a badge must mean that guests cannot see it. */
export async function toggleHidden(link: OpenedLink, id: string): Promise<void> {
  if (hiddenItems.value.get(id) === false) return toast(text.notYours);
  if (previewing.value) return rehearse(id);
  const body = { ids: [id], hidden: !hiddenItems.value.has(id) };
  try {
    await showReplyOf(() => link.api.call(putHiddenAsClient, { body }));
    if (!body.hidden) return toast(hiddenItems.value.has(id) ? text.notYours : text.shown);
    toast(text.hidden);
    await introduce(link);
  } catch (error) {
    const cause = describeError(error);
    toast(body.hidden ? text.notHidden(cause) : cause);
  }
}
