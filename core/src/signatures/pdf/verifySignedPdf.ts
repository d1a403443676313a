import { equalBytes } from '@noble/curves/utils.js';
import { isApiError } from '../../api/errors';
import { bytesToText, type Base64, type Bytes } from '../../bytes';
import {
  evidenceSchema,
  examine,
  readTerms,
  readVersioned,
  type Findings,
  type Obstacle,
} from '../formats/evidence';
import { hashFile } from '../formats/hashes';
import { EVIDENCE_ATTACHMENT, ORIGINAL_ATTACHMENT } from './attachments';
import { buildSignedPdf } from './buildSignedPdf';
import { loadPdf } from './loadPdf';

export type Verdict =
  /** Byte for byte what was signed. */
  | { outcome: 'genuine'; findings: Findings }
  /** The signatures inside are real, but the file has been changed since. */
  | { outcome: 'altered'; findings: Findings; asSigned: Bytes }
  /** It claims signatures that do not hold. */
  | { outcome: 'unproven' }
  /** Nothing is known either way. */
  | { outcome: 'unchecked'; cause: Obstacle | 'unfinished' }
  /** It says that it was signed in person, and was made before there was a receipt. */
  | { outcome: 'provisional' }
  /** It holds no signatures of ours, or is no PDF. */
  | { outcome: 'unsigned' };

/** Readers look this far for a PDF's first line. */
const HEAD_BYTES = 1024;

async function readAttachments(file: Bytes): Promise<Map<string, Bytes>> {
  if (!bytesToText(file.subarray(0, HEAD_BYTES)).includes('%PDF-')) return new Map();
  try {
    const attachments = (await loadPdf(file)).getAttachments();
    return new Map(attachments.map(({ name, data }) => [name, data as Bytes]));
  } catch (error) {
    // It is locked, which no signed PDF of ours is.
    if (isApiError(error)) return new Map();
    throw error;
  }
}

const verdictFor = (cause: Obstacle | 'invalid'): Verdict =>
  cause === 'invalid' ? { outcome: 'unproven' } : { outcome: 'unchecked', cause };

async function reachVerdict(file: Bytes, trustedKeys: Base64[]): Promise<Verdict> {
  const attachments = await readAttachments(file);
  const original = attachments.get(ORIGINAL_ATTACHMENT);
  const attached = attachments.get(EVIDENCE_ATTACHMENT);
  if (!original || !attached) return { outcome: 'unsigned' };

  const evidence = readVersioned(evidenceSchema, bytesToText(attached));
  if (typeof evidence === 'string') return verdictFor(evidence);
  const terms = readTerms(evidence.terms);
  if (typeof terms === 'string') return verdictFor(terms);
  if (terms.inPerson && evidence.submissions.length === 0) return { outcome: 'provisional' };
  const findings = examine(evidence, trustedKeys);
  if (findings.invalidSeats.length > 0 || terms.fileHash !== hashFile(original))
    return verdictFor('invalid');
  if (!findings.isComplete) return verdictFor(findings.obstacle ?? 'invalid');

  const asSigned = await buildSignedPdf(original, evidence, trustedKeys);
  return equalBytes(file, asSigned)
    ? { outcome: 'genuine', findings }
    : { outcome: 'altered', findings, asSigned };
}

/** Builds the PDF again from the inputs that it carries, and compares the two. */
export const verifySignedPdf = (file: Bytes, trustedKeys: Base64[]): Promise<Verdict> =>
  reachVerdict(file, trustedKeys).catch(() => ({ outcome: 'unchecked', cause: 'unfinished' }));
