import type { Account } from '../accounts/account';
import { replaceLink } from '../api/contracts/sharing';
import {
  getSignatureEvidence,
  getSignatureRequest,
  type SignatureRequestRow,
  type SignerRow,
} from '../api/contracts/signatures';
import type { Base64, Bytes } from '../bytes';
import { DecryptionError } from '../crypto/DecryptionError';
import type { FormSeed } from '../crypto/formSeed';
import { deriveKey } from '../crypto/derive';
import type { Cipher } from '../crypto/primitives';
import { shareKey } from '../crypto/shareKeys';
import { workspaceKey, type Keyring } from '../crypto/workspaceKeys';
import { prepareLink } from '../sharing/linkSecrets';
import type { Share } from '../sharing/shares';
import type { Workspace } from '../workspaces/workspace';
import type { Evidence } from './formats/evidence';
import {
  openEvidence,
  sealedReason,
  sealedSummary,
  sealedTerms,
  type Summary,
} from './formats/sealed';
import { hashTerms } from './formats/hashes';

export type Signer = SignerRow;

export interface SignatureRequest
  extends Summary, Omit<SignatureRequestRow, 'keyVersion' | 'summaryEnc'> {
  /** The version of the workspace key that it was sent under. */
  membersKey: Bytes;
  /** Known to members only, so that no signer can forge the stored copy. */
  signedFileKey: Bytes;
}

export async function openRequest(
  cipher: Cipher,
  keyring: Keyring,
  { keyVersion, summaryEnc, ...row }: SignatureRequestRow,
): Promise<SignatureRequest> {
  const membersKey = workspaceKey(keyring, keyVersion);
  const summary = await sealedSummary.open(cipher, membersKey, row.id, summaryEnc);
  const signers = row.signers.map((signer) => {
    const invited = summary.emails[signer.seat];
    return { ...signer, email: invited ?? signer.email, linkId: invited ? signer.linkId : null };
  });
  const signedFileKey = deriveKey(membersKey, 'signed pdf', row.id);
  return { ...row, ...summary, membersKey, signedFileKey, signers };
}

async function loadShare(
  { api, primitives }: Account,
  { id, membersKey }: SignatureRequest,
): Promise<Share & { keyVersion: number }> {
  const { share } = await api.call(getSignatureRequest, { params: { id } });
  const { key, targetType, targetIds } = await shareKey.open(
    primitives,
    membersKey,
    share.id,
    share.shareKeyWrapped,
  );
  // The sender's signature is sealed under this key, so the server must not swap in another link's.
  if (targetType !== 'signature' || targetIds[0] !== id) throw new DecryptionError('share key');
  return { id: share.id, keyVersion: share.keyVersion, key, targetType, targetIds };
}

/** The key that the signers hold too. It is in no list, and is fetched when it is needed. */
export const loadShareKey = async (account: Account, request: SignatureRequest): Promise<Bytes> =>
  (await loadShare(account, request)).key;

/** Gives a signer another link in place of one that a member's removal stopped. */
export async function renewSignerLink(
  account: Account,
  workspace: Workspace,
  { request, linkId: id }: { request: SignatureRequest; linkId: string },
  seed: FormSeed,
): Promise<string> {
  const share = await loadShare(account, request);
  // A link's secret is kept under the same version of the workspace's key as its share.
  const keyring = { ...workspace.keyring, keyVersion: share.keyVersion };
  const { url, row } = await prepareLink(account, { ...workspace, keyring }, share, seed);
  await account.api.call(replaceLink, { params: { id }, body: row });
  return url;
}

/** Why a signer declined. They wrote it, so it may be anything: empty if it cannot be read. */
export async function loadReason(
  account: Account,
  request: SignatureRequest,
  reasonEnc: Base64,
): Promise<string> {
  const key = await loadShareKey(account, request);
  return sealedReason.open(account.primitives, key, request.id, reasonEnc).catch(() => '');
}

/** The terms that this workspace sent, with the answers so far. */
export async function loadEvidence(account: Account, request: SignatureRequest): Promise<Evidence> {
  const { api, primitives } = account;
  const { id, documentHash } = request;
  const [key, { termsEnc, submissions }] = await Promise.all([
    loadShareKey(account, request),
    api.call(getSignatureEvidence, { params: { id } }),
  ]);
  const { terms } = await sealedTerms.open(primitives, key, id, termsEnc);
  // Signers hold the key that the terms are under, but not the one that guards this hash.
  if (hashTerms(terms) !== documentHash) throw new DecryptionError('signature terms');
  return openEvidence(primitives, { id, key }, terms, submissions);
}
