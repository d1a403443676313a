import { ParseSpeeds } from '@cantoo/pdf-lib';
import { ApiError } from '../../api/errors';
import { textToBytes, type Base64, type Bytes } from '../../bytes';
import { evidenceSchema, examine, uncheckable, type Evidence } from '../formats/evidence';
import { hashFile } from '../formats/hashes';
import { attachInputs } from './attachments';
import { addCertificate } from './certificate';
import { freeze } from './forms';
import { loadPdf } from './loadPdf';
import { embedFaces } from './sheet';
import { addSignaturePage } from './signaturePage';
import { stampFields } from './stampFields';

/** One spelling, in whatever order the evidence arrived. */
function encodeEvidence(evidence: Evidence): Bytes {
  const submissions = [...evidence.submissions].sort((a, b) => a.seat - b.seat);
  return textToBytes(JSON.stringify(evidenceSchema.parse({ ...evidence, submissions })));
}

/**
 * Checks the hashes and the receipts, then builds the signed PDF. The same inputs give the same
 * bytes on every device, and verification depends on that: see the golden test before any change.
 */
export async function buildSignedPdf(
  original: Bytes,
  evidence: Evidence,
  trustedKeys: Base64[],
): Promise<Bytes> {
  const findings = examine(evidence, trustedKeys);
  if (findings.obstacle) throw uncheckable(findings.obstacle);
  if (!findings.isComplete || findings.terms.fileHash !== hashFile(original)) {
    throw new ApiError(
      422,
      'signatures_invalid',
      'These signatures don’t match the document that was sent.',
    );
  }

  const document = await loadPdf(original);
  const faces = embedFaces(document);
  freeze(document, findings.terms.fields);
  stampFields(document, faces, findings);
  addSignaturePage(document, faces, findings);
  addCertificate(document, faces, findings);
  attachInputs(document, original, encodeEvidence(evidence));

  const options = { updateFieldAppearances: false, objectsPerTick: ParseSpeeds.Fast };
  return (await document.save({ ...options, useObjectStreams: false })) as Bytes;
}
