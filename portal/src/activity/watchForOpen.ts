import { logOpen } from '@glassine/core/api/contracts/clientActions';
import { isTemporary } from '@glassine/core/api/errors';
import { MINUTE, SECOND } from '@glassine/core/clock';
import { backOffMs } from '@glassine/core/pacing';
import type { OpenedLink } from '@glassine/core/visitors/openLink';

// A script can scroll a page, so the gestures that scroll it stand in for `scroll`.
const SIGNS_OF_A_PERSON = ['pointerdown', 'click', 'keydown', 'wheel'];

/** A pointer that rests on the window, or that a scanner puts there, is reported too. */
const POINTS_OF_A_MOVE = 3;

const RETRIES = { firstMs: SECOND, longestMs: MINUTE };

let hasPassedGate = false;

/** Only a person can give a passcode or an emailed code, so that counts with no further sign. */
export function noteGatePassed(): void {
  hasPassedGate = true;
}

/** Logs the open at the first sign of a person, so link previews and mail scanners count for nothing. */
export function watchForOpen({ api, address: { marker = null } }: OpenedLink): () => void {
  const watching = new AbortController();
  const points = new Set<string>();

  function send(failures: number): void {
    api.call(logOpen, { body: { marker } }).catch((error: unknown) => {
      if (isTemporary(error)) setTimeout(() => send(failures + 1), backOffMs(RETRIES, failures));
    });
  }

  function report(): void {
    watching.abort();
    send(0);
  }

  const options = { capture: true, passive: true, signal: watching.signal };
  for (const type of SIGNS_OF_A_PERSON) {
    addEventListener(type, ({ isTrusted }) => isTrusted && report(), options);
  }
  addEventListener(
    'pointermove',
    ({ isTrusted, x, y }) =>
      isTrusted && points.add(`${x} ${y}`).size >= POINTS_OF_A_MOVE && report(),
    options,
  );
  if (hasPassedGate) report();
  return () => watching.abort();
}
