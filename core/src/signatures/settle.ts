import type { Account } from '../accounts/account';
import { notFound } from '../api/errors';
import {
  flagInvalidAnswers,
  readSignedFile,
  setSignedFile,
  withdrawInvalidFlag,
} from '../api/contracts/signatures';
import { listReceiptKeys } from '../api/contracts/signing';
import type { Bytes } from '../bytes';
import { decryptWhole } from '../crypto/content';
import { PDF_TYPE, signedName } from './formats/document';
import { examine, uncheckable, type Findings } from './formats/evidence';
import { isPending } from '../rules/signatureStatus';
import { storeFile } from '../uploads/sending/storeFile';
import type { Workspace } from '../workspaces/workspace';
import { readDocument } from './documents';
import { loadEvidence, type SignatureRequest } from './requests';

/** Someone has signed, and no device of the sender's has stored the PDF. Invalid is never final. */
export function needsCheck({
  status,
  signers,
  signedFileId,
  invalidAt,
}: SignatureRequest): boolean {
  const isLive = status === 'signed' || isPending(status) || invalidAt !== null;
  return isLive && signedFileId === null && signers.some((signer) => signer.status === 'signed');
}

async function loadWithKeys(
  account: Account,
  request: SignatureRequest,
): Promise<Parameters<typeof examine>> {
  const [evidence, { keys }] = await Promise.all([
    loadEvidence(account, request),
    account.api.call(listReceiptKeys),
  ]);
  return [evidence, keys];
}

function requireVerdict(findings: Findings): Findings {
  if (findings.obstacle && findings.invalidSeats.length === 0) throw uncheckable(findings.obstacle);
  return findings;
}

/** What this device makes of the answers so far. It changes nothing, and throws if it can't tell. */
export async function examineRequest(
  account: Account,
  request: SignatureRequest,
): Promise<Findings> {
  return requireVerdict(examine(...(await loadWithKeys(account, request))));
}

/**
 * The sender's check. Answers that fail it are flagged, and once everyone's have passed the signed
 * PDF is built and stored. It throws while it can't tell. It is safe to repeat, and to run on two
 * devices at once.
 */
export async function settle(
  account: Account,
  workspace: Workspace,
  request: SignatureRequest,
): Promise<Findings> {
  const { api } = account;
  const params = { id: request.id };
  const [evidence, keys] = await loadWithKeys(account, request);
  const findings = examine(evidence, keys);
  if (!needsCheck(request)) return findings;

  const { invalidSeats: seats, obstacle } = findings;
  const isFlagged = request.invalidAt !== null;
  if (seats.length > 0 && !isFlagged)
    await api.call(flagInvalidAnswers, { params, body: { seats } });
  // A device that cannot read the answers must not overrule one that could.
  if (seats.length === 0 && isFlagged && obstacle !== 'newerVersion')
    await api.call(withdrawInvalidFlag, { params });
  if (findings.isComplete) {
    const { buildSignedPdf } = await import('../pdfTools');
    const file = await storeFile(account, workspace, {
      name: signedName(request.title),
      mimeType: PDF_TYPE,
      bytes: await buildSignedPdf(await readDocument(account, request.document), evidence, keys),
      purpose: 'signed',
      key: request.signedFileKey,
    });
    await api.call(setSignedFile, { params, body: { fileId: file.id } });
  }
  return requireVerdict(findings);
}

export async function readSignedPdf(
  { api, primitives }: Account,
  { id, signedFileId, signedFileKey: key }: SignatureRequest,
): Promise<Bytes> {
  if (!signedFileId) throw notFound('signed PDF');
  const encrypted = await api.download(readSignedFile, { params: { id } });
  return decryptWhole(primitives, { fileId: signedFileId, rendition: 'original', key }, encrypted);
}
