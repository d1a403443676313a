import { readSharedFile } from '@glassine/core/api/contracts/visitors';
import { systemClock } from '@glassine/core/clock';
import { decryptWhole, type Rendition } from '@glassine/core/crypto/content';
import { mimeTypeOf } from '@glassine/core/previews/kinds';
import { PICTURE_TYPE } from '@glassine/core/previews/sizes';
import type { LinkAccess, SharedFile } from '@glassine/core/visitors/sharedItems';
import { createPictureStore, type PictureSource } from './pictureStore';

export const pictures = createPictureStore(systemClock);

export const pictureKey = (file: SharedFile, rendition: Rendition): string =>
  `${file.id}/${rendition}`;

export function pictureSource(
  { api, cipher }: LinkAccess,
  file: SharedFile,
  rendition: Rendition,
): PictureSource {
  const { id, key } = file;
  return {
    key: pictureKey(file, rendition),
    small: rendition === 'thumbnail',
    async load(signal) {
      const sealed = await api.download(readSharedFile, { params: { id, rendition }, signal });
      const bytes = await decryptWhole(cipher, { fileId: id, rendition, key }, sealed);
      return new Blob([bytes], {
        type: rendition === 'original' ? mimeTypeOf(file) : PICTURE_TYPE,
      });
    },
  };
}
