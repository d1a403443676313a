import type { Account } from '../accounts/account';
import {
  getSignatureEvidence,
  listSignatureRequests,
  REQUESTS_PER_PAGE,
  type SignatureRequestRow,
  type SignerRow,
} from '../api/contracts/signatures';
import type { Bytes } from '../bytes';
import { DecryptionError } from '../crypto/DecryptionError';
import { deriveKey } from '../crypto/derive';
import type { Cipher } from '../crypto/primitives';
import { workspaceKey, type Keyring } from '../crypto/workspaceKeys';
import { fulfilled } from '../fulfilled';
import { openShare } from '../sharing/shares';
import type { Evidence } from './formats/evidence';
import {
  openEvidence,
  sealedReason,
  sealedSummary,
  sealedTerms,
  type Summary,
} from './formats/sealed';
import { hashTerms } from './formats/hashes';
import type { Workspace } from '../workspaces/workspace';

export interface Signer extends Omit<SignerRow, 'reasonEnc'> {
  /** Why they declined, if they said. */
  reason: string;
}

export interface SignatureRequest
  extends Summary, Omit<SignatureRequestRow, 'share' | 'summaryEnc' | 'signers'> {
  /** The share key, which the signers hold too. */
  key: Bytes;
  /** Known to members only, so that no signer can forge the stored copy. */
  signedFileKey: Bytes;
  signers: Signer[];
}

export async function openRequest(
  cipher: Cipher,
  keyring: Keyring,
  { share, summaryEnc, ...row }: SignatureRequestRow,
): Promise<SignatureRequest> {
  const { key, targetType, targetIds } = await openShare(cipher, keyring, share);
  // The sender's signature is sealed under this key, so the server must not swap in another link's.
  if (targetType !== 'signature' || targetIds[0] !== row.id) throw new DecryptionError('share key');
  const membersKey = workspaceKey(keyring, share.keyVersion);
  const summary = await sealedSummary.open(cipher, membersKey, row.id, summaryEnc);
  const signers = row.signers.map(async ({ reasonEnc, ...signer }) => {
    const invited = summary.emails[signer.seat];
    return {
      ...signer,
      email: invited ?? signer.email,
      linkId: invited ? signer.linkId : null,
      // A signer wrote this, so it may be anything.
      reason: reasonEnc
        ? await sealedReason.open(cipher, key, row.id, reasonEnc).catch(() => '')
        : '',
    };
  });
  const signedFileKey = deriveKey(membersKey, 'signed pdf', row.id);
  return { ...row, ...summary, key, signedFileKey, signers: await Promise.all(signers) };
}

/** Newest first. One that cannot be opened is left out, so that it does not hide the others. */
export async function loadRequests(
  { api, primitives }: Account,
  { id, keyring }: Workspace,
): Promise<SignatureRequest[]> {
  const rows: SignatureRequestRow[] = [];
  for (let isFull = true; isFull;) {
    const { requests } = await api.call(listSignatureRequests, {
      params: { id },
      query: { after: rows.at(-1)?.id },
    });
    rows.push(...requests);
    isFull = requests.length === REQUESTS_PER_PAGE;
  }
  return fulfilled(rows.map((row) => openRequest(primitives, keyring, row)));
}

/** The terms that this workspace sent, with the answers so far. */
export async function loadEvidence(
  { api, primitives }: Account,
  request: SignatureRequest,
): Promise<Evidence> {
  const { id, key, documentHash } = request;
  const { termsEnc, submissions } = await api.call(getSignatureEvidence, { params: { id } });
  const { terms } = await sealedTerms.open(primitives, key, id, termsEnc);
  // Signers hold the key that the terms are under, but not the one that guards this hash.
  if (hashTerms(terms) !== documentHash) throw new DecryptionError('signature terms');
  return openEvidence(primitives, request, terms, submissions);
}
