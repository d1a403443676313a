import * as z from 'zod';
import { clamp } from '../../clamp';
import {
  MAX_LABEL_LENGTH,
  MAX_PAGES,
  MAX_TEXT_LENGTH,
  PREFILL_SEAT,
} from '../../rules/signatureLimits';
import type { Point } from '../handwriting/ink';

export const FIELD_KINDS = ['signature', 'initials', 'name', 'date', 'text', 'checkbox'] as const;
export type FieldKind = (typeof FIELD_KINDS)[number];

export const PREFILL_FORMATS = ['text', 'date', 'amount'] as const;
export type PrefillFormat = (typeof PREFILL_FORMATS)[number];

const fraction = z.number().min(0).max(1);

/** Measured in fractions of the page as a reader sees it: cropped, turned, from the top left. */
export const fieldSchema = z.object({
  id: z.uuid(),
  kind: z.enum(FIELD_KINDS),
  seat: z.int().min(0).max(PREFILL_SEAT),
  page: z.int().min(0).lt(MAX_PAGES),
  x: fraction,
  y: fraction,
  width: fraction.positive(),
  height: fraction.positive(),
  required: z.boolean(),
  /** What a text field or a checkbox asks for. */
  label: z.string().max(MAX_LABEL_LENGTH).optional(),
  /** How a text field is asked for, when it is the sender who fills it in. */
  format: z.enum(PREFILL_FORMATS).optional(),
  /** What it starts with, from the PDF's own box. Any text ticks a checkbox. */
  initial: z.string().max(MAX_TEXT_LENGTH).optional(),
  /** Ticking a checkbox clears the others of its group. */
  group: z.int().optional(),
});

export type Field = z.infer<typeof fieldSchema>;

export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  x: number;
  y: number;
}

/** A place on a page, in fractions, with that page's size in points. */
export interface Spot {
  page: number;
  x: number;
  y: number;
  pageSize: Size;
}

const USUAL_POINTS: Record<FieldKind, Size> = {
  signature: { width: 190, height: 54 },
  initials: { width: 64, height: 40 },
  name: { width: 190, height: 26 },
  date: { width: 110, height: 26 },
  text: { width: 190, height: 26 },
  checkbox: { width: 20, height: 20 },
};

const SMALLEST_POINTS = 10;
const GAP = 0.012;

export const toPoints = ({ x, y, width, height }: Box, page: Size): Box => ({
  x: x * page.width,
  y: y * page.height,
  width: width * page.width,
  height: height * page.height,
});

export function moveBox<B extends Box>(box: B, right: number, down: number): B {
  const x = clamp(box.x + right, 0, 1 - box.width);
  return { ...box, x, y: clamp(box.y + down, 0, 1 - box.height) };
}

export function resizeBox<B extends Box>(box: B, wider: number, taller: number, page: Size): B {
  const width = clamp(box.width + wider, SMALLEST_POINTS / page.width, 1 - box.x);
  const height = clamp(box.height + taller, SMALLEST_POINTS / page.height, 1 - box.y);
  return { ...box, width, height };
}

export const overlap = (a: Box, b: Box): boolean =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

/**
 * Whether the field takes the place of this box of the PDF's own form. Words replace a line that
 * they lie on, but nothing small replaces a large box, which may hold the contract's wording.
 */
export function replacesBox(field: Field, box: Box): boolean {
  const across = Math.min(field.x + field.width, box.x + box.width) - Math.max(field.x, box.x);
  const down = Math.min(field.y + field.height, box.y + box.height) - Math.max(field.y, box.y);
  const isWords = field.kind === 'text' || fillsItself(field.kind);
  const width = isWords ? Math.min(field.width, box.width) : box.width;
  return across > width / 2 && down > box.height / 2;
}

/** The box whose edge is nearest to a point or, of those that hold it, whose middle is. */
export function nearestBox<B extends Box>(boxes: B[], point: Point): B | undefined {
  const distances = boxes.map((box) => {
    const across = Math.abs(point.x - box.x - box.width / 2);
    const down = Math.abs(point.y - box.y - box.height / 2);
    const toEdge = Math.hypot(
      Math.max(across - box.width / 2, 0),
      Math.max(down - box.height / 2, 0),
    );
    return { box, toEdge, toMiddle: Math.hypot(across, down) };
  });
  return distances.sort((a, b) => a.toEdge - b.toEdge || a.toMiddle - b.toMiddle)[0]?.box;
}

/** A new field around the spot, or under the fields that are already there. */
export function placeField(
  { id, kind, seat }: Pick<Field, 'id' | 'kind' | 'seat'>,
  { page, x, y, pageSize }: Spot,
  others: Field[],
): Field {
  const width = Math.min(USUAL_POINTS[kind].width / pageSize.width, 1);
  const height = Math.min(USUAL_POINTS[kind].height / pageSize.height, 1);
  const centred = moveBox({ x, y, width, height }, -width / 2, -height / 2);
  const box = others
    .filter((other) => other.page === page)
    .sort((a, b) => a.y - b.y)
    .reduce(
      (free, other) =>
        overlap(free, other) ? moveBox(free, 0, other.y + other.height + GAP - free.y) : free,
      centred,
    );
  return { id, kind, seat, page, ...box, required: kind !== 'checkbox' };
}

/** One signer's fields, in the order that they are led through them. */
export function fieldsOfSeat(fields: Field[], signerSeat: number): Field[] {
  return fields
    .filter((field) => field.seat === signerSeat)
    .sort((a, b) => a.page - b.page || a.y - b.y || a.x - b.x);
}

/** The name comes with the signature and the date from the receipt, so neither can be left out. */
export const fillsItself = (kind: FieldKind): boolean => kind === 'name' || kind === 'date';
