import pLimit from 'p-limit';
import type { Account } from '../accounts/account';
import type { Vault } from '../accounts/vault';
import { SECOND, type Clock } from '../clock';
import { newId } from '../crypto/random';
import type { Keyring } from '../crypto/workspaceKeys';
import { createListeners } from '../listeners';
import { ignoreFailure, oneAtATime, paced } from '../pacing';
import { noteMissingWork, type Unmet } from '../restoring/missingWork';
import { SyncedRows } from '../sync/syncedRows';
import { loadWorkspace } from '../workspaces/loadWorkspaces';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import type { Workspace } from '../workspaces/workspace';
import { FEED_START, followFeed, type Follower } from './followFeed';
import { createIndexCache, type IndexCache } from './indexCache';
import { filesAmong, type Item } from './item';
import type { Library } from './library';
import { readCachedIndex } from './readCachedIndex';
import { Replica, type Change } from './replica';

/** While 1,500 uploads finish one after another, the screen and the cache follow at this pace. */
const SYNC_GAP_MS = SECOND / 2;
const SAVE_GAP_MS = 2 * SECOND;

export interface Device {
  account: Account;
  clock: Clock;
  /** Without one, nothing is kept between runs. */
  vault?: Vault;
}

/** An `OpenWorkspace` that starts from the device's cache, follows the change feed and saves. */
export class SyncedWorkspace implements OpenWorkspace {
  readonly account: Account;
  readonly clock: Clock;
  readonly rows: SyncedRows;
  workspace: Workspace;
  library: Library;

  readonly #replica = new Replica();
  readonly #listeners = createListeners();
  readonly #loaded = new Set<string | null>();
  /** Changes that the server has taken, by what takes each off the screen. */
  readonly #untilNextSync = new Map<() => void, Change>();
  readonly #writes = pLimit(1);
  readonly #follower: Follower;
  readonly #cacheRead: Promise<void>;
  readonly #syncSoon: () => void;
  readonly #saveSoon: () => void;
  #cache: IndexCache | undefined;
  #saving: Promise<unknown> = Promise.resolve();
  #position = FEED_START;
  /** What did not open in an earlier launch may open now, so the feed is read again, once. */
  #rereads = false;

  constructor(device: Device, workspace: Workspace, rows = new SyncedRows(device, workspace)) {
    const { account, clock, vault } = device;
    this.rows = rows;
    this.account = account;
    this.clock = clock;
    this.workspace = workspace;
    this.library = this.#snapshot(null);
    this.#cache = vault && createIndexCache(vault, workspace.id, () => newId(account.primitives));
    this.#syncSoon = paced(clock, SYNC_GAP_MS, this.sync);
    this.#saveSoon = paced(clock, SAVE_GAP_MS, () => this.#save());
    this.#follower = {
      account,
      workspaceId: workspace.id,
      replica: this.#replica,
      wanted: new Set(),
      keyringWith: (keyVersion) => this.#keyringWith(keyVersion),
      onLoaded: (folderIds) => {
        this.#markLoaded(folderIds);
        // Lets the screen draw these before the rest of the index takes the thread again.
        return new Promise((resolve) => clock.after(0, resolve));
      },
      onUnmet: (ids) => noteMissingWork(device, workspace.id, 'files', this.#placesOfFiles(ids)),
    };
    // Whatever the cache cannot give, the server does.
    this.#cacheRead = this.#readCache().catch(ignoreFailure);
  }

  sync = oneAtATime(async (): Promise<Library> => {
    await this.#cacheRead;
    const from = this.#rereads ? FEED_START : this.#position;
    const foreseen = [...this.#untilNextSync.keys()];
    try {
      this.#position = await followFeed(this.#follower, from);
      this.#rereads = false;
    } catch (error) {
      this.#announce(error);
      throw error;
    }
    for (const withdraw of foreseen) {
      this.#untilNextSync.delete(withdraw);
      withdraw();
    }
    const { cursor, readBy } = this.#position;
    const hasMoved = cursor !== from.cursor || readBy !== from.readBy;
    if (hasMoved || foreseen.length > 0 || this.library.error) this.#announce(null);
    if (hasMoved) this.#saveSoon();
    return this.library;
  });

  confirmed = (id: string): Item | undefined => this.#replica.confirmed.get(id);

  async change(expected: Change, write: () => Promise<unknown>): Promise<void> {
    const withdraw = this.#replica.foresee(expected);
    this.#announce();
    try {
      await this.#writes(async () => {
        if (this.#followsUnsynced(expected)) await this.sync();
        await write();
        // The server may have done more or less than expected, so the feed has the last word.
        this.#untilNextSync.set(withdraw, expected);
      });
    } catch (error) {
      withdraw();
      this.#announce();
      throw error;
    } finally {
      this.#syncSoon();
    }
  }

  /** Syncs unless this change is here already. */
  hear(changeNumber: number): void {
    if (changeNumber > this.#position.changeNumber || this.library.error) this.#syncSoon();
  }

  /** Has a folder loaded ahead of the rest of the index. */
  want(folderId: string | null): void {
    if (!this.library.hasLoaded(folderId)) this.#follower.wanted.add(folderId);
  }

  subscribe = this.#listeners.add;

  /** Once this resolves, nothing more is written to the device. */
  async close(): Promise<void> {
    this.#cache = undefined;
    await this.#saving.catch(ignoreFailure);
  }

  /** A write decides by confirmed rows, so these must hold what this device has just done to them. */
  #followsUnsynced({ items }: Change): boolean {
    const ids = new Set(items.map(({ id }) => id));
    const earlier = [...this.#untilNextSync.values()];
    return earlier.some((change) => change.items.some(({ id }) => ids.has(id)));
  }

  /** The name of each one's folder, or at the top its own. */
  #placesOfFiles(ids: string[]): Unmet[] {
    const { tree } = this.#replica;
    return filesAmong(tree, ids).map(({ parentId, name, createdAt }) => ({
      name: tree.get(parentId ?? '')?.name ?? name,
      createdAt,
    }));
  }

  #snapshot(error: unknown): Library {
    const { cursor, newer = [] } = this.#position;
    const isComplete = cursor !== undefined;
    return {
      ...this.#replica.tree,
      isComplete,
      hasLoaded: (folderId) => isComplete || this.#loaded.has(folderId),
      unreadable: this.#position.unreadableIds.length,
      newerIn: (folderId) => newer.flatMap(({ id, parentId }) => (parentId === folderId ? id : [])),
      error,
    };
  }

  #announce(error = this.library.error): void {
    this.library = this.#snapshot(error);
    if (this.library.isComplete) this.#follower.wanted.clear();
    this.#listeners.tell();
  }

  #markLoaded(folderIds: (string | null)[]): void {
    for (const folderId of folderIds) {
      this.#follower.wanted.delete(folderId);
      this.#loaded.add(folderId);
    }
    this.#announce();
  }

  async #keyringWith(keyVersion: number): Promise<Keyring> {
    if (keyVersion > this.workspace.keyring.keyVersion) {
      const { keyring } = await loadWorkspace(this.account, this.workspace.id);
      if (keyring.keyVersion >= keyVersion) this.workspace = { ...this.workspace, keyring };
    }
    return this.workspace.keyring;
  }

  async #readCache(): Promise<void> {
    const cache = this.#cache;
    const position = cache && (await readCachedIndex({ ...this.#follower, cache }));
    if (!position) return;
    this.#position = position;
    this.#rereads = position.unreadableIds.length > 0;
    this.#announce();
  }

  #save(): Promise<unknown> {
    if (this.#cache) this.#saving = this.#cache.save(this.#replica.confirmed, this.#position);
    return this.#saving;
  }
}
