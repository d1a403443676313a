// A request in preparation is kept in the device's vault, so that it outlives a reload or a restart.
import pLimit from 'p-limit';
import type { Vault } from '../accounts/vault';
import type { Bytes } from '../bytes';
import type { Cipher } from '../crypto/primitives';
import { newId } from '../crypto/random';
import type { DraftDocument, FormContents, PickedDocument } from './draft';
import type { StoredDocument } from './formats/document';

/** What a draft was started from: a template, an earlier request or nothing. Each has one draft. */
export interface DraftSource {
  workspaceId: string;
  templateId?: string;
  requestId?: string;
  /** Whose page it was started from. */
  clientId?: string;
}

export interface SavedDraft extends FormContents {
  document: DraftDocument;
  source: DraftSource;
}

/** A picked PDF has an entry of its own, so that it is not written again at every key press. */
export interface ListedDraft extends Omit<SavedDraft, 'document'> {
  document: StoredDocument | (Omit<PickedDocument, 'bytes'> & { entry: string });
}

const PREFIX = 'signatureDrafts/';
const FORM = 'form-1';

/** Keeps a slow write from landing after a later one, or after the draft is forgotten. */
const inTurn = pLimit(1);
const entryOfPdf = new WeakMap<Bytes, string>();

export const draftId = ({
  workspaceId,
  templateId,
  requestId,
  clientId = '',
}: DraftSource): string => (requestId ?? templateId ?? workspaceId) + clientId;

const prefixOf = (source: DraftSource): string => `${PREFIX}${draftId(source)}/`;

/** The PDF goes in before the form that names it, so a crash leaves the earlier draft whole. */
export function saveDraft(vault: Vault, cipher: Cipher, draft: SavedDraft): Promise<void> {
  const prefix = prefixOf(draft.source);

  async function savePdf(
    { bytes, ...facts }: PickedDocument,
    held: string[],
  ): Promise<ListedDraft['document']> {
    const entry = entryOfPdf.get(bytes) ?? newId(cipher);
    entryOfPdf.set(bytes, entry);
    if (!held.includes(prefix + entry)) await vault.set(prefix + entry, bytes);
    return { ...facts, entry };
  }

  return inTurn(async () => {
    const held = await vault.keys(prefix);
    const document =
      'bytes' in draft.document ? await savePdf(draft.document, held) : draft.document;
    await vault.setJson(prefix + FORM, { ...draft, document });
    const needed = [prefix + FORM, 'entry' in document && prefix + document.entry];
    await Promise.all(held.filter((key) => !needed.includes(key)).map(vault.delete));
  });
}

export function loadDraft(vault: Vault, source: DraftSource): Promise<SavedDraft | null> {
  const prefix = prefixOf(source);
  return inTurn(async () => {
    const draft = await vault.getJson<ListedDraft>(prefix + FORM);
    if (!draft) return null;
    if (!('entry' in draft.document)) return { ...draft, document: draft.document };
    const { entry, ...facts } = draft.document;
    const bytes = await vault.get(prefix + entry);
    if (!bytes) return null;
    entryOfPdf.set(bytes, entry);
    return { ...draft, document: { ...facts, bytes } };
  });
}

export function listDrafts(vault: Vault): Promise<ListedDraft[]> {
  return inTurn(async () => {
    const keys = (await vault.keys(PREFIX)).filter((key) => key.endsWith(FORM));
    const drafts = await Promise.all(keys.map((key) => vault.getJson<ListedDraft>(key)));
    return drafts.filter((draft) => draft !== undefined);
  });
}

export const forgetDraft = (vault: Vault, source: DraftSource): Promise<void> =>
  inTurn(() => vault.deleteAll(prefixOf(source)));
