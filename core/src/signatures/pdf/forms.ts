import {
  AcroFieldFlags,
  PDFDict,
  PDFName,
  type PDFAcroField,
  type PDFDocument,
} from '@cantoo/pdf-lib';
import type { Field } from '../formats/fields';
import { annotationsOf, disarm, uncover } from './annotations';

const name = PDFName.of;

export const formFields = ({ catalog }: PDFDocument): PDFAcroField[] =>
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

/**
 * Leaves the document looking as the signers saw it, with no way to change that afterwards: its form
 * is locked, and its scripts, its second (XFA) form and its earlier seals are gone.
 */
export function freeze(document: PDFDocument, fields: Field[], replacing: Field[]): void {
  const { catalog } = document;
  document.getPages().forEach((page, index) => {
    const isHere = (field: Field): boolean => field.page === index;
    uncover(page, fields.filter(isHere), replacing.filter(isHere));
    annotationsOf(page).forEach(disarm);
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
