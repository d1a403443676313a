import { deviceFull } from '@glassine/core/kept/pieces';
import { MB } from '@glassine/core/rules/sizes';
import { Directory, File, Paths } from 'expo-file-system';
import type { KeptStorage } from '../../types/kept';

/** Left free, so that the camera and the upload queue still work. */
const SPARE_BYTES = 500 * MB;
const UNFINISHED = '.part';

const freeBytes = (): number => Math.max(0, Paths.availableDiskSpace - SPARE_BYTES);

/** Files among the app's documents, which the system never clears and no backup takes. */
export function createKeptStorage(): KeptStorage {
  const folder = new Directory(Paths.document, 'kept');
  // Listing blocks the thread, so it is done once.
  let listed: Set<string> | undefined;
  const names = (): Set<string> =>
    (listed ??= new Set(folder.exists ? folder.list().map(({ name }) => name) : []));

  return {
    async get(name) {
      const file = new File(folder, name);
      if (file.exists) return file.bytes();
      listed?.delete(name);
      return undefined;
    },
    async set(name, bytes) {
      if (bytes.length > freeBytes()) throw deviceFull();
      // Named only once it is whole, in case the app is killed.
      const file = new File(folder, name + UNFINISHED);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
      await file.move(new File(folder, name), { overwrite: true });
      names().add(name);
    },
    async delete(name) {
      const file = new File(folder, name);
      if (file.exists) file.delete();
      names().delete(name);
    },
    keys: async (prefix) => [...names()].filter((name) => name.startsWith(prefix)),
    async clear() {
      listed = undefined;
      if (folder.exists) folder.delete();
    },
    freeBytes: async () => freeBytes(),
  };
}
