import pLimit from 'p-limit';
import type { Account } from '../../accounts/account';
import type { ByteStore } from '../../accounts/vault';
import { getRendition } from '../../api/contracts/uploads';
import type { Picture } from '../../api/contracts/uploadsFields';
import { isTemporary, transportFailure } from '../../api/errors';
import type { Bytes } from '../../bytes';
import { pause, throwIfCancelled } from '../../cancelling';
import { SECOND, type Clock } from '../../clock';
import { decryptWhole } from '../../crypto/content';
import { decryptedSize } from '../../crypto/contentSizes';
import { contentOf, renditionName } from '../../crypto/renditions';
import type { LocalUrl } from '../../downloads/download';
import type { FileItem } from '../../library/item';
import { chunks } from '../../lists';
import { MB } from '../../rules/sizes';
import { createPictureStore, type PictureState } from './pictureStore';
import { openShelf } from './shelf';

const LIMITS = {
  thumbnail: { maxBytes: 300 * MB, keptBytes: 12 * MB, fetchesAtOnce: 6 },
  preview: { maxBytes: 200 * MB, keptBytes: 10 * MB, fetchesAtOnce: 3 },
};
const FILLS_AT_ONCE = 3;
const BACK_OFF = { firstMs: SECOND / 2, longestMs: 30 * SECOND };

export interface PictureCache {
  /** The picture's address, if it is ready now. */
  peek(file: FileItem): string | undefined;
  stateOf(file: FileItem): PictureState;
  /** Loads the picture and keeps it until the returned function is called. */
  hold(file: FileItem, onChange: () => void): () => void;
  /** Puts these on the device, undrawn, whenever the screen waits for nothing. */
  fill(files: readonly FileItem[], signal: AbortSignal): Promise<void>;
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
  /** From the shoots that are kept on the device. */
  readKept?: (file: FileItem, picture: Picture) => Promise<Bytes | undefined>;
}

const prefixOf = (file: FileItem): string => `${file.workspaceId}/${file.id}`;

/** Looks in memory, then on the device, then on the server. */
export function createPictureCache(
  picture: Picture,
  { account, vault, clock, toUrl, readKept }: PictureCacheParts,
): PictureCache {
  const { maxBytes, keptBytes, fetchesAtOnce } = LIMITS[picture];
  const shelf = openShelf({ store: vault, prefix: `pictures/${picture}/`, maxBytes, clock });
  // Only fetches take turns, so that a slow connection holds up nothing that is on the device.
  const store = createPictureStore({ clock, keptBytes, lanes: {}, backOff: BACK_OFF });
  const limit = pLimit(fetchesAtOnce);

  const nameOf = (file: FileItem): string =>
    renditionName(prefixOf(file), file.pictures[picture]?.revision);

  async function keep(file: FileItem, bytes: Bytes): Promise<void> {
    const isReplacement = nameOf(file) !== prefixOf(file);
    if (isReplacement) await shelf.removeAll(prefixOf(file));
    await shelf.put(nameOf(file), bytes);
  }

  async function download(file: FileItem, signal: AbortSignal): Promise<Bytes> {
    throwIfCancelled(signal);
    const content = contentOf(file, picture);
    const params = { id: file.id, rendition: content.rendition };
    const sealed = await account.api.download(getRendition, { params, signal });
    if (decryptedSize(sealed.length) !== content.plainSize) throw transportFailure('cut_short');
    return decryptWhole(account.primitives, content, sealed);
  }

  // A full or failing disk costs only the offline copy, never the picture on screen.
  async function read(file: FileItem, signal: AbortSignal): Promise<Bytes> {
    // Lets the screen draw the tiles before their requests take the thread.
    await pause(clock, 0, signal);
    const kept =
      (await readKept?.(file, picture)) ?? (await shelf.get(nameOf(file)).catch(() => undefined));
    // After a restore from backup, a revision can be made a second time, and differently.
    if (kept?.length === contentOf(file, picture).plainSize) return kept;
    const bytes = await limit(() => download(file, signal));
    throwIfCancelled(signal);
    keep(file, bytes).catch(() => undefined);
    return bytes;
  }

  async function fillIn(file: FileItem, signal: AbortSignal): Promise<void> {
    if ((await shelf.has(nameOf(file))) || (await readKept?.(file, picture))) return;
    try {
      await keep(file, await download(file, signal));
    } catch (error) {
      // A picture that is damaged says so when it is looked at.
      if (isTemporary(error)) throw error;
    }
  }

  return {
    async fill(files, signal) {
      // One enormous folder must not push out every other.
      let room = maxBytes / 2;
      const fitting = files.filter(
        (file) => file.pictures[picture] && (room -= contentOf(file, picture).plainSize) >= 0,
      );
      for (const some of chunks(fitting, FILLS_AT_ONCE)) {
        await store.whenShown();
        throwIfCancelled(signal);
        await Promise.all(some.map((file) => fillIn(file, signal)));
      }
    },
    peek: (file) => store.peek(nameOf(file)).url,
    stateOf: (file) => store.peek(nameOf(file)),
    hold(file, onChange) {
      async function load(signal: AbortSignal): Promise<LocalUrl & { sizeBytes: number }> {
        const bytes = await read(file, signal);
        return { ...toUrl(bytes), sizeBytes: bytes.length };
      }
      return store.hold({ key: nameOf(file), small: false, load }, { urgency: 'now', onChange });
    },
    forget(workspaceId) {
      store.forgetAll(workspaceId);
      return shelf.removeAll(workspaceId);
    },
    close: () => store.forgetAll(''),
  };
}
