import {
  AcroFieldFlags,
  PDFAcroCheckBox,
  PDFAcroChoice,
  PDFAcroRadioButton,
  PDFAcroSignature,
  PDFAcroTerminal,
  PDFAcroText,
  PDFName,
  type PDFDict,
  type PDFDocument,
  type PDFWidgetAnnotation,
} from '@cantoo/pdf-lib';
import { plainLine } from '../../api/contracts/fields';
import type { Bytes } from '../../bytes';
import { clamp } from '../../clamp';
import { MAX_TEXT_LENGTH } from '../../rules/signatureLimits';
import type { Box, Field } from '../formats/fields';
import { cutToLabel } from '../labels';
import { annotationsOf, shownBox } from './annotations';
import { formFields } from './forms';
import { loadPdf } from './loadPdf';

/** A box of the PDF's own form, as the field that would take its place. */
export type FormBox = Omit<Field, 'id' | 'seat'>;

type Meaning = Omit<FormBox, 'page' | keyof Box>;

/** Names that a program made up, such as "f1_02[0]" or "Text12". */
const MADE_UP =
  /\[\d+\]|^(text|check ?box|radio ?button|choice|group|signature|untitled|field)?( ?field)?[ _]*\d*$/i;

const tidy = (text = ''): string => plainLine(Infinity).parse(text);

/** A checkbox's own name, like "gdpr", or an option's number says less than the words beside it. */
function labelOf(field: PDFAcroTerminal, option?: string): string | undefined {
  const tip = field.dict.lookup(PDFName.of('TU')) as { decodeText?(): string } | undefined;
  const ownName = field instanceof PDFAcroCheckBox ? undefined : field.getPartialName();
  const name = [tip?.decodeText?.(), ownName].map(tidy).find((each) => !MADE_UP.test(each));
  if (!name || (option !== undefined && MADE_UP.test(option))) return undefined;
  return cutToLabel(tidy((option ? `${name}: ${option}` : name).replaceAll('_', ' ')));
}

function shownChoice(field: PDFAcroChoice): string {
  const options = field.getOptions();
  return field
    .getValues()
    .map(
      (value) =>
        options.find((each) => each.value.decodeText() === value.decodeText())?.display ?? value,
    )
    .map((value) => value.decodeText())
    .join(', ');
}

function meaningOf(
  field: PDFAcroTerminal,
  widget: PDFWidgetAnnotation,
  index: number,
): Meaning | null {
  const required = field.hasFlag(AcroFieldFlags.Required);
  if (field instanceof PDFAcroSignature)
    return field.V() ? null : { kind: 'signature', required: true, label: labelOf(field) };

  if (field instanceof PDFAcroText || field instanceof PDFAcroChoice) {
    const value = tidy(
      field instanceof PDFAcroText ? field.getValue()?.decodeText() : shownChoice(field),
    );
    // Longer wording is the document's own, and no field could hold it.
    if (value.length > MAX_TEXT_LENGTH) return null;
    return { kind: 'text', required, label: labelOf(field), initial: value || undefined };
  }

  const on = widget.getOnValue();
  const initial = on && widget.getAppearanceState() === on ? 'ticked' : undefined;
  if (field instanceof PDFAcroCheckBox)
    return { kind: 'checkbox', required, label: labelOf(field), initial };
  if (!(field instanceof PDFAcroRadioButton)) return null;
  const option = (field.getExportValues()?.[index] ?? on)?.decodeText();
  return {
    kind: 'checkbox',
    required: false,
    label: labelOf(field, option),
    initial,
    group: field.ref.objectNumber,
  };
}

function meaningsIn(document: PDFDocument): Map<PDFDict, Meaning | null> {
  const meanings = new Map<PDFDict, Meaning | null>();
  for (const field of formFields(document)) {
    try {
      if (!(field instanceof PDFAcroTerminal) || field.hasFlag(AcroFieldFlags.ReadOnly)) continue;
      field
        .getWidgets()
        .forEach((widget, index) => meanings.set(widget.dict, meaningOf(field, widget, index)));
    } catch {
      // The library throws on an entry of the wrong type. Such a box stays as it is.
    }
  }
  return meanings;
}

/** The part of it that is on the page, if any is. */
function onPage(box: Box): Box | undefined {
  const [x, y] = [clamp(box.x, 0, 1), clamp(box.y, 0, 1)];
  const [width, height] = [Math.min(box.x + box.width, 1) - x, Math.min(box.y + box.height, 1) - y];
  return width > 0 && height > 0 ? { x, y, width, height } : undefined;
}

/** The boxes that a person could fill in, page by page. */
export async function readFormBoxes(bytes: Bytes): Promise<FormBox[]> {
  const document = await loadPdf(bytes);
  const meanings = meaningsIn(document);
  return document.getPages().flatMap((sheet, page) =>
    annotationsOf(sheet).flatMap((annotation) => {
      const meaning = meanings.get(annotation);
      const shown = meaning && shownBox(sheet, annotation);
      const box = shown && onPage(shown);
      return meaning && box ? [{ ...meaning, page, ...box }] : [];
    }),
  );
}
