import { ParseSpeeds, PDFNull, PDFRef, type PDFDocument } from '@cantoo/pdf-lib';
import { ApiError } from '../../api/errors';
import { textToBytes, type Base64, type Bytes } from '../../bytes';
import { evidenceSchema, examine, uncheckable, type Evidence } from '../formats/evidence';
import { hashFile, hashTerms } from '../formats/hashes';
import { placeAnswers, type Signed } from '../formats/placedAnswers';
import { decodeTerms, replacingFields, type Terms } from '../formats/terms';
import { attachInputs } from './attachments';
import { addCertificate } from './certificate';
import { freeze } from './forms';
import { addInPersonCertificate, markProvisional } from './inPersonCertificate';
import { loadPdf } from './loadPdf';
import { embedFaces, type Faces } from './sheet';
import { addSignaturePage } from './signaturePage';
import { stampFields } from './stampFields';

/** Far above any real file. One that numbers its objects more sparsely keeps its gaps. */
const MOST_GAPS = 100_000;

/** One spelling, in whatever order the evidence arrived. */
function encodeEvidence(evidence: Evidence): Bytes {
  const submissions = [...evidence.submissions].sort((a, b) => a.seat - b.seat);
  return textToBytes(JSON.stringify(evidenceSchema.parse({ ...evidence, submissions })));
}

/**
 * The library leaves unused object numbers out of the file's index. Poppler takes that for damage,
 * and rebuilds the index from what it finds, which includes the attached original's objects.
 */
async function fillGaps(document: PDFDocument): Promise<void> {
  await document.flush();
  const { context } = document;
  const used = new Set(context.enumerateIndirectObjects().map(([ref]) => ref.objectNumber));
  if (context.largestObjectNumber - used.size > MOST_GAPS) return;
  for (let number = 1; number <= context.largestObjectNumber; number++) {
    if (!used.has(number)) context.assign(PDFRef.of(number), PDFNull);
  }
}

async function withAnswers(
  original: Bytes,
  terms: Terms,
  signed: Signed[],
): Promise<[PDFDocument, Faces]> {
  const document = await loadPdf(original);
  const faces = embedFaces(document);
  freeze(document, terms.fields, replacingFields(terms));
  stampFields(document, faces, placeAnswers(terms, signed));
  addSignaturePage(document, faces, terms, signed);
  return [document, faces];
}

async function save(document: PDFDocument, { version }: Terms): Promise<Bytes> {
  if (version > 1) await fillGaps(document);
  const options = { updateFieldAppearances: false, objectsPerTick: ParseSpeeds.Fast };
  return (await document.save({ ...options, useObjectStreams: false })) as Bytes;
}

/**
 * Checks the hashes and the receipts, then builds the signed PDF. The same inputs give the same
 * bytes on every device, and verification depends on that: see the golden tests before any change.
 */
export async function buildSignedPdf(
  original: Bytes,
  evidence: Evidence,
  trustedKeys: Base64[],
): Promise<Bytes> {
  const findings = examine(evidence, trustedKeys);
  const { terms, signatures } = findings;
  const [first] = signatures;
  if (findings.obstacle) throw uncheckable(findings.obstacle);
  if (!first || !findings.isComplete || terms.fileHash !== hashFile(original)) {
    throw new ApiError(
      422,
      'signatures_invalid',
      'These signatures don’t match the document that was sent.',
    );
  }

  const [document, faces] = await withAnswers(original, terms, signatures);
  if (terms.inPerson)
    await addInPersonCertificate(document, faces, terms, signatures, first.statement);
  else addCertificate(document, faces, findings);
  attachInputs(document, original, encodeEvidence(evidence));
  return save(document, terms);
}

/** A copy of what was signed in person, for the time until the server has given its receipts. */
export async function buildProvisionalPdf(
  original: Bytes,
  termsText: string,
  signed: Signed[],
  senderEmail: string,
): Promise<Bytes> {
  const terms = decodeTerms(termsText);
  const [document, faces] = await withAnswers(original, terms, signed);
  const sender = { senderEmail, documentHash: hashTerms(termsText) };
  await addInPersonCertificate(document, faces, terms, signed, sender);
  markProvisional(document, faces);
  attachInputs(
    document,
    original,
    encodeEvidence({ version: 1, terms: termsText, submissions: [] }),
  );
  return save(document, terms);
}
