import { Readable } from 'node:stream';
import { getRendition } from '@glassine/core/api/contracts/uploads';
import type { Bytes } from '@glassine/core/bytes';
import { decryptWhole, type Rendition } from '@glassine/core/crypto/content';
import type { ItemRecord, StudioRecord } from '@glassine/core/crypto/itemKeys';
import { newId, newKey } from '@glassine/core/crypto/random';
import { isFile, type FileItem } from '@glassine/core/library/item';
import { mimeTypeOf } from '@glassine/core/previews/kinds';
import type { PictureVariants } from '@glassine/core/previews/previews';
import { createNamer } from '@glassine/core/rules/names';
import { bufferTransfer } from '@glassine/core/uploads/sending/transfer';
import { sendAtOnce } from '@glassine/core/uploads/sending/storeFile';
import type { OutgoingFile, Target } from '@glassine/core/uploads/sending/target';
import { libraryTarget } from '@glassine/core/uploads/sending/workspaceTarget';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { primitives } from './primitives';

export interface TestFile {
  name: string;
  bytes: Uint8Array;
  mimeType?: string;
  thumbnail?: Uint8Array;
  preview?: Uint8Array;
  otherPictures?: Record<string, Uint8Array>;
  record?: Partial<ItemRecord>;
  studio?: StudioRecord;
  /** For a file request: the folders that the client sends it in. */
  folders?: string[];
}

export function outgoingFile(name: string, sizeBytes: number): OutgoingFile {
  const identity = { id: newId(primitives), key: newKey(primitives) };
  return {
    ...identity,
    folderId: null,
    mimeType: mimeTypeOf({ name }),
    sizeBytes,
    record: { name },
  };
}

/** Gives the files' ids, in order. */
export function sendFiles(
  target: Target,
  files: TestFile[],
  folderId: string | null = null,
): Promise<string[]> {
  async function send(file: TestFile): Promise<string> {
    const outgoing = {
      ...outgoingFile(file.name, file.bytes.length),
      ...(file.mimeType && { mimeType: file.mimeType }),
      folderId,
      newFolders: file.folders,
      record: { ...file.record, name: file.name },
      studio: file.studio,
    };
    const pictures = { thumbnail: file.thumbnail, preview: file.preview, ...file.otherPictures };
    await sendAtOnce(
      target,
      primitives,
      outgoing,
      file.bytes as Bytes,
      pictures as PictureVariants,
    );
    return outgoing.id;
  }
  return Readable.from(files).map(send, { concurrency: 4 }).toArray();
}

/** Uploads through the real routes and encryption, and gives the files as the Library has them. */
export async function uploadFiles(
  open: OpenWorkspace,
  files: TestFile[],
  folderId: string | null = null,
): Promise<FileItem[]> {
  const freeName = createNamer(open.library.children(folderId).map(({ name }) => name));
  const named = files.map((file) => ({
    ...file,
    name: freeName(file.name),
    studio: { originalName: file.name, ...file.studio },
  }));
  const ids = await sendFiles(libraryTarget(open, bufferTransfer), named, folderId);
  const library = await open.sync();
  return ids.map((id) => library.get(id)).filter(isFile);
}

/** A file's plain bytes, fetched and decrypted as a member's device would. */
export async function readBack(
  { account }: OpenWorkspace,
  { id, key }: Pick<FileItem, 'id' | 'key'>,
  rendition: Rendition = 'original',
): Promise<Buffer> {
  const sealed = await account.api.download(getRendition, { params: { id, rendition } });
  return Buffer.from(await decryptWhole(primitives, { fileId: id, rendition, key }, sealed));
}
