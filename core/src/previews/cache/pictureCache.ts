import pLimit from 'p-limit';
import type { Account } from '../../accounts/account';
import type { ByteStore } from '../../accounts/vault';
import type { Picture } from '../../api/contracts/uploadsFields';
import type { Bytes } from '../../bytes';
import { pause, throwIfCancelled } from '../../cancelling';
import type { Clock } from '../../clock';
import type { LocalUrl } from '../../downloads/download';
import { openLibraryFile } from '../../downloads/libraryFiles';
import type { FileItem } from '../../library/item';
import { MB } from '../../rules/sizes';
import { createLeases, type Lease } from './leases';
import { openShelf } from './shelf';

const LIMITS = {
  thumbnail: { maxBytes: 300 * MB, idleInMemory: 300, fetchesAtOnce: 6 },
  preview: { maxBytes: 200 * MB, idleInMemory: 12, fetchesAtOnce: 3 },
};

export interface PictureCache {
  peek(file: FileItem): string | undefined;
  take(file: FileItem): Lease;
  /** Removes a workspace's pictures from memory and from the device. */
  forget(workspaceId: string): Promise<void>;
  /** Lets go of everything decrypted. */
  close(): void;
}

interface PictureCacheParts {
  account: Account;
  vault: ByteStore;
  clock: Clock;
  toUrl: (jpeg: Bytes) => LocalUrl;
}

const nameOf = (file: FileItem): string => `${file.workspaceId}/${file.id}`;

/** Looks in memory, then on the device, then on the server. */
export function createPictureCache(
  picture: Picture,
  { account, vault, clock, toUrl }: PictureCacheParts,
): PictureCache {
  const { maxBytes, idleInMemory, fetchesAtOnce } = LIMITS[picture];
  const shelf = openShelf({ store: vault, prefix: `pictures/${picture}/`, maxBytes, clock });
  const leases = createLeases(idleInMemory);
  const limit = pLimit(fetchesAtOnce);

  // A full or failing disk costs only the offline copy, never the picture on screen.
  async function load(file: FileItem, signal: AbortSignal): Promise<Bytes> {
    // Lets the screen draw the tiles before their requests take the thread.
    await pause(clock, 0, signal);
    const kept = await shelf.get(nameOf(file)).catch(() => undefined);
    if (kept) return kept;
    const remote = openLibraryFile(account, file, picture);
    const bytes = await limit(() => remote.read({ start: 0, end: remote.size }, signal));
    throwIfCancelled(signal);
    shelf.put(nameOf(file), bytes).catch(() => undefined);
    return bytes;
  }

  return {
    peek: (file) => leases.peek(nameOf(file)),
    take: (file) => leases.take(nameOf(file), async (signal) => toUrl(await load(file, signal))),
    forget(workspaceId) {
      leases.dropAll(workspaceId);
      return shelf.removeAll(workspaceId);
    },
    close: () => leases.dropAll(''),
  };
}
