import type { Bytes } from '@glassine/core/bytes';
import { DAY } from '@glassine/core/clock';
import type { Transfer } from '@glassine/core/uploads/sending/transfer';
import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

export const partsFolder = (): Directory => new Directory(Paths.cache, 'upload-parts');

/** Parts left by an earlier launch. iOS may still be sending the recent ones. */
function clearOldParts(folder: Directory): void {
  for (const entry of folder.list()) {
    if (entry instanceof File && (entry.lastModified ?? 0) < Date.now() - DAY) entry.delete();
  }
}

function write(file: File, pieces: Bytes[]): void {
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  try {
    for (const piece of pieces) handle.writeBytes(piece);
  } finally {
    handle.close();
  }
}

/** Sends ciphertext from a file, which is all that iOS's background session accepts. */
export const phoneTransfer: Transfer = async ({ url, headers, pieces, signal, onProgress }) => {
  const folder = partsFolder();
  folder.create({ idempotent: true });
  clearOldParts(folder);
  const file = new File(folder, randomUUID());
  try {
    write(file, pieces);
    return await file.upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      sessionType: 'background',
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    });
  } finally {
    if (file.exists) file.delete();
  }
};
