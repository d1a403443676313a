// Folders that are read through their handles. Chromium lists no entry whose name Windows would
// refuse, such as "Anna | Ben.jpg" or "Ceremony ", and gives no sign that it has left one out.
import { isCancellation } from '@glassine/core/cancelling';
import { notInBoth, remembered } from '@glassine/core/lists';
import { UploadError } from '@glassine/core/uploads/failures';
import {
  isInSystemFolder,
  pickedFolder,
  sourceFromFile,
  type Picked,
  type SourceFile,
} from '@glassine/core/uploads/picking/source';
import { del, delMany, get, set } from 'idb-keyval';
import type { Folders } from '../../types/uploads';
import { allowUploads, handleStore, through, type FolderHandle, type Handle } from './handles';

interface Change {
  relativePathComponents: string[];
  changedHandle: Handle | null;
}

interface Observer {
  observe(folder: FolderHandle, options: { recursive: boolean }): Promise<void>;
  disconnect(): void;
}

declare const window: {
  showDirectoryPicker?(options: { mode: 'read' | 'readwrite' }): Promise<FolderHandle>;
  FileSystemObserver?: new (onChange: (changes: Change[]) => void) => Observer;
};

/** A tied folder's changes, by path. They are reported whatever their names, unlike its entries. */
const watched = new Map<string, { observer?: Observer; reported: Map<string, Handle> }>();

async function read(handle: Handle, folders: string[], seen = new Set<string>()): Promise<Picked> {
  const path = [...folders, handle.name];
  if (seen.has(path.join('/')) || isInSystemFolder(path)) return { files: [] };
  seen.add(path.join('/'));
  if (handle.kind === 'file')
    return { files: [{ ...sourceFromFile(await handle.getFile()), folders }] };
  const inside: Promise<Picked>[] = [];
  for await (const [, entry] of handle as unknown as AsyncIterable<[string, Handle]>) {
    // One that has gone since it was listed, or is locked, is for the next look.
    inside.push(read(entry, path, seen).catch(() => ({ files: [] })));
  }
  return pickedFolder(path, await Promise.all(inside));
}

function reportedIn(id: string, root: FolderHandle): Map<string, Handle> {
  return remembered(watched, id, () => {
    const reported = new Map<string, Handle>();
    const note = ({ relativePathComponents: path, changedHandle }: Change): unknown =>
      changedHandle && reported.set([root.name, ...path].join('/'), changedHandle);
    const observer =
      window.FileSystemObserver && new window.FileSystemObserver((all) => all.forEach(note));
    void Promise.allSettled([observer?.observe(root, { recursive: true })]);
    return { observer, reported };
  }).reported;
}

function unwatch(id: string): void {
  watched.get(id)?.observer?.disconnect();
  watched.delete(id);
}

const unlistedKey = (id: string): string => `${id} unlisted`;

/** One that is only locked is for the next look. */
const unlessGone = ({ name }: Error): Picked | undefined =>
  name === 'NotFoundError' ? undefined : { files: [] };

/** Nothing but its own handle leads to such an entry, so those handles are kept for the next visit. */
async function readUnlisted(
  id: string,
  reported: Map<string, Handle>,
  seen: Set<string>,
): Promise<Picked[]> {
  const kept = new Map(await get<[string, Handle][]>(unlistedKey(id), handleStore));
  const unlisted = new Map<string, Handle>();
  const found: Picked[] = [];
  for (const [path, handle] of new Map([...kept, ...reported])) {
    const folders = path.split('/').slice(0, -1);
    const entry = !seen.has(path) && (await read(handle, folders, seen).catch(unlessGone));
    if (entry) {
      found.push(entry);
      unlisted.set(path, handle);
    } else if (reported.get(path) === handle) reported.delete(path);
  }
  if (watched.has(id) && notInBoth([...kept.keys()], [...unlisted.keys()]).length > 0) {
    const key = unlistedKey(id);
    await (unlisted.size > 0 ? set(key, [...unlisted], handleStore) : del(key, handleStore));
  }
  return found;
}

async function list(id: string): Promise<SourceFile[]> {
  const root = await get<FolderHandle>(id, handleStore);
  if (!root) throw new UploadError('lost');
  if ((await root.queryPermission()) !== 'granted') throw new UploadError('not_allowed');
  const [reported, seen] = [reportedIn(id, root), new Set<string>()];
  const found = [await read(root, [], seen), ...(await readUnlisted(id, reported, seen))];
  return through(root, pickedFolder([], found)).files;
}

const choose = async (mode: 'read' | 'readwrite' = 'read'): Promise<FolderHandle | undefined> =>
  window.showDirectoryPicker?.({ mode }).catch((error: unknown) => {
    if (!isCancellation(error)) throw error;
    return undefined;
  });

const folders: Folders = {
  allowUploads,
  async pick() {
    const root = await choose();
    return root && through(root, await read(root, []));
  },
  pickToWrite: () => choose('readwrite'),
  async keep() {
    const [id, root] = [crypto.randomUUID(), await choose()];
    if (root) await set(id, root, handleStore);
    return root && { id, name: root.name };
  },
  allow: async (id) =>
    (await (await get<FolderHandle>(id, handleStore))?.requestPermission()) === 'granted',
  list: (id) =>
    list(id).catch((error: unknown) => {
      // An observer ends with its folder or its permission.
      unwatch(id);
      throw error;
    }),
  forget(id) {
    unwatch(id);
    return delMany([id, unlistedKey(id)], handleStore);
  },
};

export const browserFolders = (): Folders | undefined => window.showDirectoryPicker && folders;
