import { safeName } from '../../downloads/safeNames';
import { createNamer } from '../../rules/names';
import { isInSystemFolder } from '../../uploads/picking/source';
import type { DiskFile } from '../findOriginals';

export interface HandledFile extends DiskFile {
  handle: FileSystemFileHandle;
}

export async function listFiles(
  folder: FileSystemDirectoryHandle,
  folders: string[] = [],
): Promise<HandledFile[]> {
  const found: HandledFile[][] = [];
  for await (const [name, handle] of folder.entries()) {
    if (isInSystemFolder([folder.name, name])) continue;
    found.push(
      handle.kind === 'file'
        ? [{ name, folders, handle }]
        : await listFiles(handle, [...folders, name]),
    );
  }
  return found.flat();
}

/** Numbered if the name is taken, so that nothing which is there is ever written to. */
export async function makeNewFolder(
  parent: FileSystemDirectoryHandle,
  name: string,
): Promise<FileSystemDirectoryHandle> {
  const taken: string[] = [];
  for await (const one of parent.keys()) taken.push(one);
  // Chromium also refuses invisible marks, as in some emoji, and a tilde at either end.
  const allowed = safeName(name.replace(/[\p{Cf}~]/gu, '').replace(/^[.\s]+/, ''), 'folder');
  return parent.getDirectoryHandle(createNamer(taken)(allowed, 'folder'), { create: true });
}

/** It keeps its subfolders. A copy that fails or is stopped leaves no part behind. */
export async function copyInto(
  destination: FileSystemDirectoryHandle,
  { name, folders, handle }: HandledFile,
  signal: AbortSignal,
): Promise<void> {
  signal.throwIfAborted();
  const source = await handle.getFile();
  let folder = destination;
  for (const inner of folders) folder = await folder.getDirectoryHandle(inner, { create: true });
  const copy = await folder.getFileHandle(name, { create: true });
  try {
    await source.stream().pipeTo(await copy.createWritable(), { signal });
  } catch (error) {
    await folder.removeEntry(name);
    throw error;
  }
}
