import { createApi, type Api } from '@glassine/core/api/client';
import type { ApiError } from '@glassine/core/api/errors';
import type { LinkAddress } from '@glassine/core/sharing/linkAddress';
import {
  newBrowserToken,
  openLink,
  visitorBearer,
  type OpenedLink,
} from '@glassine/core/visitors/openLink';
import { signal, type ReadonlySignal } from '@preact/signals';
import { cipher } from '../platform/cipher';
import { fetchTransport } from '../platform/fetchTransport';
import { storage } from '../platform/storage';
import { showBrand } from './showBrand';

const BROWSER_TOKEN = 'glassine.visitor';

/** The refusals that close a link which was open. */
const CLOSED_GATE = /^link_|^(passcode|email|signer|visit)_needed$/;

export interface Visit {
  api: Api;
  /** Both are empty until the first answer comes. */
  state: ReadonlySignal<{ link?: OpenedLink; refusal?: unknown }>;
  /** Tries the link again, as after passing a gate. */
  reopen(): Promise<void>;
}

function browserToken(): string {
  const token = storage.get(BROWSER_TOKEN) ?? newBrowserToken(cipher);
  storage.set(BROWSER_TOKEN, token);
  return token;
}

export function beginVisit(address: LinkAddress): Visit {
  const state = signal<Visit['state']['value']>({});
  const bearer = visitorBearer(address, browserToken());

  function onRefusal(refusal: ApiError): void {
    if (state.peek().link && CLOSED_GATE.test(refusal.code)) state.value = { refusal };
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
      state.value = { link };
    } catch (refusal) {
      state.value = { refusal };
    }
  }

  void reopen();
  return { api, state, reopen };
}
