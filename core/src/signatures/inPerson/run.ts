// A run is one document, handed to one person after another on the sender's own device. It is kept
// in the vault until the owner ends it, so that a reload or a restart comes back to it.
import { isInVault, type ByteStore, type Vault } from '../../accounts/vault';
import type { Bytes } from '../../bytes';
import type { FormSeed } from '../../crypto/formSeed';
import type { DraftDetails, DraftDocument } from '../draft';
import { documentName, type StoredDocument } from '../formats/document';
import type { Field } from '../formats/fields';
import { hashFile } from '../formats/hashes';
import type { Terms } from '../formats/terms';
import type { Letterer } from '../handwriting/writing';
import { draftTerms } from '../sendRequest';

const RUN = 'inPerson/run-1';
const PDF = 'inPerson/pdf';
const OPEN_COPIES = 'inPerson/open/';

/** Without an id and a key, the server does not have it yet. */
type RunDocument = Omit<StoredDocument, 'fileId' | 'key'> & Partial<StoredDocument>;

export interface Run {
  seed: FormSeed;
  workspaceId: string;
  attachedTo: string | null;
  document: RunDocument;
  /** With every seat. Each release keeps those in which someone signed. */
  terms: Omit<Terms, 'requestId' | 'salt'>;
  pdf: Bytes;
}

export interface RunDraft extends DraftDetails, Pick<Run, 'workspaceId' | 'attachedTo' | 'pdf'> {
  document: DraftDocument;
  fields: Field[];
}

export async function prepareRun(draft: RunDraft, letter: Letterer, seed: FormSeed): Promise<Run> {
  const { workspaceId, attachedTo, pdf, title } = draft;
  const { bytes, ...facts } = { bytes: pdf, ...draft.document };
  const document = { ...facts, name: documentName(title), fileHash: hashFile(bytes) };
  const signers = draft.signers.map(({ role }) => ({ role, email: '' }));
  const terms = await draftTerms({ ...draft, signers, inOrder: false, document }, '', letter);
  return { seed, workspaceId, attachedTo, document, terms: { ...terms, inPerson: true }, pdf };
}

export async function saveRun(vault: Vault, { pdf, ...run }: Run): Promise<void> {
  await vault.deleteAll(OPEN_COPIES);
  await vault.set(PDF, pdf);
  await vault.setJson(RUN, run);
}

export async function loadRun(vault: Vault): Promise<Run | null> {
  const run = await vault.getJson<Omit<Run, 'pdf'>>(RUN);
  const pdf = run && (await vault.get(PDF));
  // Two tabs that start a run at once could leave one's PDF with the other's terms.
  return run && pdf && hashFile(pdf) === run.terms.fileHash ? { ...run, pdf } : null;
}

export const hasRun = (storage: ByteStore): Promise<boolean> => isInVault(storage, RUN);

export async function endRun(vault: Vault): Promise<void> {
  await vault.delete(RUN);
  await vault.delete(PDF);
}

/** Keeps a copy from going up, in any tab and through a restart, while someone has yet to sign it. */
export const keepCopyOpen = (vault: Vault, id: string): Promise<void> =>
  vault.setJson(OPEN_COPIES + id, true);

export const closeCopy = (vault: Vault, id: string): Promise<void> =>
  vault.delete(OPEN_COPIES + id);

/** None outlasts its run, so what was signed always goes up in the end. */
export async function openCopyIds(vault: Vault): Promise<string[]> {
  if ((await vault.keys(RUN)).length === 0) return [];
  return (await vault.keys(OPEN_COPIES)).map((key) => key.slice(OPEN_COPIES.length));
}
