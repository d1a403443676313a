import * as z from 'zod';

/** Lower case only: PostgreSQL would fold any other, and ciphertext is bound to the exact id. */
export const id = z.uuid().lowercase();

/** Milliseconds since 1970, up to the year 9999. */
export const time = z.int().min(0).max(253_402_300_799_999);

export const count = z.int().min(0);

/** Base64 of at most this many bytes. */
export const bytes = (maxBytes: number): z.ZodBase64 => z.base64().max(Math.ceil(maxBytes / 3) * 4);

export const wrappedKeyBytes = bytes(512);

/** Room for a 255-character name in any script, and the rest of an item's record. */
export const recordBytes = bytes(6 * 1024);

const INVALID_EMAIL = 'Enter an email address like name@example.com.';

/** Case, surrounding spaces and the invisible marks that contact cards add make no difference. */
export const email = z
  .string()
  .overwrite((text) => text.normalize('NFKC').replace(/\p{Cf}/gu, ''))
  .trim()
  .toLowerCase()
  .overwrite((text) => text.replace(/ ?([@.]) ?/g, '$1'))
  .max(254, { error: INVALID_EMAIL, abort: true })
  .regex(
    /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+@([\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u,
    INVALID_EMAIL,
  );

/** A line that the server may read, such as a display name. */
export const plainLine = (maxLength: number): z.ZodString =>
  z
    .string()
    .overwrite((text) => text.normalize('NFC').replace(/[\s\p{Cc}]+/gu, ' '))
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`);

export const byId = z.object({ id });

export const done = z.object({});
