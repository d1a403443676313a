import { createApi, type Api } from '@glassine/core/api/transport/client';
import { isAppTooOld, type ApiError } from '@glassine/core/api/errors';
import type { LiveEvent } from '@glassine/core/api/contracts/events';
import { createListeners } from '@glassine/core/listeners';
import { openLink, type OpenedLink } from '@glassine/core/visitors/openLink';
import { signal, type ReadonlySignal } from '@preact/signals';
import { cipher } from '../platform/cipher';
import { fetchTransport } from '../platform/fetchTransport';
import type { LinkAccess } from './linkAccess';
import { leaveOldRelease } from './outOfDate';
import { showBrand } from './showBrand';

/** The refusals that close a link which was open. */
const CLOSED_GATE = /^link_|^(passcode|email|signer|visit)_needed$/;

export interface Visit {
  api: Api;
  address: LinkAccess['address'];
  /** Both are empty until the first answer comes. */
  state: ReadonlySignal<{ link?: OpenedLink; refusal?: unknown }>;
  /** Tries the link: on arriving, and again after passing a gate. */
  reopen(): Promise<void>;
}

export const visitState = signal<Visit['state']['value']>({});

/** What the server says on the link's stream, and `caughtUp` once the link has been read again. */
export const linkEvents = createListeners<LiveEvent>();

export const runningDownloads = signal(0);

export function createVisit({ address, bearer }: LinkAccess): Visit {
  function onRefusal(refusal: ApiError): void {
    if (!visitState.peek().link) return;
    if (isAppTooOld(refusal)) leaveOldRelease();
    if (CLOSED_GATE.test(refusal.code)) visitState.value = { refusal };
  }

  const api = createApi({
    baseUrl: location.origin,
    transport: fetchTransport,
    token: () => bearer,
    onRefusal,
  });

  async function reopen(): Promise<void> {
    try {
      const link = await openLink(api, cipher, address);
      void showBrand(link.brand);
      visitState.value = { link };
    } catch (refusal) {
      visitState.value = { refusal };
    }
  }

  return { api, address, state: visitState, reopen };
}
