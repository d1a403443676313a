import {
  declineSigning,
  getSigning,
  listReceiptKeys,
  listSubmissions,
  submitAnswers,
  type SigningRow,
} from '../api/contracts/signing';
import { ApiError, isApiError } from '../api/errors';
import type { Bytes } from '../bytes';
import { DecryptionError } from '../crypto/DecryptionError';
import type { OpenedLink } from '../visitors/openLink';
import { decryptDocument } from './formats/document';
import { readSigned, type Evidence } from './formats/evidence';
import { seatsSeen, type Signed } from './formats/placedAnswers';
import { fieldsOfSeat, type Field } from './formats/fields';
import { openEvidence, sealedReason, sealedTerms } from './formats/sealed';
import { hashFile, hashTerms } from './formats/hashes';
import type { Receipt } from './formats/receipt';
import { fetchSealedSigning, type SealedSigning } from './sealedSigning';
import { isPending, type SignerStatus } from '../rules/signatureStatus';
import { sealSubmission, type Filled } from './formats/submission';
import { decodeTerms, type Terms } from './formats/terms';

/** How far the request has come. */
export interface Progress extends Omit<SigningRow, 'termsEnc'> {
  /** What others have answered, for as long as this signer has yet to. */
  earlier: Signed[];
}

/** A request, as one of its signers holds it. */
export interface Signing {
  link: OpenedLink;
  progress: Progress;
  fileName: string;
  /** It may still be on its way, so that the page can be drawn meanwhile. */
  original: Promise<Bytes>;
  terms: Terms;
  termsText: string;
  /** This signer's own, in reading order. */
  fields: Field[];
}

export const ownStatus = ({ seat, signers }: Pick<Progress, 'seat' | 'signers'>): SignerStatus =>
  signers.find((signer) => signer.seat === seat)?.status ?? 'sent';

const requestOf = (link: OpenedLink): { id: string; key: Bytes } => ({
  id: link.targetId,
  key: link.shareKey,
});

export const maySign = (progress: Omit<Progress, 'earlier'>): boolean =>
  isPending(progress.standing) && isPending(ownStatus(progress));

async function loadEvidence(link: OpenedLink, termsText: string): Promise<Evidence> {
  const { submissions } = await link.api.call(listSubmissions);
  return openEvidence(link.cipher, requestOf(link), termsText, submissions);
}

async function progressOf(
  link: OpenedLink,
  termsText: string,
  { termsEnc, ...row }: SigningRow,
): Promise<Progress> {
  const followsOthers = maySign(row) && row.signers.some(({ status }) => status === 'signed');
  return { ...row, earlier: followsOthers ? readSigned(await loadEvidence(link, termsText)) : [] };
}

export async function openSigning(
  link: OpenedLink,
  fetched: Promise<SealedSigning> = fetchSealedSigning(link.api),
): Promise<Signing> {
  const { cipher, shareKey, targetId } = link;
  const [encrypted, row] = await fetched;
  const { terms: termsText, document } = await sealedTerms.open(
    cipher,
    shareKey,
    targetId,
    row.termsEnc,
  );
  const terms = decodeTerms(termsText);
  const original = encrypted.then((bytes) => decryptDocument(cipher, document, bytes));
  // A failure is for whoever waits for it.
  original.catch(() => null);
  return {
    link,
    progress: await progressOf(link, termsText, row),
    fileName: document.name,
    original,
    terms,
    termsText,
    fields: fieldsOfSeat(terms.fields, row.seat),
  };
}

export async function sign(
  { link, original, terms, termsText, progress }: Signing,
  filled: Filled,
): Promise<Receipt> {
  // The receipt covers the terms, so they must name the very file that was shown.
  if (hashFile(await original) !== terms.fileHash) throw new DecryptionError('document to sign');
  const request = { ...requestOf(link), documentHash: hashTerms(termsText) };
  const seen = seatsSeen(terms, progress.earlier);
  return link.api.call(submitAnswers, {
    body: await sealSubmission(link.cipher, request, filled, seen),
  });
}

export async function decline({ link }: Signing, reason: string): Promise<void> {
  const { api, cipher, shareKey, targetId } = link;
  const text = reason.trim();
  const reasonEnc = text ? await sealedReason.seal(cipher, shareKey, targetId, text) : null;
  const { reasonEnc: kept } = await api.call(declineSigning, { body: { reasonEnc } });
  if ((kept ? await sealedReason.open(cipher, shareKey, targetId, kept) : '') !== text) {
    throw new ApiError(409, 'already_declined', 'You’ve already declined to sign this document.');
  }
}

/** A call of `sign` or `decline`. */
export type Answer = () => Promise<unknown>;

export interface PageProgress extends Progress {
  /** The signer has signed or declined since this page opened, but not as they did on it. */
  answeredElsewhere?: boolean;
}

export interface AnswerTracker {
  send(answer: Answer): Promise<void>;
  readProgress(): Promise<PageProgress>;
}

/** Keeps a page from taking the signer's answer in another browser for its own success. */
export function trackAnswer({ link, termsText, progress: atFirst }: Signing): AnswerTracker {
  let lastSent: Answer | undefined;
  let answeredElsewhere = isPending(ownStatus(atFirst)) ? undefined : false;

  /** Its reply may have been lost. Once the seat has answered, sending it again changes nothing. */
  async function wasAccepted(answer: Answer): Promise<boolean> {
    try {
      await answer();
      return true;
    } catch (error) {
      if (isApiError(error) && error.status === 409) return false;
      throw error;
    }
  }

  return {
    async send(answer) {
      lastSent = answer;
      await answer();
      answeredElsewhere = false;
    },
    async readProgress() {
      const progress = await progressOf(link, termsText, await link.api.call(getSigning));
      if (isPending(ownStatus(progress))) return progress;
      answeredElsewhere ??= !(lastSent && (await wasAccepted(lastSent)));
      return { ...progress, answeredElsewhere };
    },
  };
}

/** The signer's own copy, built here: the same bytes as the sender's. */
export async function buildSignedCopy({ link, original, termsText }: Signing): Promise<Bytes> {
  const [evidence, { keys }, { buildSignedPdf }] = await Promise.all([
    loadEvidence(link, termsText),
    link.api.call(listReceiptKeys),
    import('./pdf/buildSignedPdf'),
  ]);
  return buildSignedPdf(await original, evidence, keys);
}
