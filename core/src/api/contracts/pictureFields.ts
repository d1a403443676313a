// In Zod Mini, since the portal's first script has them.
import * as z from 'zod/mini';
import { count, id, recordOf, shortText } from './miniFields';

export const MAX_VARIANTS = 8;

const VARIANT = '[a-z][a-z0-9-]{0,31}';
const LATER_REVISION = '[.]([2-9]|[1-9][0-9]{1,8})';

const whole = (pattern: string): z.ZodMiniString<string> =>
  z.string().check(z.regex(new RegExp(`^${pattern}$`)));

export const variant = whole(`(?!original$)${VARIANT}`);

export const renditionAddress = z.object({
  id,
  rendition: whole(`${VARIANT}(${LATER_REVISION})?`),
});

export const storedPictures = recordOf(
  shortText,
  z.object({ revision: count, sizeBytes: count, isMarked: z.optional(z.boolean()) }),
  MAX_VARIANTS,
);
