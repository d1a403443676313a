import { logOpen } from '@glassine/core/api/contracts/clientActions';
import type { OpenedLink } from '@glassine/core/visitors/openLink';
import { marker } from './preview';

// A script can scroll a page, so the gestures that scroll it stand in for `scroll`.
const SIGNS_OF_A_PERSON = ['pointerdown', 'click', 'keydown', 'wheel'];

/** Logs the open at the first touch, so link previews and mail scanners count for nothing. */
export function watchForOpen({ api }: OpenedLink): () => void {
  const watching = new AbortController();
  let sending = false;

  function report({ isTrusted }: Event): void {
    if (!isTrusted || sending) return;
    sending = true;
    api.call(logOpen, { body: { marker } }).then(
      () => watching.abort(),
      () => (sending = false),
    );
  }

  for (const type of SIGNS_OF_A_PERSON) {
    addEventListener(type, report, { capture: true, passive: true, signal: watching.signal });
  }
  return () => watching.abort();
}
