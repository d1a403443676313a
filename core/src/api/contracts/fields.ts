// The rules of miniFields, with the chained methods of full Zod.
import * as z from 'zod';
import * as mini from './miniFields';

export const id = new z.ZodUUID(mini.id.def);
export const time = new z.ZodNumberFormat(mini.time.def);
export const count = new z.ZodNumberFormat(mini.count.def);
export const email = new z.ZodString(mini.email.def);
export const shortText = new z.ZodString(mini.shortText.def);
export const { done, formId, recordOf } = mini;

export const bytes = (maxBytes: number): z.ZodBase64 => new z.ZodBase64(mini.bytes(maxBytes).def);

export const ciphertext = (maxBytes: number): z.ZodString =>
  new z.ZodString(mini.ciphertext(maxBytes).def);

export const plainLine = (maxLength: number): z.ZodString =>
  new z.ZodString(mini.plainLine(maxLength).def);

/** Paragraphs, as typed or pasted from anywhere. */
export const plainText = (maxLength: number): z.ZodString =>
  z
    .string()
    .overwrite((text) =>
      text
        .split(/\r\n|[\n\r\v\u2028\u2029]/)
        .map((line) =>
          line
            .normalize('NFC')
            .replace(/\p{Cc}/gu, ' ')
            .trim(),
        )
        .join('\n'),
    )
    .trim()
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en')} characters.`);

export const wrappedKeyBytes = bytes(mini.MAX_KEY_BYTES);
export const recordBytes = bytes(mini.MAX_RECORD_BYTES);
export const storedKey = ciphertext(mini.MAX_KEY_BYTES);
export const storedRecord = ciphertext(mini.MAX_RECORD_BYTES);

/** In a create: replaces what an earlier call made under this id, or fails with `already_used`. */
export const replace = z.boolean().optional();

export const byId = z.object({ id });
