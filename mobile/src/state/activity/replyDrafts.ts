import type { Vault } from '@glassine/core/accounts/vault';
import type { FormSeed } from '@glassine/core/crypto/formSeed';
import { ignoreFailure } from '@glassine/core/pacing';
import { useEffect, useState } from 'react';
import { onSignOut } from '../accounts/wipes';

const SAVED = 'replyDrafts/';

interface ReplyDraft {
  text: string;
  seed: FormSeed;
}

/** A reply half written survives a swipe to the next photo and, through the vault, a restart. */
const drafts = new Map<string, ReplyDraft>();
onSignOut(() => drafts.clear());

// In turn, or a slow save could bring back a reply that has been sent.
let vaultWork: Promise<unknown> = Promise.resolve();
function inTurn(work: () => Promise<unknown>): void {
  vaultWork = vaultWork.then(work).catch(ignoreFailure);
}

export const replyDraft = (threadKey: string): ReplyDraft | undefined =>
  drafts.get(SAVED + threadKey);

export function keepReplyDraft(vault: Vault, threadKey: string, draft: ReplyDraft): void {
  drafts.set(SAVED + threadKey, draft);
  inTurn(() => vault.setJson(SAVED + threadKey, draft));
}

export function forgetReplyDraft(vault: Vault, threadKey: string): void {
  if (drafts.delete(SAVED + threadKey)) inTurn(() => vault.delete(SAVED + threadKey));
}

function loadReplyDrafts(vault: Vault): void {
  async function load(key: string): Promise<void> {
    const saved = await vault.getJson<ReplyDraft>(key);
    if (saved && !drafts.has(key)) drafts.set(key, saved);
  }
  inTurn(async () => Promise.allSettled((await vault.keys(SAVED)).map(load)));
}

const loadedVaults = new WeakSet<Vault>();

/** A form that opened before this is true would start empty, and write over its draft. */
export function useReplyDraftsLoaded(vault: Vault): boolean {
  const [areLoaded, setLoaded] = useState(loadedVaults.has(vault));
  useEffect(() => {
    if (areLoaded) return;
    loadReplyDrafts(vault);
    inTurn(async () => {
      loadedVaults.add(vault);
      setLoaded(true);
    });
  }, [vault, areLoaded]);
  return areLoaded;
}
