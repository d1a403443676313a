import { ApiError } from '@glassine/core/api/errors';
import { MAX_BLOB_BYTES } from '@glassine/core/downloads/browser/browserDownloads';
import { splitPath, type ExportFolder } from '@glassine/core/exporting/saving/exportFolder';
import { deviceFull } from '@glassine/core/kept/pieces';
import { i18n } from '../../../locales/i18n';
import type { Downloads } from '../../types/downloads';
import type { ExportOutlets } from '../../types/exporting';

type Folder = FileSystemDirectoryHandle;

declare const window: {
  showDirectoryPicker?(options: { id: string; mode: 'readwrite' }): Promise<Folder>;
};

/** Chromium aborts a file that its own checks dislike, which must not pass for a pause. */
function explain(error: Error): never {
  if (error.name === 'QuotaExceededError') throw deviceFull();
  if (error.name === 'AbortError') throw new ApiError(403, 'refused', i18n.t('exporting:refused'));
  throw error;
}

function exportFolder(root: Folder): ExportFolder {
  const folders = new Map([['', root]]);

  async function folderAt(path: string): Promise<Folder> {
    const known = folders.get(path);
    if (known) return known;
    const [parent, name] = await parentOf(path);
    const folder = await parent.getDirectoryHandle(name, { create: true });
    folders.set(path, folder);
    return folder;
  }

  async function parentOf(path: string): Promise<[Folder, string]> {
    const [above, name] = splitPath(path);
    return [await folderAt(above), name];
  }

  return {
    makeFolder: async (path) => void (await folderAt(path).catch(explain)),
    async createFile(path) {
      const [parent, name] = await parentOf(path);
      const file = await parent.getFileHandle(name, { create: true }).catch(explain);
      const writable = await file.createWritable().catch(async (error: Error) => {
        await parent.removeEntry(name);
        return explain(error);
      });
      return {
        write: (bytes) => writable.write(bytes).catch(explain),
        close: () => writable.close().catch(explain),
        discard: () => writable.abort().finally(() => parent.removeEntry(name)),
      };
    },
    sizeOf: (path) =>
      parentOf(path)
        .then(async ([parent, name]) => (await (await parent.getFileHandle(name)).getFile()).size)
        .catch(() => undefined),
  };
}

export const createExportOutlets = (downloads: Downloads): ExportOutlets => ({
  ways: window.showDirectoryPicker ? ['folder', 'zips'] : ['zips'],
  async open({ name, way }) {
    if (way === 'folder' && window.showDirectoryPicker) {
      const picked = await window.showDirectoryPicker({ id: 'export', mode: 'readwrite' });
      const own = picked.name === name ? picked : picked.getDirectoryHandle(name, { create: true });
      return { folder: exportFolder(await own) };
    }
    const save = await downloads.openDestination('browser');
    if (!save) throw new Error('A browser always has its downloads');
    // Without the service worker, each ZIP is put together in memory.
    return { zips: { save, maxBytes: downloads.playsRanges() ? Infinity : MAX_BLOB_BYTES } };
  },
});
