import type { Picture } from '@glassine/core/api/contracts/uploadsFields';
import { readSharedFile } from '@glassine/core/api/contracts/visitors';
import { toBase64, type Bytes } from '@glassine/core/bytes';
import { SECOND, systemClock } from '@glassine/core/clock';
import { decryptWhole } from '@glassine/core/crypto/content';
import { currentRendition, type COVER_CUT } from '@glassine/core/crypto/renditions';
import { blobUrl } from '@glassine/core/downloads/browser/blobUrl';
import { createPictureStore, type PictureSource } from '@glassine/core/previews/cache/pictureStore';
import { mimeTypeOf } from '@glassine/core/previews/kinds';
import { PICTURE_TYPE } from '@glassine/core/previews/sizes';
import { MB } from '@glassine/core/rules/sizes';
import type { LinkAccess, SharedFile } from '@glassine/core/visitors/sharedItems';

export const RETRY_MS = 4 * SECOND;

export const pictures = createPictureStore({
  clock: systemClock,
  keptBytes: 40 * MB,
  lanes: { now: 12, soon: 4, later: 2 },
  backOff: { firstMs: SECOND, longestMs: RETRY_MS },
});

export type Variant = Picture | typeof COVER_CUT | 'original';

export const pictureKey = (file: SharedFile, variant: Variant): string =>
  `${file.id}/${currentRendition(file, variant)}`;

/** A blob goes to the browser's process and back, which takes longer than encoding a thumbnail. */
function inline(bytes: Bytes): Awaited<ReturnType<PictureSource['load']>> {
  const url = `data:${PICTURE_TYPE};base64,${toBase64(bytes)}`;
  // The browser keeps the bytes as well as their address.
  return { url, sizeBytes: url.length + bytes.length, release: () => undefined };
}

export function pictureSource(
  { api, cipher }: LinkAccess,
  file: SharedFile,
  variant: Variant,
): PictureSource {
  const { id, key } = file;
  const rendition = currentRendition(file, variant);
  return {
    key: pictureKey(file, variant),
    small: variant === 'thumbnail',
    async load(signal) {
      const sealed = await api.download(readSharedFile, { params: { id, rendition }, signal });
      const bytes = await decryptWhole(cipher, { fileId: id, rendition, key }, sealed);
      if (variant === 'thumbnail') return inline(bytes);
      const type = variant === 'original' ? mimeTypeOf(file) : PICTURE_TYPE;
      return { ...blobUrl(new Blob([bytes], { type })), sizeBytes: bytes.length };
    },
  };
}
