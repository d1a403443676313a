import { randomBytes, randomUUID } from 'node:crypto';
import type { Api } from '@glassine/core/api/transport/client';
import type { Endpoint, EndpointInput } from '@glassine/core/api/contracts/endpoint';
import type { NewLinkKeys } from '@glassine/core/api/contracts/sharing';
import { HEADER_LENGTH_BYTES } from '@glassine/core/api/contracts/uploadsFields';
import { encryptedSize } from '@glassine/core/crypto/contentSizes';

export const OWNER = ['owner'] as const;
export const EDITORS = [...OWNER, 'editor'] as const;
export const MEMBERS = [...EDITORS, 'viewer'] as const;
export const OUTSIDERS = ['removed member', 'invitee', 'another account'] as const;
export const UNLOCKED = [...MEMBERS, ...OUTSIDERS] as const;
/** The locked session is the owner's: someone who has their mailbox but not their key. */
export const SIGNED_IN = [...UNLOCKED, 'locked session'] as const;
export const VISITORS = ['gallery visitor', 'uploading visitor', 'signer'] as const;
export const EVERYONE = [
  ...SIGNED_IN,
  ...VISITORS,
  'visitor without the passcode',
  'visitor of a revoked link',
  'nobody',
] as const;

export type Who = (typeof EVERYONE)[number];

interface Extras {
  /** Tells two rows of one route apart. */
  about?: string;
  rawBody?: Buffer;
  /** In place of the caller's usual session or link. */
  api?: Api;
  /** A refusal of this route that comes with a status other than 401, 403, 404 or 410. */
  refusal?: string;
}

export type Attempt<E extends Endpoint = Endpoint> = EndpointInput<E> & Extras;

/** A call that succeeds for those who are `allowed`, and must be refused to everyone else. */
export interface Row {
  endpoint: Endpoint;
  allowed: readonly Who[];
  attemptBy(who: Who): Attempt;
}

export function row<E extends Endpoint>(
  endpoint: E,
  allowed: readonly Who[],
  attempt?: Attempt<E> | ((who: Who) => Attempt<E>),
): Row {
  const attemptBy = (who: Who): unknown => (attempt instanceof Function ? attempt(who) : attempt);
  return { endpoint, allowed, attemptBy: (who) => (attemptBy(who) ?? {}) as Attempt };
}

/** The server cannot tell this from a key or a record that a device has sealed. */
export const SEALED = randomBytes(32).toString('base64');

export const newHex = (): string => randomBytes(32).toString('hex');

export const linkKeys = (shareId: string): NewLinkKeys => ({
  id: randomUUID(),
  shareId,
  accessToken: newHex(),
  linkedShareKey: SEALED,
  secretWrapped: SEALED,
});

export const SMALL_FILE = { nameEnc: SEALED, mimeType: 'image/jpeg', sizeBytes: 100 };
export const SMALL_PART = randomBytes(encryptedSize(SMALL_FILE.sizeBytes));

export function wholeFile(header: object, pieces: Uint8Array[] = [SMALL_PART]): Buffer {
  const pictures = { thumbnail: 0, preview: 0 };
  const json = Buffer.from(JSON.stringify({ ...SMALL_FILE, pictures, ...header }));
  const length = Buffer.alloc(HEADER_LENGTH_BYTES);
  length.writeUInt32BE(json.length);
  return Buffer.concat([length, json, ...pieces]);
}

export function picturesFirst(header: object): Buffer {
  const pictures = { thumbnail: SMALL_PART.length, preview: SMALL_PART.length };
  return wholeFile({ ...header, pictures }, [SMALL_PART, SMALL_PART]);
}
