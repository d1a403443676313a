import type { Bytes } from '@glassine/core/bytes';
import { throwIfCancelled } from '@glassine/core/cancelling';
import { remembered } from '@glassine/core/lists';
import type { BackgroundSession } from '@glassine/core/uploads/sending/sendAhead';
import type { HandOver, Transfer } from '@glassine/core/uploads/sending/transfer';
import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

export const partsFolder = (): Directory => new Directory(Paths.cache, 'upload-parts');

const namesInUse = new Set<string>();
const handedOver = new WeakMap<HandOver, File>();

function remove(file: File): void {
  namesInUse.delete(file.name);
  if (file.exists) file.delete();
}

function write(file: File, pieces: Bytes[]): void {
  file.create({ intermediates: true });
  const handle = file.open(FileMode.WriteOnly);
  try {
    for (const piece of pieces) handle.writeBytes(piece);
  } finally {
    handle.close();
  }
}

function store(pieces: Bytes[]): File {
  const file = new File(partsFolder(), randomUUID());
  namesInUse.add(file.name);
  try {
    write(file, pieces);
    return file;
  } catch (error) {
    remove(file);
    throw error;
  }
}

function storeOnce(pieces: Bytes[], handOver: HandOver): File {
  return remembered(handedOver, handOver, () => {
    const file = store(pieces);
    handOver.ended.addEventListener('abort', () => remove(file));
    pieces.length = 0;
    handOver.onStored();
    return file;
  });
}

/** Sends ciphertext from a file, which is all that iOS's background session accepts. */
export const phoneTransfer: Transfer = async (request) => {
  const { url, headers, pieces, signal, onProgress, handOver } = request;
  throwIfCancelled(signal);
  const file = handOver ? storeOnce(pieces, handOver) : store(pieces);
  try {
    return await file.upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      // A gallery's pictures must not wait behind the gigabytes in the background session.
      sessionType: handOver ? 'background' : 'foreground',
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    });
  } finally {
    if (!handOver) remove(file);
  }
};

export const backgroundSession: BackgroundSession = {
  freeBytes: () => Paths.availableDiskSpace,
  clearLeftovers() {
    const folder = partsFolder();
    for (const entry of folder.exists ? folder.list() : []) {
      if (!namesInUse.has(entry.name)) entry.delete();
    }
  },
};
