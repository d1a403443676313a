import { PDFDict, PDFHexString, PDFName, PDFString, type PDFDocument } from '@cantoo/pdf-lib';
import type { Bytes } from '../../bytes';
import { PDF_TYPE } from '../formats/document';

export const ORIGINAL_ATTACHMENT = 'original.pdf';
export const EVIDENCE_ATTACHMENT = 'glassine-evidence.json';

/**
 * Attaches what the signed PDF is built from, uncompressed. The library's own `attach` deflates,
 * which takes seconds on a large PDF and saves next to nothing.
 */
export function attachInputs(document: PDFDocument, original: Bytes, evidence: Bytes): void {
  const { catalog, context } = document;
  // A name tree must be in the order of its names.
  const files = [
    [EVIDENCE_ATTACHMENT, evidence, 'application/json', 'The terms, answers and receipts'],
    [ORIGINAL_ATTACHMENT, original, PDF_TYPE, 'The document as it was sent'],
  ] as const;

  const entries = files.flatMap(([name, bytes, mimeType, description]) => {
    const facts = { Type: 'EmbeddedFile', Subtype: mimeType, Params: { Size: bytes.length } };
    const file = context.obj({
      Type: 'Filespec',
      F: PDFString.of(name),
      UF: PDFHexString.fromText(name),
      Desc: PDFString.of(description),
      EF: { F: context.register(context.stream(bytes, facts)) },
    });
    return [PDFString.of(name), context.register(file)];
  });

  const names = catalog.lookupMaybe(PDFName.of('Names'), PDFDict) ?? context.obj({});
  names.set(PDFName.of('EmbeddedFiles'), context.obj({ Names: entries }));
  catalog.set(PDFName.of('Names'), names);
}
