import type { Vault } from '../accounts/vault';
import { getRowChanges, type FeedRow, type RowChanges } from '../api/contracts/sync';
import { isUnreadable } from '../api/contracts/unreadable';
import { isApiError } from '../api/errors';
import { bytesToText, textToBytes } from '../bytes';
import { SECOND } from '../clock';
import { newId } from '../crypto/random';
import type { Device } from '../library/syncedWorkspace';
import { createListeners } from '../listeners';
import { groupBy } from '../lists';
import { ignoreFailure, oneAtATime, paced } from '../pacing';
import { MISSING_KINDS, noteMissingWork, type Unmet } from '../restoring/missingWork';
import { isAtLeast } from '../rules/roles';
import { loadWorkspace } from '../workspaces/loadWorkspaces';
import type { Workspace } from '../workspaces/workspace';
import { createPagedCache, type PagedCache, type PageFormat } from './pagedCache';
import {
  RowIndex,
  openRows,
  toList,
  type HeldRow,
  type KindSnapshot,
  type RowList,
} from './rowIndex';
import { ROW_KINDS, type OpenedRow, type RowKind } from './rowKinds';

/** With 200 guests hearting, events come faster than they can be fetched. */
const SYNC_GAP_MS = 50;
const SAVE_GAP_MS = 2 * SECOND;

interface Position {
  cursor: string;
  leftOutUpTo: RowChanges['leftOutUpTo'];
}

/** Rows are saved as they were sent, and opened at each start by whichever release is running. */
const ROW_PAGES: PageFormat<FeedRow> = {
  entriesPerPage: 200,
  kindOf: ({ kind }) => kind,
  groupOf: ({ kind }) => kind,
  timeOf: ({ at }) => at,
  encode: (rows) => textToBytes(JSON.stringify(rows)),
  decode: (bytes) => JSON.parse(bytesToText(bytes)) as FeedRow[],
};

const prefixOf = (workspaceId: string): string => `rows/${workspaceId}/`;

export const wipeRows = (vault: Vault, workspaceId: string): Promise<void> =>
  vault.deleteAll(prefixOf(workspaceId));

const NO_ROWS: KindSnapshot = { timed: [], leftOutUpTo: null };

const isDamaged = ({ value }: HeldRow): boolean =>
  isUnreadable(value) && value.unreadable === 'damaged';

const createdAtOf = ({ sent }: HeldRow): number =>
  (sent.row as { createdAt?: number } | null)?.createdAt ?? 0;

function toUnmet(row: HeldRow): Unmet {
  const { title, name } = row.value as { title?: string; name?: string | null };
  return { name: title ?? name ?? '', createdAt: createdAtOf(row) };
}

/**
 * A workspace's galleries, links, requests, signatures and activity on this device. They start from
 * its cache, follow the change feed and are saved, without the workspace's files being loaded.
 */
export class SyncedRows {
  workspace: Workspace;
  /** `newest` once the top of every list is here, from the cache or the server. */
  loaded: 'nothing' | 'newest' | 'all' = 'nothing';
  /** Why the last sync failed, or null. */
  error: unknown = null;

  readonly #device: Device;
  readonly #index = new RowIndex();
  readonly #listeners = createListeners<string[]>();
  readonly #untilNextSync = new Set<() => void>();
  readonly #cacheRead: Promise<void>;
  readonly #saveSoon: () => void;
  #cache: PagedCache<FeedRow, Position> | undefined;
  #saving: Promise<unknown> = Promise.resolve();
  #cursor: string | undefined;
  #mayLackKey = false;

  /** Syncs in the background, at a pace. */
  readonly syncSoon: () => void;

  constructor(device: Device, workspace: Workspace) {
    const { account, clock, vault } = device;
    this.#device = device;
    this.workspace = workspace;
    const newPageId = (): string => newId(account.primitives);
    this.#cache = vault && createPagedCache(vault, prefixOf(workspace.id), ROW_PAGES, newPageId);
    this.syncSoon = paced(clock, SYNC_GAP_MS, this.sync);
    this.#saveSoon = paced(clock, SAVE_GAP_MS, () => this.#save());
    // Whatever the cache cannot give, the server does.
    this.#cacheRead = this.#readCache().catch(ignoreFailure);
  }

  /** The listener is given the kinds whose rows changed, if any did. */
  subscribe = this.#listeners.add;

  /** As the server last sent it. */
  get<Kind extends RowKind>(kind: Kind, id: string): OpenedRow<Kind> | undefined {
    return this.#maySee(kind) ? this.#index.get(kind, id) : undefined;
  }

  has(id: string): boolean {
    return this.#index.has(id);
  }

  snapshot(kind: RowKind): KindSnapshot {
    return this.#maySee(kind) ? this.#index.snapshot(kind) : NO_ROWS;
  }

  list<Kind extends RowKind>(kind: Kind): RowList<OpenedRow<Kind>> {
    return toList([this.snapshot(kind)]);
  }

  /** The workspace holds something that this release has no screen for. */
  get hasUnknownKinds(): boolean {
    return this.#index.hasUnknownKinds;
  }

  /** Resolves once every change committed before the call is here. */
  sync = oneAtATime(async (): Promise<void> => {
    await this.#cacheRead;
    const from = this.#cursor;
    const foreseen = [...this.#untilNextSync];
    try {
      await this.#follow();
      this.error = null;
      this.loaded = 'all';
      for (const withdraw of foreseen) {
        this.#untilNextSync.delete(withdraw);
        withdraw();
      }
      if (this.#cursor !== from) this.#saveSoon();
    } catch (error) {
      this.error = error;
      throw error;
    } finally {
      this.#announce();
    }
  });

  /** The readable rows of a kind, as the server has them now. */
  async fetch<Kind extends RowKind>(kind: Kind): Promise<readonly OpenedRow<Kind>[]> {
    await this.sync();
    return this.list(kind).rows;
  }

  /** Shows `fields` on a row at once, and takes them back if `write` fails. */
  async change<Kind extends RowKind, Result>(
    expected: { kind: Kind; id: string; fields: Partial<OpenedRow<Kind>> },
    write: () => Promise<Result>,
  ): Promise<Result> {
    const withdraw = this.#index.foresee(expected);
    this.#announce();
    try {
      const result = await write();
      this.#untilNextSync.add(withdraw);
      return result;
    } catch (error) {
      withdraw();
      this.#announce();
      throw error;
    } finally {
      this.syncSoon();
    }
  }

  /** Once this resolves, nothing more is written to the device. */
  async close(): Promise<void> {
    this.#cache = undefined;
    await this.#saving.catch(ignoreFailure);
  }

  /** A lowered role hides rows at once. The sync that follows removes them. */
  #maySee(kind: RowKind): boolean {
    return isAtLeast(this.workspace.role, ROW_KINDS[kind].role);
  }

  #announce(): void {
    this.#listeners.tell(this.#index.takeChangedKinds());
  }

  async #follow(): Promise<void> {
    try {
      await this.#pageThrough(this.#cursor);
    } catch (error) {
      if (!isApiError(error, 'cursor_expired')) throw error;
      this.#cursor = undefined;
      await this.#pageThrough(undefined);
    }
  }

  async #pageThrough(from: string | undefined): Promise<void> {
    const { api } = this.#device.account;
    const params = { id: this.workspace.id };
    // A sync from the start hears of no removals: whatever it does not send again is gone.
    const earlier = new Set(from ? [] : this.#index.everyRow().map(({ sent }) => sent));
    const leftOutUpTo = {};
    let cursor = from;
    for (let hasMore = true; hasMore;) {
      const page = await api.call(getRowChanges, { params, query: { cursor } });
      await this.#take(page.rows, page.removed);
      await this.#retryDamaged();
      Object.assign(leftOutUpTo, page.leftOutUpTo);
      ({ cursor, hasMore } = page);
      if (hasMore) this.#showNewest();
    }
    if (!from) {
      const held = this.#index.everyRow();
      const unmet = held.filter(({ sent }) => earlier.has(sent));
      const metTimes = held.filter(({ sent }) => !earlier.has(sent)).map(createdAtOf);
      await this.#noteMissing(unmet, metTimes);
      this.#index.apply(
        [],
        unmet.map(({ sent }) => sent),
      );
      this.#index.leaveOut(leftOutUpTo);
    }
    this.#index.trim();
    this.#cursor = cursor;
  }

  async #noteMissing(unmet: HeldRow[], metTimes: number[]): Promise<void> {
    for (const kind of MISSING_KINDS) {
      if (kind === 'files' || !this.#maySee(kind)) continue;
      const ofKind = unmet.filter(({ sent }) => sent.kind === kind).map(toUnmet);
      await noteMissingWork(this.#device, this.workspace.id, kind, ofKind, metTimes);
    }
  }

  async #take(rows: readonly FeedRow[], removed: RowChanges['removed'] = []): Promise<void> {
    const opened = await openRows(this.#device.account.primitives, this.workspace.keyring, rows);
    this.#mayLackKey ||= opened.some(isDamaged);
    this.#index.apply(opened, removed);
  }

  /** A row also fails to decrypt when the key has rotated and this device has yet to hear of it. */
  async #retryDamaged(): Promise<void> {
    if (!this.#mayLackKey) return;
    const latest = await loadWorkspace(this.#device.account, this.workspace.id);
    if (latest.keyring.keyVersion >= this.workspace.keyring.keyVersion) this.workspace = latest;
    const damaged = this.#index.everyRow().filter(isDamaged);
    await this.#take(damaged.map(({ sent }) => sent));
    this.#mayLackKey = false;
  }

  #showNewest(): void {
    if (this.loaded === 'nothing') this.loaded = 'newest';
    this.#announce();
  }

  /** Reads each kind's newest page, then each one's second, and lets the screen draw in between. */
  async #readCache(): Promise<void> {
    const cache = this.#cache;
    const manifest = await cache?.readManifest();
    if (!cache || !manifest) return;
    const pages = manifest.pages.sort((a, b) => b.newestAt - a.newestAt);
    const byKind = [...groupBy(pages, ({ groups }) => groups[0]).values()];
    let isWhole = true;
    this.#index.leaveOut(manifest.position.leftOutUpTo);

    for (let turn = 0; byKind.some(({ length }) => turn < length); turn++) {
      if (turn > 0) {
        this.#showNewest();
        await new Promise<void>((resolve) => this.#device.clock.after(0, resolve));
      }
      const due = byKind.flatMap((ofKind) => ofKind[turn] ?? []);
      const read = await Promise.all(due.map((page) => cache.readPage(page)));
      isWhole &&= !read.includes(undefined);
      await this.#take(read.flatMap((rows) => rows ?? []));
    }
    if (isWhole) {
      this.#cursor = manifest.position.cursor;
      this.loaded = 'all';
    }
    this.#showNewest();
  }

  #save(): Promise<unknown> {
    const cursor = this.#cursor;
    if (this.#cache && cursor) {
      const rows = this.#index.everyRow().map(({ sent }) => sent);
      this.#saving = this.#cache.save(rows, { cursor, leftOutUpTo: this.#index.leftOutUpTo });
    }
    return this.#saving;
  }
}
