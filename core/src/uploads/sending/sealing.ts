import { maxPictureBytes, PICTURES } from '../../api/contracts/uploadsFields';
import type { Bytes } from '../../bytes';
import { encryptSegments, encryptWhole, type Rendition } from '../../crypto/content';
import { NOTHING_HASHED, withNextPart, type HashedParts } from '../../crypto/contentHash';
import { encryptedSize, plainSpan, segmentsOfPart, type Span } from '../../crypto/contentSizes';
import type { Cipher } from '../../crypto/primitives';
import { renditionName, type StoredPictures } from '../../crypto/renditions';
import type { Watching } from '../../downloads/streams';
import type { PictureVariants } from '../../previews/previews';
import type { Keyed } from '../../sharing/shares';
import type { SourceFile } from '../picking/source';
import { UploadError } from '../failures';

export type SealedPictures = Map<Rendition, Bytes>;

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

/**
 * Seals each picture as the revision after the `held` one, in the order in which they are sent.
 * One that is over its cap is left out rather than allowed to fail the file.
 */
export async function sealPictures(
  cipher: Cipher,
  { id, key }: Keyed,
  pictures: PictureVariants | null,
  held: StoredPictures = {},
): Promise<SealedPictures> {
  const sealed = new Map<Rendition, Bytes>();
  for (const variant of new Set([...PICTURES, ...Object.keys(pictures ?? {})])) {
    const bytes = pictures?.[variant];
    if (!bytes?.length || encryptedSize(bytes.length) > maxPictureBytes(variant)) continue;
    const rendition = renditionName(variant, (held[variant]?.revision ?? 0) + 1);
    sealed.set(rendition, await encryptWhole(cipher, { fileId: id, rendition, key }, bytes));
  }
  return sealed;
}
