import { Readable } from 'node:stream';
import type { Bytes } from '@glassine/core/bytes';
import { systemClock } from '@glassine/core/clock';
import type { ItemRecord } from '@glassine/core/crypto/itemKeys';
import { newId, newKey } from '@glassine/core/crypto/random';
import { isFile, type FileItem } from '@glassine/core/library/item';
import { mimeTypeOf } from '@glassine/core/previews/kinds';
import { createNamer } from '@glassine/core/rules/names';
import { bufferTransfer } from '@glassine/core/uploads/axiosTransfer';
import { sendAtOnce } from '@glassine/core/uploads/storeFile';
import { libraryTarget } from '@glassine/core/uploads/workspaceTarget';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';

export interface TestFile {
  name: string;
  bytes: Uint8Array;
  mimeType?: string;
  thumbnail?: Uint8Array;
  preview?: Uint8Array;
  record?: Partial<ItemRecord>;
}

/** Uploads through the real routes and encryption, and gives the files as the Library has them. */
export async function uploadFiles(
  open: OpenWorkspace,
  files: TestFile[],
  folderId: string | null = null,
): Promise<FileItem[]> {
  const cipher = open.account.primitives;
  const target = libraryTarget(open, bufferTransfer, systemClock);
  const freeName = createNamer(open.library.children(folderId).map(({ name }) => name));

  async function upload(file: TestFile): Promise<string> {
    const outgoing = {
      id: newId(cipher),
      key: newKey(cipher),
      folderId,
      mimeType: file.mimeType ?? mimeTypeOf(file),
      sizeBytes: file.bytes.length,
      record: { originalName: file.name, ...file.record, name: freeName(file.name) },
    };
    await sendAtOnce(target, cipher, outgoing, file as { bytes: Bytes });
    return outgoing.id;
  }

  const ids: string[] = await Readable.from(files).map(upload, { concurrency: 4 }).toArray();
  const library = await open.sync();
  return ids.map((id) => library.get(id)).filter(isFile);
}
