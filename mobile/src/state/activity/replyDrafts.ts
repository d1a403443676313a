import type { Vault } from '@glassine/core/accounts/vault';
import {
  deleteReplyDraft,
  loadReplyDrafts,
  saveReplyDraft,
  type ReplyDraft,
} from '@glassine/core/activity/savedReplyDrafts';
import { ignoreFailure } from '@glassine/core/pacing';
import { useEffect, useState } from 'react';
import { onSignOut } from '../accounts/wipes';

/** A reply half written survives a swipe to the next photo and, through the vault, a restart. */
const drafts = new Map<string, ReplyDraft>();
onSignOut(() => drafts.clear());

export const replyDraft = (threadKey: string): ReplyDraft | undefined => drafts.get(threadKey);

export function keepReplyDraft(vault: Vault, threadKey: string, draft: ReplyDraft): void {
  drafts.set(threadKey, draft);
  saveReplyDraft(vault, threadKey, draft).catch(ignoreFailure);
}

export function forgetReplyDraft(vault: Vault, threadKey: string): void {
  if (drafts.delete(threadKey)) deleteReplyDraft(vault, threadKey).catch(ignoreFailure);
}

const loadedVaults = new WeakSet<Vault>();

/** A form that opened before this is true would start empty, and write over its draft. */
export function useReplyDraftsLoaded(vault: Vault): boolean {
  const [areLoaded, setLoaded] = useState(loadedVaults.has(vault));
  useEffect(() => {
    if (areLoaded) return;
    void loadReplyDrafts(vault, drafts)
      .catch(ignoreFailure)
      .then(() => {
        loadedVaults.add(vault);
        setLoaded(true);
      });
  }, [vault, areLoaded]);
  return areLoaded;
}
