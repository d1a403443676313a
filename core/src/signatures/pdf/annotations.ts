import {
  AnnotationFlags,
  drawObject,
  PDFArray,
  PDFBool,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFRef,
  PDFStream,
  type PDFPage,
} from '@cantoo/pdf-lib';
import { overlap, replacesBox, type Box, type Field } from '../formats/fields';
import { transformed } from './marks';
import { addResource, paintOn } from './pageContent';
import { toFractions, viewOf, type Matrix } from './pageView';

// Annotations are what lies over a page: a form's boxes, links, and marks made in a PDF viewer.

const name = PDFName.of;
const UNSEEN = AnnotationFlags.Hidden | AnnotationFlags.NoView;
const LINK_ACTIONS: unknown[] = [name('URI'), name('GoTo')];

export const annotationsOf = (page: PDFPage): PDFDict[] =>
  (page.node.Annots()?.asArray() ?? [])
    .map((entry) => page.doc.context.lookup(entry))
    .filter((annotation) => annotation instanceof PDFDict);

/** Leaves links, and no script or button that could change the document. */
export function disarm(annotation: PDFDict): void {
  const action = annotation.lookup(name('A'));
  const isLink = action instanceof PDFDict && LINK_ACTIONS.includes(action.lookup(name('S')));
  if (isLink) action.delete(name('Next'));
  else annotation.delete(name('A'));
  annotation.delete(name('AA'));
}

function numbersIn(dictionary: PDFDict, key: string): number[] {
  const array = dictionary.lookup(name(key));
  if (!(array instanceof PDFArray)) return [];
  const entries = array.asArray().map((entry) => dictionary.context.lookup(entry));
  return entries.filter((entry) => entry instanceof PDFNumber).map((entry) => entry.asNumber());
}

const isWidget = (annotation: PDFDict): boolean =>
  annotation.lookup(name('Subtype')) === name('Widget');

function isBlank(widget: PDFDict): boolean {
  const parent = widget.lookup(name('Parent'));
  const value = widget.lookup(name('V')) ?? (parent instanceof PDFDict && parent.lookup(name('V')));
  return !value || /^(\(\)|<(feff)?>|\/Off)$/i.test(value.toString());
}

/** So that a program that reads the form does not find the old value. One shown elsewhere too stays. */
function clearValue(widget: PDFDict): void {
  const parent = widget.lookup(name('Parent'));
  const siblings = parent instanceof PDFDict && parent.lookup(name('Kids'));
  widget.delete(name('V'));
  if (parent instanceof PDFDict && siblings instanceof PDFArray && siblings.size() === 1)
    parent.delete(name('V'));
}

/** The picture that readers show for it, unless they draw one of their own. */
function appearanceOf({ doc }: PDFPage, annotation: PDFDict): PDFRef | undefined {
  const isRedrawn = doc.catalog.AcroForm()?.lookup(name('NeedAppearances')) === PDFBool.True;
  const appearances = annotation.lookup(name('AP'));
  if (!(appearances instanceof PDFDict) || (isWidget(annotation) && isRedrawn)) return undefined;
  const [normal, state] = [appearances.lookup(name('N')), annotation.lookup(name('AS'))];
  const hasStates = normal instanceof PDFDict && state instanceof PDFName;
  const shown = hasStates ? normal.get(state) : appearances.get(name('N'));
  return shown instanceof PDFRef ? shown : undefined;
}

function stretch(from: number[], to: number[]): [scale: number, shift: number] {
  const scale = (Math.max(...to) - Math.min(...to)) / (Math.max(...from) - Math.min(...from));
  return [scale, Math.min(...to) - scale * Math.min(...from)];
}

/** Readers turn a picture by its own matrix, then stretch its bounds to the annotation's. */
function placing(picture: PDFDict, [left = 0, bottom = 0, right = 0, top = 0]: number[]): Matrix {
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = numbersIn(picture, 'Matrix');
  const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = numbersIn(picture, 'BBox');
  const atCorners = (measure: (x: number, y: number) => number): number[] =>
    [x1, x2].flatMap((x) => [measure(x, y1), measure(x, y2)]);
  const across = atCorners((x, y) => a * x + c * y + e);
  const up = atCorners((x, y) => b * x + d * y + f);
  const [[wider, x], [taller, y]] = [stretch(across, [left, right]), stretch(up, [bottom, top])];
  return [wider, 0, 0, taller, x, y];
}

/** Draws it into the page itself. False if it has no picture to draw. */
function flatten(page: PDFPage, annotation: PDFDict): boolean {
  const ref = appearanceOf(page, annotation);
  const picture = page.doc.context.lookup(ref);
  if (!ref || !(picture instanceof PDFStream)) return false;
  const matrix = placing(picture.dict, numbersIn(annotation, 'Rect'));
  if (!matrix.every(Number.isFinite)) return false;
  picture.dict.set(name('Subtype'), name('Form'));
  paintOn(page, transformed(matrix, [drawObject(addResource(page, 'XObject', ref))]));
  return true;
}

/** Where it lies, in the fractions that fields are measured in. Undefined if it is not shown. */
export function shownBox(page: PDFPage, annotation: PDFDict): Box | undefined {
  const [flags, edges] = [annotation.lookup(name('F')), numbersIn(annotation, 'Rect')];
  const isUnseen = flags instanceof PDFNumber && (flags.asNumber() & UNSEEN) !== 0;
  if (isUnseen || edges.length !== 4) return undefined;
  return toFractions(viewOf(page), page.doc.context.obj(edges));
}

/**
 * Signers saw their answers on top. So whatever would cover one, such as a white patch over old
 * wording, goes into the page beneath it, and a form's box is hidden if it is empty or replaced.
 */
export function uncover(page: PDFPage, fields: Field[], replacing: Field[]): void {
  for (const annotation of annotationsOf(page)) {
    const box = shownBox(page, annotation);
    if (!box || !fields.some((field) => overlap(field, box))) continue;
    const isReplaced = isWidget(annotation) && replacing.some((field) => replacesBox(field, box));
    if (isReplaced) clearValue(annotation);
    if (isReplaced || (isWidget(annotation) && isBlank(annotation)) || flatten(page, annotation)) {
      annotation.set(name('F'), PDFNumber.of(AnnotationFlags.Hidden));
    }
  }
}
