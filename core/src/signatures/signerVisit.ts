import {
  declineSigning,
  listReceiptKeys,
  listSubmissions,
  submitAnswers,
  type SigningRow,
} from '../api/contracts/signing';
import type { Bytes } from '../bytes';
import { DecryptionError } from '../crypto/DecryptionError';
import type { OpenedLink } from '../visitors/openLink';
import { decryptDocument } from './formats/document';
import { fieldsOfSeat, type Field } from './formats/fields';
import { openEvidence, sealedReason, sealedTerms } from './formats/sealed';
import { hashFile, hashTerms } from './formats/hashes';
import type { Receipt } from './formats/receipt';
import { fetchSealedSigning, type SealedSigning } from './sealedSigning';
import type { SignerStatus } from '../rules/signatureStatus';
import { sealSubmission, type Filled } from './formats/submission';
import { decodeTerms, type Terms } from './formats/terms';

/** How far the request has come. */
export type Progress = Omit<SigningRow, 'termsEnc'>;

/** A request, as one of its signers holds it. */
export interface Signing {
  link: OpenedLink;
  progress: Progress;
  fileName: string;
  original: Bytes;
  terms: Terms;
  termsText: string;
  /** This signer's own, in reading order. */
  fields: Field[];
}

export const ownStatus = ({ seat, signers }: Progress): SignerStatus =>
  signers.find((signer) => signer.seat === seat)?.status ?? 'sent';

const requestOf = (link: OpenedLink): { id: string; key: Bytes } => ({
  id: link.targetId,
  key: link.shareKey,
});

export async function openSigning(
  link: OpenedLink,
  fetched: Promise<SealedSigning> = fetchSealedSigning(link.api),
): Promise<Signing> {
  const { cipher, shareKey, targetId } = link;
  const [encrypted, { termsEnc, ...progress }] = await fetched;
  const { terms: termsText, document } = await sealedTerms.open(
    cipher,
    shareKey,
    targetId,
    termsEnc,
  );
  const terms = decodeTerms(termsText);
  return {
    link,
    progress,
    fileName: document.name,
    original: await decryptDocument(cipher, document, encrypted),
    terms,
    termsText,
    fields: fieldsOfSeat(terms.fields, progress.seat),
  };
}

export async function sign(
  { link, original, terms, termsText }: Signing,
  filled: Filled,
): Promise<Receipt> {
  // The receipt covers the terms, so they must name the very file that was shown.
  if (hashFile(original) !== terms.fileHash) throw new DecryptionError('document to sign');
  const request = { ...requestOf(link), documentHash: hashTerms(termsText) };
  return link.api.call(submitAnswers, { body: await sealSubmission(link.cipher, request, filled) });
}

export async function decline({ link }: Signing, reason: string): Promise<void> {
  const { api, cipher, shareKey, targetId } = link;
  const text = reason.trim();
  const reasonEnc = text ? await sealedReason.seal(cipher, shareKey, targetId, text) : null;
  await api.call(declineSigning, { body: { reasonEnc } });
}

/** The signer's own copy, built here: the same bytes as the sender's. */
export async function buildSignedCopy({ link, original, termsText }: Signing): Promise<Bytes> {
  const [{ submissions }, { keys }, { buildSignedPdf }] = await Promise.all([
    link.api.call(listSubmissions),
    link.api.call(listReceiptKeys),
    import('./pdf/buildSignedPdf'),
  ]);
  const evidence = await openEvidence(link.cipher, requestOf(link), termsText, submissions);
  return buildSignedPdf(original, evidence, keys);
}
