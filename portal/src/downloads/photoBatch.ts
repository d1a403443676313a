import { downloads as text } from '#words/downloads';
import { isCancellation } from '@glassine/core/cancelling';
import { toFile } from '@glassine/core/downloads/download';
import type { RemoteFile } from '@glassine/core/downloads/remoteFile';
import { createPathMaker } from '@glassine/core/downloads/safeNames';
import { piecesOf, readPieces, type Watching } from '@glassine/core/downloads/streams';
import { mimeTypeOf } from '@glassine/core/previews/kinds';
import { PICTURE_TYPE } from '@glassine/core/previews/sizes';
import type { LinkAccess, SharedFile } from '@glassine/core/visitors/sharedItems';
import { toast } from '../kit/toast';
import { countDownload, whileAllowed } from './saving';
import { openShared, openWebSize, webName, type Quality } from './sharedFiles';
import { createTransfer, type Transfer } from './transfer';

/** A shared file at one size. */
export interface SizedFile {
  shared: SharedFile;
  name: string;
  mimeType: string;
  size: number;
  file: RemoteFile;
}

export function atSize(link: LinkAccess, shared: SharedFile, quality: Quality): SizedFile {
  const sized =
    quality === 'web'
      ? { name: webName(shared), mimeType: PICTURE_TYPE, file: openWebSize(link, shared) }
      : { name: shared.name, mimeType: mimeTypeOf(shared), file: openShared(link, shared) };
  return { ...sized, shared, size: sized.file.size };
}

/** What one opening of the share sheet is given. It opens only straight from a tap, so fetch first. */
export interface PhotoBatch {
  photos: SizedFile[];
  /** Fetches them into memory. */
  transfer: Transfer;
  /** True once the sheet has taken them, and they are then let go. */
  share(): Promise<boolean>;
}

function cutIntoFiles(whole: Blob, photos: SizedFile[]): File[] {
  // A phone writes them to one folder, where a name used twice would lose a photo.
  const unique = createPathMaker();
  let end = 0;
  return photos.map(
    ({ name, mimeType: type, size }) =>
      new File([whole.slice(end, (end += size))], unique([], name), { type }),
  );
}

export function createBatch(
  link: LinkAccess,
  name: string,
  photos: SizedFile[],
  quality: Quality,
): PhotoBatch {
  let files: File[] = [];
  // One stream for all of them keeps the connection busy between small files.
  const download = {
    name,
    mimeType: '',
    size: photos.reduce((total, { size }) => total + size, 0),
    stream: (watching?: Watching) =>
      readPieces(
        photos.flatMap(({ file }) => [...piecesOf(file)]),
        watching,
      ),
  };
  const transfer = createTransfer(download, async (_, watching) => {
    const whole = await whileAllowed(quality, watching, (allowed) => toFile(download, allowed));
    files = cutIntoFiles(whole, photos);
  });

  async function share(): Promise<boolean> {
    try {
      await navigator.share({ files });
    } catch (error) {
      if (!isCancellation(error)) toast(text.photos.refused);
      return false;
    }
    files = [];
    countDownload(link, photos.length);
    return true;
  }

  return { photos, transfer, share };
}
