import {
  AcroFieldFlags,
  AnnotationFlags,
  PDFArray,
  PDFDict,
  PDFName,
  PDFNumber,
  type PDFAcroField,
  type PDFDocument,
  type PDFPage,
} from '@cantoo/pdf-lib';
import { overlap, type Field } from '../fields';
import { toFractions, viewOf } from './pageView';

const name = PDFName.of;

const formFields = ({ catalog }: PDFDocument): PDFAcroField[] =>
  catalog
    .getAcroForm()
    ?.getAllFields()
    .map(([field]) => field) ?? [];

const isSeal = (field: PDFAcroField): boolean =>
  field.getInheritableAttribute(name('FT')) === name('Sig') && field.V() instanceof PDFDict;

/** A digital signature covers exact bytes, so it cannot outlive a change to the file. */
export const hasSeal = (document: PDFDocument): boolean => formFields(document).some(isSeal);

function removeEntries(dictionary: PDFDict | undefined, ...keys: string[]): void {
  for (const key of keys) dictionary?.delete(name(key));
}

function isBlank(widget: PDFDict): boolean {
  const value =
    widget.lookup(name('V')) ?? widget.lookupMaybe(name('Parent'), PDFDict)?.lookup(name('V'));
  return value === undefined || /^(\(\)|<(feff)?>|\/Off)$/i.test(value.toString());
}

/** A form's boxes lie over the page, where an empty one would cover the answer placed on it. */
function hideBlankWidgets(page: PDFPage, fields: Field[]): void {
  for (const entry of page.node.Annots()?.asArray() ?? []) {
    const widget = page.doc.context.lookup(entry);
    if (!(widget instanceof PDFDict) || widget.lookup(name('Subtype')) !== name('Widget')) continue;
    const box = toFractions(viewOf(page), widget.lookup(name('Rect'), PDFArray));
    if (isBlank(widget) && fields.some((field) => overlap(field, box))) {
      widget.set(name('F'), PDFNumber.of(AnnotationFlags.Hidden));
    }
  }
}

/**
 * Leaves the document looking as the signers saw it, with no way to change that afterwards: its form
 * is locked, and its scripts, its second (XFA) form and its earlier seals are gone.
 */
export function freeze(document: PDFDocument, fields: Field[]): void {
  const { catalog } = document;
  document.getPages().forEach((page, index) => {
    hideBlankWidgets(
      page,
      fields.filter((field) => field.page === index),
    );
    removeEntries(page.node, 'AA');
  });
  for (const field of formFields(document)) {
    field.setFlag(AcroFieldFlags.ReadOnly);
    removeEntries(field.dict, 'AA', ...(isSeal(field) ? ['V'] : []));
  }
  removeEntries(catalog.AcroForm(), 'XFA', 'SigFlags');
  removeEntries(catalog, 'Perms', 'DSS', 'OpenAction', 'AA', 'AF', 'Collection');
  // Its own attachments stay inside the original, which is attached whole.
  removeEntries(catalog.lookupMaybe(name('Names'), PDFDict), 'JavaScript', 'EmbeddedFiles');
}
