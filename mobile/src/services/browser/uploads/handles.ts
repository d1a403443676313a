// File handles, which Chromium lets a page keep, so that it can read a file again after a restart.
import { remembered } from '@glassine/core/lists';
import { UploadError } from '@glassine/core/uploads/failures';
import type { SourceAccess } from '@glassine/core/uploads/picking/heldSources';
import {
  sourceFromFile,
  type Picked,
  type SourceFacts,
} from '@glassine/core/uploads/picking/source';
import { del, get, set } from 'idb-keyval';
import { openStore } from '../general/storage';

type Permitted = Record<'queryPermission' | 'requestPermission', () => Promise<PermissionState>>;
type FileHandle = FileSystemFileHandle & Permitted;
export type FolderHandle = FileSystemDirectoryHandle & Permitted;
export type Handle = FileHandle | FolderHandle;

const SCHEME = 'handle:';

/** A handle cannot be encrypted, so each is kept only while an upload or a gallery needs it. */
export const handleStore = openStore('glassine-handles', 'handles');

/** For each kept handle, the addresses of the unfinished uploads that are read through it. */
const needed = new Map<string, Set<string>>();
const answered = new Set<string>();

const parse = ({ uri }: SourceFacts): string[] =>
  uri?.startsWith(SCHEME) ? uri.slice(SCHEME.length).split('/') : [];

/** Gives each file its address below the file or folder that was picked. */
export function through(root: Handle, picked: Picked): Picked {
  const id = crypto.randomUUID();
  const files = picked.files.map((file) => {
    const path = [...(file.folders ?? []), file.name].slice(1);
    return { ...file, root, uri: SCHEME + [id, ...path].join('/') };
  });
  return { ...picked, files };
}

async function fileAt(root: Handle, path: string[]): Promise<File> {
  if (root.kind === 'file') return root.getFile();
  let folder: FileSystemDirectoryHandle = root;
  for (const name of path.slice(0, -1)) folder = await folder.getDirectoryHandle(name);
  return (await folder.getFileHandle(path.at(-1) ?? '')).getFile();
}

export const keptSources: SourceAccess = {
  retain(source: SourceFacts & { root?: Handle }) {
    const [id] = parse(source);
    if (!id) return;
    // If it cannot be saved, the upload still runs, and asks for its files after a reload.
    if (source.root && !needed.has(id))
      void Promise.allSettled([set(id, source.root, handleStore)]);
    remembered(needed, id, () => new Set<string>()).add(source.uri ?? '');
  },
  release(source) {
    const [id = ''] = parse(source);
    const uris = needed.get(id);
    if (!uris?.delete(source.uri ?? '') || uris.size > 0) return;
    needed.delete(id);
    void Promise.allSettled([del(id, handleStore)]);
  },
  async reopen(facts) {
    const [id = '', ...path] = parse(facts);
    const root = id && (await get<Handle>(id, handleStore));
    if (!root) throw new UploadError('lost');
    const state = await root.queryPermission();
    if (state !== 'granted')
      throw new UploadError(state === 'prompt' && !answered.has(id) ? 'not_allowed' : 'lost');
    try {
      return {
        ...sourceFromFile(await fileAt(root, path)),
        uri: facts.uri,
        folders: facts.folders,
      };
    } catch (error) {
      // A handle refuses some names that a drop gives.
      throw new UploadError((error as Error).name === 'NotFoundError' ? 'missing' : 'lost');
    }
  },
};

/**
 * Chromium's one question covers every handle from the last visit. Where it has not, each folder is
 * asked for too, but single files are left to be chosen again, which is quicker than one by one.
 */
export async function allowUploads(): Promise<void> {
  let hasAskedForFile = false;
  for (const id of needed.keys()) {
    const root = await get<Handle>(id, handleStore);
    if (!root || (await root.queryPermission()) !== 'prompt') continue;
    if (root.kind === 'file' && hasAskedForFile) answered.add(id);
    else if ((await root.requestPermission().catch(() => 'prompt')) === 'prompt') return;
    hasAskedForFile ||= root.kind === 'file';
  }
}
