import { PDFBool, PDFInvalidObject, PDFName, type PDFDocument } from '@cantoo/pdf-lib';
import { isApiError } from '../../api/errors';
import { bytesToText, type Bytes } from '../../bytes';
import { MAX_PAGES } from '../../rules/signatureLimits';
import { unsignable } from '../refusals';
import { formFields, freeze, hasSeal } from './forms';
import { loadPdf } from './loadPdf';
import { addSheet, embedFaces, openSheet } from './sheet';

/** Some programs pad a file after its end mark. */
const TAIL_BYTES = 64 * 1024;

export interface PdfFacts {
  pageCount: number;
  hasSeal: boolean;
  hasForm: boolean;
}

const isCutShort = (bytes: Bytes): boolean =>
  !bytesToText(bytes.subarray(-TAIL_BYTES)).includes('%%EOF');

/** Goes through the builder's steps with nothing to draw, so that a fault shows before anyone signs. */
function rehearse(document: PDFDocument): void {
  const faces = embedFaces(document);
  freeze(document, [], []);
  for (const page of document.getPages()) {
    const sheet = openSheet(page, faces);
    sheet.paint([]);
    const streams = page.node.normalizedEntries().Contents?.asArray() ?? [];
    const isUnreadable = streams.some(
      (stream) => document.context.lookup(stream) instanceof PDFInvalidObject,
    );
    if (isUnreadable || sheet.width * sheet.height === 0) throw unsignable('pdf_damaged');
  }
  addSheet(document, faces);
}

async function readFacts(bytes: Bytes): Promise<PdfFacts> {
  if (isCutShort(bytes)) throw unsignable('pdf_damaged');
  const document = await loadPdf(bytes);
  const { catalog } = document;
  const pageCount = document.getPageCount();
  if (pageCount === 0 || pageCount !== catalog.Pages().Count().asNumber())
    throw unsignable('pdf_damaged');
  if (pageCount > MAX_PAGES) throw unsignable('pdf_too_long');
  if (catalog.lookup(PDFName.of('NeedsRendering')) === PDFBool.True)
    throw unsignable('pdf_dynamic_form');

  const facts = { pageCount, hasSeal: hasSeal(document), hasForm: formFields(document).length > 0 };
  rehearse(document);
  return facts;
}

/** Throws an `ApiError` that says why, if the PDF cannot be signed. */
export function inspectPdf(bytes: Bytes): Promise<PdfFacts> {
  return readFacts(bytes).catch((error: unknown) => {
    throw isApiError(error) ? error : unsignable('pdf_damaged');
  });
}
