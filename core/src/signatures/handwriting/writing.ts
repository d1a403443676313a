import * as z from 'zod';
import { ApiError } from '../../api/errors';
import type { Size } from '../formats/fields';
import { inkSchema, type Ink } from './ink';

/** Windows-1252: all that PDF's built-in faces can show. */
const BUILT_IN_LETTERS = /^[ -~\u00a0-\u00ff€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]*$/;

export const needsLettering = (text: string): boolean => !BUILT_IN_LETTERS.test(text);

/**
 * Text bound for the PDF. In other scripts it carries the outlines that the writer's own device
 * shaped, so that the builder needs no fonts and gives the same bytes everywhere.
 */
export interface Writing {
  text: string;
  ink?: Ink;
}

export const writingSchema = (maxLength: number): z.ZodType<Writing> =>
  z
    .object({ text: z.string().min(1).max(maxLength), ink: inkSchema.optional() })
    .refine(({ text, ink }) => needsLettering(text) === (ink !== undefined));

export interface LetteringOrder {
  text: string;
  face: 'plain' | 'script';
  /** In points. With it, the text is broken into the lines that suit a box of this size. */
  box?: Size;
}

/** Null when the text leaves no mark. */
export type Letterer = (order: LetteringOrder) => Promise<Ink | null>;

export function requireInk(ink: Ink | null): Ink {
  if (!ink)
    throw new ApiError(
      422,
      'unwritable',
      'That text can’t be put on the page. Use letters or digits.',
    );
  return ink;
}

export async function write(letter: Letterer, text: string, box?: Size): Promise<Writing> {
  if (!needsLettering(text)) return { text };
  return { text, ink: requireInk(await letter({ text, face: 'plain', box })) };
}
