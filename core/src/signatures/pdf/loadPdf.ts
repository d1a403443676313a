import { ParseSpeeds, PDFDict, PDFDocument, PDFName, PDFNumber } from '@cantoo/pdf-lib';
import type { Bytes } from '../../bytes';
import { unsignable } from '../refusals';
import { finishDecrypting } from './finishDecrypting';

const MAY_MODIFY = 1 << 3;

const OPTIONS = {
  // The library would otherwise write the time of day into the file.
  updateMetadata: false,
  parseSpeed: ParseSpeeds.Fast,
};

/** Opens a PDF for changing, as long as it asks for no password and its author allows changes. */
export async function loadPdf(bytes: Bytes): Promise<PDFDocument> {
  const plain = await PDFDocument.load(bytes, { ...OPTIONS, ignoreEncryption: true });
  if (!plain.isEncrypted) return plain;

  const decrypted = await PDFDocument.load(bytes, { ...OPTIONS, password: '' }).catch(() => {
    throw unsignable('pdf_needs_password');
  });
  const encryption = plain.context.lookup(plain.context.trailerInfo.Encrypt, PDFDict);
  const permissions = encryption.lookup(PDFName.of('P'), PDFNumber).asNumber();
  if (!(permissions & MAY_MODIFY)) throw unsignable('pdf_forbids_changes');
  finishDecrypting(decrypted.context, plain.context);
  return decrypted;
}
