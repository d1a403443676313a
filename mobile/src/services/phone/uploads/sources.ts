import type { Bytes } from '@glassine/core/bytes';
import type { Span } from '@glassine/core/crypto/contentSizes';
import {
  isSameVersion,
  type SourceFacts,
  type SourceFile,
} from '@glassine/core/uploads/picking/source';
import type { SourceAccess } from '@glassine/core/uploads/picking/heldSources';
import { UploadError } from '@glassine/core/uploads/failures';
import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

/** Reads block the JavaScript thread, so a part is read in steps with room for touches between. */
const READ_STEP_BYTES = 2 * 1024 * 1024;
const READ_TRIES = 3;

export const copiesFolder = (): Directory => new Directory(Paths.cache, 'upload-copies');

type Named = Pick<SourceFacts, 'name' | 'mimeType' | 'originalDate'>;

function currentFacts(file: File, { name, mimeType, originalDate }: Named): SourceFacts {
  try {
    const { exists, uri, size, lastModified: modifiedAt } = file;
    if (exists) return { name, mimeType, uri, size, modifiedAt, originalDate };
  } catch {
    // Android withdraws its permission to read a picked document when the app restarts.
    throw new UploadError('lost');
  }
  throw new UploadError('missing');
}

/** Android's garbage collector can close a document's handle at any time, so none is kept. */
function readStep(file: File, offset: number, length: number, triesLeft = READ_TRIES): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } catch (error) {
    if (triesLeft === 1) throw error;
    return readStep(file, offset, length, triesLeft - 1);
  } finally {
    handle.close();
  }
}

async function readRange(file: File, { start, end }: Span): Promise<Bytes> {
  const bytes = new Uint8Array(end - start);
  for (let filled = 0; filled < bytes.length;) {
    const step = readStep(file, start + filled, Math.min(READ_STEP_BYTES, bytes.length - filled));
    if (step.length === 0) throw new UploadError('changed');
    bytes.set(step, filled);
    filled += step.length;
    // Not a timer: Android stops those while the app is out of sight.
    await new Promise((resolve) => requestIdleCallback(resolve));
  }
  return bytes;
}

export function openSource(file: File, named: Named): SourceFile {
  const facts = currentFacts(file, named);
  return {
    ...facts,
    async read(range) {
      if (!isSameVersion(currentFacts(file, named), facts)) throw new UploadError('changed');
      return readRange(file, range);
    },
  };
}

function placeForCopy(name: string): File {
  const folder = copiesFolder();
  folder.create({ idempotent: true });
  return new File(folder, randomUUID() + (/\.\w+$/.exec(name)?.[0] ?? ''));
}

/** Moves a picker's copy to a folder of ours: iOS soon empties the one that it was left in. */
export async function keepCopy(uri: string): Promise<File> {
  const kept = placeForCopy(uri);
  await new File(uri).move(kept);
  return kept;
}

/** Android lets a picked document be read only until the app ends, and a copy outlasts that. */
export async function copyDocument(uri: string, name: string): Promise<File> {
  const [document, copy] = [new File(uri), placeForCopy(name)];
  const [{ status }] = await Promise.allSettled([document.copy(copy)]);
  if (status === 'fulfilled') return copy;
  if (copy.exists) copy.delete();
  return document;
}

/** Found by name, since iOS moves the app's folders when it updates the app. */
function keptCopy(uri = ''): File | null {
  const name = /\/upload-copies\/([\da-f-]{36}[^/]*)$/i.exec(uri)?.[1];
  return name ? new File(copiesFolder(), name) : null;
}

export const phoneSources: SourceAccess = {
  async reopen(facts) {
    if (!facts.uri) throw new UploadError('lost');
    return openSource(keptCopy(facts.uri) ?? new File(facts.uri), facts);
  },
  release({ uri }) {
    const copy = keptCopy(uri);
    if (copy?.exists) copy.delete();
  },
};
