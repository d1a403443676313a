import type { Account } from '../../accounts/account';
import { isApiError, transportFailure } from '../../api/errors';
import { SilenceError, untilSilent } from '../../api/transport/silence';
import type { Bytes } from '../../bytes';
import { partCount } from '../../crypto/contentSizes';
import { idFrom, keyFrom, newSeed, nextSeed } from '../../crypto/formSeed';
import type { Cipher } from '../../crypto/primitives';
import type { FileItem } from '../../library/item';
import type { PictureVariants } from '../../previews/previews';
import { repairName } from '../../rules/names';
import type { Workspace } from '../../workspaces/workspace';
import { bufferTransfer, type Payload } from './transfer';
import { sealPart, sealPictures, type SealedPictures } from './sealing';
import { sourceFromBytes } from '../picking/source';
import type { OutgoingFile, Target } from './target';
import { UploadError } from '../failures';
import { workspaceTarget } from './workspaceTarget';

async function sendOnce(pieces: Bytes[], send: (payload: Payload) => Promise<void>): Promise<void> {
  try {
    await untilSilent(undefined, (signal, onProgress) => send({ pieces, signal, onProgress }));
  } catch (error) {
    if (error instanceof SilenceError) throw transportFailure('unreachable');
    throw error instanceof UploadError ? transportFailure('unavailable') : error;
  }
}

async function sendPictures(
  target: Target,
  fileId: string,
  pictures: SealedPictures,
): Promise<void> {
  for (const [picture, sealed] of pictures) {
    await sendOnce([sealed], (payload) => target.sendPicture(fileId, picture, payload));
  }
}

/** Sends a file from memory while someone waits, with no queue and no second try. */
export async function sendAtOnce(
  target: Target,
  cipher: Cipher,
  file: OutgoingFile,
  bytes: Bytes,
  pictures: PictureVariants = {},
): Promise<void> {
  const source = sourceFromBytes(file.record.name, file.mimeType, bytes);
  if ((await target.start(file)).status === 'ready') return;
  try {
    for (let part = 1; part <= partCount(bytes.length); part++) {
      const { pieces } = await sealPart(cipher, file, source, part);
      await sendOnce(pieces, (payload) => target.sendPart(file.id, part, payload));
    }
    await sendPictures(target, file.id, await sealPictures(cipher, file, pictures));
    await target.complete(file);
  } catch (error) {
    // If this fails too, the server's sweep frees the storage.
    await Promise.allSettled([target.abort(file.id)]);
    throw error;
  }
}

interface Document {
  name: string;
  mimeType: string;
  bytes: Bytes;
  purpose: 'signature' | 'signed';
  key?: Bytes;
}

/** Stores a file that stays out of the Library. A seed must be used for the same bytes only. */
export async function storeFile(
  account: Account,
  workspace: Workspace,
  document: Document,
  seed = newSeed(account.primitives),
): Promise<OutgoingFile> {
  const { name, mimeType, bytes, purpose, key = keyFrom(seed, 'file') } = document;
  const id = idFrom(seed, 'file');
  const record = { name: repairName(name) };
  const file = { id, key, folderId: null, mimeType, sizeBytes: bytes.length, record };
  const target = workspaceTarget({ account, workspace }, bufferTransfer, purpose);
  try {
    await sendAtOnce(target, account.primitives, file, bytes);
    return file;
  } catch (error) {
    // An earlier press failed part-way and gave its storage back, which ends that id for good.
    if (!isApiError(error, 'upload_stopped')) throw error;
    return storeFile(account, workspace, document, nextSeed(seed));
  }
}

/**
 * Adds pictures to a finished file, each in place of the revision that `file` shows. Gives false,
 * and saves no more of them, once one has been replaced meanwhile: sync, and decide again.
 */
export async function savePictures(
  place: { account: Account; workspace: Workspace },
  file: Pick<FileItem, 'id' | 'key' | 'pictures'>,
  pictures: PictureVariants,
): Promise<boolean> {
  const sealed = await sealPictures(place.account.primitives, file, pictures, file.pictures);
  try {
    await sendPictures(workspaceTarget(place, bufferTransfer, 'library'), file.id, sealed);
    return true;
  } catch (error) {
    if (isApiError(error, 'picture_changed')) return false;
    throw error;
  }
}
