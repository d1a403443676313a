import { equalBytes } from '@noble/curves/utils.js';
import { bytesToText, type Base64, type Bytes } from '../../bytes';
import { evidenceSchema, examine, type Evidence, type Findings } from '../formats/evidence';
import { EVIDENCE_ATTACHMENT, ORIGINAL_ATTACHMENT } from './attachments';
import { buildSignedPdf } from './buildSignedPdf';
import { loadPdf } from './loadPdf';

export type Verdict =
  /** Byte for byte what was signed. */
  | { outcome: 'genuine'; findings: Findings }
  /** The signatures inside are real, but the file has been changed since. */
  | { outcome: 'altered'; findings: Findings; asSigned: Bytes }
  /** It claims signatures that do not hold, or that another service vouched for. */
  | { outcome: 'unproven' }
  /** It holds no signatures of ours, or is no PDF that we can read. */
  | { outcome: 'unsigned' };

async function readAttachments(file: Bytes): Promise<Map<string, Bytes>> {
  const attachments = (await loadPdf(file)).getAttachments();
  return new Map(attachments.map(({ name, data }) => [name, data as Bytes]));
}

/** Builds the PDF again from the inputs that it carries, and compares the two. */
export async function verifySignedPdf(file: Bytes, trustedKeys: Base64[]): Promise<Verdict> {
  const attachments = await readAttachments(file).catch(() => undefined);
  const original = attachments?.get(ORIGINAL_ATTACHMENT);
  const attached = attachments?.get(EVIDENCE_ATTACHMENT);
  if (!original || !attached) return { outcome: 'unsigned' };

  try {
    const evidence: Evidence = evidenceSchema.parse(JSON.parse(bytesToText(attached)));
    const asSigned = await buildSignedPdf(original, evidence, trustedKeys);
    const findings = examine(evidence, trustedKeys);
    return equalBytes(file, asSigned)
      ? { outcome: 'genuine', findings }
      : { outcome: 'altered', findings, asSigned };
  } catch {
    return { outcome: 'unproven' };
  }
}
