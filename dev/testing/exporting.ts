import type { Account } from '@glassine/core/accounts/account';
import type { Vault } from '@glassine/core/accounts/vault';
import type { TaskDevice } from '@glassine/core/background/tasks';
import { systemClock, type Clock } from '@glassine/core/clock';
import { splitPath, type ExportFolder } from '@glassine/core/exporting/saving/exportFolder';
import type { ZipSaver } from '@glassine/core/exporting/saving/toZips';
import { WorkspaceHub } from '@glassine/core/workspaces/workspaceHub';
import { unzipSync } from 'fflate';
import { memoryVault } from './accounts';

/** An export's files by path. A folder's path ends in "/". */
export type Exported = Map<string, Buffer>;

/** The same vault again is the same device after a restart. */
export function startDevice(
  account: Account,
  vault: Vault = memoryVault(account),
): TaskDevice & { clock: Clock } {
  const device = { account, vault, clock: systemClock };
  return { ...device, hub: new WorkspaceHub(device, 'My studio') };
}

const WINDOWS_REFUSES = /[<>:"\\|?*\p{Cc}]|[. ]$|^(con|nul|aux)(\.|$)/iu;
const CHROMIUM_REFUSES = /\p{Cf}|^[~ ]|~$|\.(lnk|scf|url)$|^(desktop\.ini|thumbs\.db)$/iu;

/** A folder that refuses what Windows or Chromium would, and takes two names for one as a Mac does. */
export function strictFolder(files: Exported): ExportFolder {
  const spellings = new Map<string, string>();

  function allowed(path: string): string {
    const [above, name] = splitPath(path);
    const isRefused = WINDOWS_REFUSES.test(name) || CHROMIUM_REFUSES.test(name);
    if (isRefused || Buffer.byteLength(name) > 255) throw new TypeError('Name is not allowed.');
    if (above && !files.has(`${above}/`)) throw new Error('No such folder.');
    const folded = path.toUpperCase().normalize('NFD');
    if (!spellings.has(folded)) spellings.set(folded, path);
    return spellings.get(folded) ?? path;
  }

  return {
    makeFolder: async (path) => void files.set(`${allowed(path)}/`, Buffer.alloc(0)),
    sizeOf: async (path) => files.get(path)?.length,
    async createFile(asked) {
      const path = allowed(asked);
      const pieces: Uint8Array[] = [];
      files.set(path, Buffer.alloc(0));
      return {
        write: async (bytes) => void pieces.push(bytes),
        close: async () => void files.set(path, Buffer.concat(pieces)),
        discard: async () => void files.delete(path),
      };
    },
  };
}

/** Adds a ZIP's contents, less its one top folder. */
export function unpack(zip: Uint8Array, files: Exported = new Map()): Exported {
  for (const [path, bytes] of Object.entries(unzipSync(zip)))
    files.set(path.slice(path.indexOf('/') + 1), Buffer.from(bytes));
  return files;
}

export const unpackingInto = (files: Exported, maxBytes = Infinity): ZipSaver => ({
  maxBytes,
  async save(download) {
    const pieces = [];
    for await (const piece of download.stream()) pieces.push(piece);
    unpack(Buffer.concat(pieces), files);
  },
});
