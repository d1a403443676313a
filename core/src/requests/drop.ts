import * as routes from '../api/contracts/requestsDrops';
import { fromBase64, toBase64, type Bytes } from '../bytes';
import { ApiError } from '../api/errors';
import { itemRecord } from '../crypto/itemKeys';
import type { Boxes } from '../crypto/primitives';
import { createTarget, type OutgoingFile, type Target } from '../uploads/sending/target';
import type { Transfer } from '../uploads/sending/transfer';
import type { OpenedLink } from '../visitors/openLink';
import { hashPublicKey, requestPage, sealDroppedKey } from './formats';
import { MAX_DROP_DEPTH } from '../rules/fileRequests';

/** A file request as its client sees it. */
export interface Invitation {
  title: string;
  instructions?: string;
  expiresAt: number | null;
  publicKey: Bytes;
}

export async function openInvitation(link: OpenedLink): Promise<Invitation> {
  const { api, cipher, shareKey, targetId, address } = link;
  const { titleEnc, expiresAt, ...reply } = await api.call(routes.getInvitation);
  const publicKey = fromBase64(reply.publicKey);
  if (!address.keyHash || toBase64(address.keyHash) !== toBase64(hashPublicKey(publicKey))) {
    throw new ApiError(400, 'key_mismatch', 'This link is incomplete. Ask for the whole link.');
  }
  const page = await requestPage.open(cipher, shareKey, targetId, titleEnc);
  return { ...page, expiresAt, publicKey };
}

/** Files sent here can be opened by the request's workspace, and not even by their sender. */
export function dropTarget(
  { api, cipher, targetId: requestId }: OpenedLink,
  { publicKey }: Invitation,
  boxes: Pick<Boxes, 'boxAnonymously'>,
  transfer: Transfer,
): Target {
  async function description(file: OutgoingFile): Promise<routes.DroppedFile> {
    const { id, key, mimeType, sizeBytes, record, newFolders = [] } = file;
    // A sender cannot make folders, so the path travels in the record for the device that adopts it.
    const originalName = [...newFolders.slice(0, MAX_DROP_DEPTH), record.name].join('/');
    const nameEnc = await itemRecord.seal(cipher, key, id, { ...record, originalName });
    const sealedKey = await sealDroppedKey(boxes, publicKey, { requestId, fileId: id }, key);
    return { id, mimeType, sizeBytes, nameEnc, sealedKey };
  }

  return createTarget({
    api,
    transfer,
    routes,
    describe: (file, send) => description(file).then(send),
  });
}
