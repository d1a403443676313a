import { sendVisitorCode } from '@glassine/core/api/contracts/visitors';
import type { Api } from '@glassine/core/api/transport/client';
import { formatAwaitedCode, parseAwaitedCode } from '@glassine/core/rules/awaitedCode';
import { storage } from '../platform/storage';

const storageKey = (): string => `glassine.awaitedCode.${location.pathname}`;

export async function mailCode(api: Api, email: string, formId: string): Promise<void> {
  await api.call(sendVisitorCode, { body: { email, formId } });
  storage.set(storageKey(), formatAwaitedCode({ email }, Date.now()));
}

/** Where this link last mailed a code that has yet to be entered, even before a reload. */
export const addressAwaitingCode = (): string | null =>
  parseAwaitedCode(storage.get(storageKey()), Date.now())?.email ?? null;

export const stopAwaitingCode = (): void => storage.remove(storageKey());
