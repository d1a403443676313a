// In Zod Mini, like every schema in the portal's first script, which has no room for full Zod.
import * as z from 'zod/mini';

/** Lower case only: PostgreSQL would fold any other, and ciphertext is bound to the exact id. */
export const id = z.uuid().check(z.lowercase());

/** The same at every press of one form, so that a call which mails does so once. */
export const formId = z.optional(id);

/** Milliseconds since 1970, up to the year 9999. */
export const time = z.int().check(z.gte(0), z.lte(253_402_300_799_999));

export const count = z.int().check(z.gte(0));

const base64Length = (byteCount: number): number => Math.ceil(byteCount / 3) * 4;

/** Base64 of at most this many bytes. */
export const bytes = (maxBytes: number): z.ZodMiniBase64 =>
  z.base64().check(z.maxLength(base64Length(maxBytes)));

/** In a reply. Decrypting it is the proof, so only its length is checked. */
export const ciphertext = (maxBytes: number): z.ZodMiniString<string> =>
  z.string().check(z.maxLength(base64Length(maxBytes)));

export const MAX_KEY_BYTES = 512;
/** Room for a 255-character name in any script, and the rest of an item's record. */
export const MAX_RECORD_BYTES = 6 * 1024;

export const storedKey = ciphertext(MAX_KEY_BYTES);
export const storedRecord = ciphertext(MAX_RECORD_BYTES);

/** In a reply: a name, an address or a token, which met a tighter rule on its way in. */
export const shortText = z.string().check(z.maxLength(1000));

/** Zod has no limit of its own for a record. */
export const recordOf = <Key extends z.core.$ZodRecordKey, Value extends z.core.SomeType>(
  key: Key,
  value: Value,
  maxProperties: number,
): z.ZodMiniRecord<Key, Value> =>
  z.record(key, value).check(
    z.refine((record) => Object.keys(record).length <= maxProperties),
    z.meta({ maxProperties }),
  );

const INVALID_EMAIL = 'Enter an email address like name@example.com.';

/** Case, surrounding spaces and the invisible marks that contact cards add make no difference. */
export const email = z.string().check(
  z.overwrite((text) => text.normalize('NFKC').replace(/\p{Cf}/gu, '')),
  z.trim(),
  z.toLowerCase(),
  z.overwrite((text) => text.replace(/ ?([@.]) ?/g, '$1')),
  z.maxLength(254, { error: INVALID_EMAIL, abort: true }),
  z.regex(
    /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+@([\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u,
    INVALID_EMAIL,
  ),
);

/** A line that the server may read, such as a display name. */
export const plainLine = (maxLength: number): z.ZodMiniString<string> =>
  z.string().check(
    z.overwrite((text) => text.normalize('NFC').replace(/[\s\p{Cc}]+/gu, ' ')),
    z.trim(),
    z.maxLength(maxLength, `Use at most ${maxLength} characters.`),
  );

export const done = z.object({});
