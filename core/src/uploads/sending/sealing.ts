import { MAX_PICTURE_BYTES, PICTURES, type Picture } from '../../api/contracts/uploadsFields';
import type { Bytes } from '../../bytes';
import { encryptSegments, encryptWhole } from '../../crypto/content';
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

export async function sealPart(
  cipher: Cipher,
  { id, key }: Keyed,
  source: SourceFile,
  part: number,
  watching?: Watching,
): Promise<Bytes[]> {
  const { size } = source;
  const plain = await source.read(spanOfPart(size, part), watching);
  if (plain.length !== plainPartSize(size, part)) throw new UploadError('changed');
  const content = { fileId: id, rendition: 'original', key, plainSize: size } as const;
  return encryptSegments(cipher, content, segmentsOfPart(size, part), plain);
}

export type SealPart = typeof sealPart;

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
