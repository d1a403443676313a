// In Zod Mini, since the portal's first script has them.
import * as z from 'zod/mini';
import { count, id } from './miniFields';

const VARIANT = '[a-z][a-z0-9-]{0,31}';
const LATER_REVISION = '[.]([2-9]|[1-9][0-9]{1,8})';

const whole = (pattern: string): z.ZodMiniString<string> =>
  z.string().check(z.regex(new RegExp(`^${pattern}$`)));

export const variant = whole(`(?!original$)${VARIANT}`);

export const renditionAddress = z.object({
  id,
  rendition: whole(`${VARIANT}(${LATER_REVISION})?`),
});

export const storedPictures = z.record(z.string(), z.object({ revision: count, sizeBytes: count }));
