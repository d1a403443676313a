// Half-written replies are kept in the device's vault, by thread, so that they outlive a restart.
import pLimit from 'p-limit';
import type { Vault } from '../accounts/vault';
import type { FormSeed } from '../crypto/formSeed';
import { ignoreFailure } from '../pacing';

const PREFIX = 'replyDrafts/';

export interface ReplyDraft {
  text: string;
  seed: FormSeed;
}

/** Or a slow save could bring back a reply that has been sent. */
const inTurn = pLimit(1);

export const saveReplyDraft = (vault: Vault, thread: string, draft: ReplyDraft): Promise<void> =>
  inTurn(() => vault.setJson(PREFIX + thread, draft));

export const deleteReplyDraft = (vault: Vault, thread: string): Promise<void> =>
  inTurn(() => vault.delete(PREFIX + thread));

/** Adds to `drafts` those that it lacks. One that cannot be read is passed over. */
export function loadReplyDrafts(vault: Vault, drafts: Map<string, ReplyDraft>): Promise<unknown> {
  async function load(key: string): Promise<void> {
    const saved = await vault.getJson<ReplyDraft>(key).catch(ignoreFailure);
    const thread = key.slice(PREFIX.length);
    if (saved && !drafts.has(thread)) drafts.set(thread, saved);
  }
  return inTurn(async () => Promise.all((await vault.keys(PREFIX)).map(load)));
}
