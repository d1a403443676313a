import { MAX_PICTURE_BYTES, PICTURES, type Picture } from '../../api/contracts/uploadsFields';
import type { Bytes } from '../../bytes';
import { encryptSegments, encryptWhole } from '../../crypto/content';
import { NOTHING_HASHED, withNextPart, type HashedParts } from '../../crypto/contentHash';
import { encryptedSize, plainSpan, segmentsOfPart, type Span } from '../../crypto/contentSizes';
import type { Cipher } from '../../crypto/primitives';
import type { Watching } from '../../downloads/streams';
import type { Pictures } from '../../previews/previews';
import type { Keyed } from '../../sharing/shares';
import type { SourceFile } from '../picking/source';
import { UploadError } from '../failures';

export type SealedPictures = ReadonlyMap<Picture, Bytes>;

const spanOfPart = (size: number, part: number): Span =>
  plainSpan(size, segmentsOfPart(size, part));

export function plainPartSize(size: number, part: number): number {
  const { start, end } = spanOfPart(size, part);
  return end - start;
}

export interface SealedPart {
  pieces: Bytes[];
  /** The SHA-256 of the plaintext. */
  hash: Bytes;
}

/** Reads a part, hashes it and encrypts it. With no file to seal it as, it is only hashed. */
export async function sealPart(
  cipher: Cipher,
  sealAs: Keyed | null,
  source: SourceFile,
  part: number,
  watching?: Watching,
): Promise<SealedPart> {
  const { size } = source;
  const plain = await source.read(spanOfPart(size, part), watching);
  if (plain.length !== plainPartSize(size, part)) throw new UploadError('changed');
  if (!sealAs) return { pieces: [], hash: await cipher.sha256(plain) };
  const { id: fileId, key } = sealAs;
  const content = { fileId, rendition: 'original', key, plainSize: size } as const;
  const [pieces, hash] = await Promise.all([
    encryptSegments(cipher, content, segmentsOfPart(size, part), plain),
    cipher.sha256(plain),
  ]);
  return { pieces, hash };
}

export type SealPart = typeof sealPart;

export async function hashFirstParts(
  count: number,
  read: (part: number) => Promise<SealedPart>,
): Promise<HashedParts> {
  let hashed = NOTHING_HASHED;
  while (hashed.parts < count) hashed = withNextPart(hashed, (await read(hashed.parts + 1)).hash);
  return hashed;
}

/** A picture over its cap is left out rather than allowed to fail the file. */
export async function sealPictures(
  cipher: Cipher,
  { id, key }: Keyed,
  pictures: Partial<Pictures> | null,
): Promise<SealedPictures> {
  const sealed = new Map<Picture, Bytes>();
  for (const rendition of PICTURES) {
    const bytes = pictures?.[rendition];
    if (!bytes?.length || encryptedSize(bytes.length) > MAX_PICTURE_BYTES[rendition]) continue;
    sealed.set(rendition, await encryptWhole(cipher, { fileId: id, rendition, key }, bytes));
  }
  return sealed;
}
