import type { Vault } from '../accounts/vault';
import type { LiveEvent } from '../api/contracts/events';
import { followEvents } from '../api/transport/followEvents';
import { deviceEvents } from '../api/contracts/workspaces';
import { toBase64 } from '../bytes';
import { SECOND } from '../clock';
import { NewerFormatError } from '../crypto/DecryptionError';
import { workspaceKey } from '../crypto/workspaceKeys';
import { wipeIndex } from '../library/indexCache';
import { SyncedWorkspace, type Device } from '../library/syncedWorkspace';
import { createListeners, type Listeners } from '../listeners';
import { remembered } from '../lists';
import { ignoreFailure, oneAtATime, paced } from '../pacing';
import { forgetMissingWork } from '../restoring/missingWork';
import { toList, type RowList } from '../sync/rowIndex';
import type { OpenedRow, RowKind } from '../sync/rowKinds';
import { forgetReplies } from '../sync/savedReplies';
import { SyncedRows, wipeRows } from '../sync/syncedRows';
import { ensureWorkspaces } from './manageWorkspaces';
import { readSavedWorkspaces, saveWorkspaces } from './savedWorkspaces';
import { withDistinctNames, type Workspace } from './workspace';

const SWEEP_GAP_MS = 2 * SECOND;

const FACTS = ['name', 'role', 'ownerName', 'keyring'] as const;

const isSameList = (some: readonly unknown[], others: readonly unknown[]): boolean =>
  some.length === others.length && some.every((one, index) => one === others[index]);

const keyOf = ({ keyring }: Workspace): string => toBase64(workspaceKey(keyring));

/** Keeps what has not changed, and never goes back to a key that a removed member still holds. */
function updated(known: Workspace | undefined, latest: Workspace): Workspace {
  if (!known || latest.keyring.keyVersion > known.keyring.keyVersion) return latest;
  const { keyVersion } = latest.keyring;
  // A removal that is done again after a restore from backup makes another key of the same version.
  const isRemade = keyVersion === known.keyring.keyVersion && keyOf(latest) !== keyOf(known);
  if (isRemade) return latest;
  const next = { ...latest, keyring: known.keyring };
  return FACTS.every((fact) => next[fact] === known[fact]) ? known : next;
}

/** One kind's rows from every workspace, newest first. */
export interface StudioList<Row> extends RowList<Row> {
  /** As far as the workspace that is furthest behind, once any has something to show. */
  loaded: SyncedRows['loaded'];
  /** Why a workspace's last sync failed, or null. */
  error: unknown;
}

function loadedOf(sources: SyncedRows[]): SyncedRows['loaded'] {
  if (sources.every(({ loaded }) => loaded === 'nothing')) return 'nothing';
  return sources.every(({ loaded }) => loaded === 'all') ? 'all' : 'newest';
}

/** An account's workspaces on one device, and the one event stream that keeps them up to date. */
export class WorkspaceHub {
  /** Empty until the cache or the server has answered. */
  workspaces: readonly Workspace[] = [];
  /** How many more there are that only a later release can open. */
  newerCount = 0;
  /** Why the last refresh failed, or null. */
  error: unknown = null;

  readonly #device: Device & { vault: Vault };
  readonly #firstName: string;
  readonly #opened = new Map<string, SyncedWorkspace>();
  readonly #rows = new Map<string, SyncedRows>();
  readonly #lists = new Map<RowKind, { from: unknown[]; list: StudioList<unknown> }>();
  readonly #removedIds = new Set<string>();
  readonly #changes = createListeners();
  readonly #removals = createListeners<string>();
  readonly #events = new Map<string, Listeners<LiveEvent>>();
  readonly #cacheRead: Promise<void>;
  readonly #sweepSoon: () => void;

  /** An account that owns no workspace is given one called `firstName`. */
  constructor(device: Device & { vault: Vault }, firstName: string) {
    this.#device = device;
    this.#firstName = firstName;
    this.#sweepSoon = paced(device.clock, SWEEP_GAP_MS, () => this.#sweepReplies());
    this.#cacheRead = readSavedWorkspaces(device.vault).then(
      (saved) => this.#show(saved),
      ignoreFailure,
    );
  }

  subscribe = this.#changes.add;

  /** Reloads the list and its keys, and wipes each workspace that is no longer in it. */
  refresh = oneAtATime(async (): Promise<void> => {
    await this.#cacheRead;
    const known = new Map(this.workspaces.map((workspace) => [workspace.id, workspace]));
    try {
      const { workspaces, needNewerApp, unopenedIds } = await ensureWorkspaces(
        this.#device.account,
        this.#firstName,
      );
      const shown = [
        ...withDistinctNames(workspaces, this.#firstName).map((workspace) =>
          updated(known.get(workspace.id), workspace),
        ),
        // These stay as they were last read, or their index and their uploads would be wiped.
        ...unopenedIds.flatMap((id) => known.get(id) ?? []),
      ];
      if (shown.length === 0 && needNewerApp.length > 0) throw new NewerFormatError('workspace');
      this.newerCount = needNewerApp.filter(({ id }) => !known.has(id)).length;
      this.#show(shown);
    } catch (error) {
      this.#show(this.workspaces, error);
      throw error;
    }
    for (const { id } of this.workspaces) known.delete(id);
    await Promise.all([...known.keys()].map((id) => this.#wipe(id)));
    await saveWorkspaces(this.#device.vault, this.workspaces);
  });

  /** Starts loading the workspace's index, the first time that it is asked for. */
  open = (id: string): SyncedWorkspace | undefined => {
    const workspace = this.workspaces.find((one) => one.id === id);
    if (!workspace) return undefined;
    return remembered(this.#opened, id, () => {
      const opened = new SyncedWorkspace(this.#device, workspace, this.rows(id));
      opened.hear(Infinity);
      return opened;
    });
  };

  /** The workspace, only if something has opened it already. */
  ifOpen = (id: string): SyncedWorkspace | undefined => this.#opened.get(id);

  /** Starts loading the workspace's galleries, links and the like, without its files. */
  rows = (workspaceId: string): SyncedRows | undefined => {
    const workspace = this.workspaces.find(({ id }) => id === workspaceId);
    if (!workspace) return undefined;
    return remembered(this.#rows, workspaceId, () => {
      const rows = new SyncedRows(this.#device, workspace);
      rows.subscribe((kinds) => {
        this.#changes.tell();
        if (kinds.length > 0 && loadedOf(this.everyWorkspacesRows()) === 'all') this.#sweepSoon();
        for (const kind of kinds) this.#events.get(kind)?.tell({ kind, workspaceId });
      });
      rows.syncSoon();
      return rows;
    });
  };

  everyWorkspacesRows(): SyncedRows[] {
    return this.workspaces.flatMap(({ id }) => this.rows(id) ?? []);
  }

  /** Resolves once every change committed before the call is in the lists. */
  syncRows = async (): Promise<void> => {
    await Promise.all(this.everyWorkspacesRows().map((rows) => rows.sync()));
  };

  /** The same object until it changes, which `subscribe` tells of. */
  list<Kind extends RowKind>(kind: Kind): StudioList<OpenedRow<Kind>> {
    const sources = this.everyWorkspacesRows();
    const snapshots = sources.map((rows) => rows.snapshot(kind));
    const loaded = loadedOf(sources);
    const error = sources.find((rows) => rows.error)?.error ?? null;
    const from = [...snapshots, loaded, error];
    let known = this.#lists.get(kind);
    if (!known || !isSameList(known.from, from)) {
      known = { from, list: { ...toList(snapshots), loaded, error } };
      this.#lists.set(kind, known);
    }
    return known.list as StudioList<OpenedRow<Kind>>;
  }

  /** A listener that comes late is told of the removals that it missed. */
  onRemoved = (listener: (workspaceId: string) => void): (() => void) => {
    for (const id of this.#removedIds) listener(id);
    return this.#removals.add(listener);
  };

  /**
   * Beside the server's kinds there is `connected`, after which events may have been missed, and
   * each kind of row, once a change to such rows has reached this device.
   */
  onEvent(kind: string, listener: (event: LiveEvent) => void): () => void {
    return remembered(this.#events, kind, createListeners<LiveEvent>).add(listener);
  }

  /** Follows the server until the returned function is called. */
  connect(): () => void {
    const { account, clock } = this.#device;
    return followEvents({
      url: account.api.url(deviceEvents, {}),
      headers: account.api.headers,
      clock,
      onOpen: () => this.#hear({ kind: 'connected' }),
      onEvent: (event) => this.#hear(event),
      // The same refusal to an ordinary call is what tells the app that its session has ended.
      onRefusal: () => void this.refresh().catch(ignoreFailure),
    });
  }

  #hear(event: LiveEvent): void {
    const { kind, workspaceId, changeNumber } = event;
    const isRetry = kind === 'heartbeat' && this.error !== null;
    if (kind === 'library') this.#opened.get(String(workspaceId))?.hear(Number(changeNumber));
    if (kind === 'rows') this.rows(String(workspaceId))?.syncSoon();
    for (const rows of this.#rows.values()) {
      if (kind === 'connected' || (kind === 'heartbeat' && rows.error)) rows.syncSoon();
    }
    if (isRetry || ['connected', 'access', 'workspace'].includes(kind)) {
      this.refresh().catch(ignoreFailure);
    }
    this.#events.get(kind)?.tell(event);
  }

  #show(workspaces: readonly Workspace[], error: unknown = null): void {
    if (!isSameList(this.workspaces, workspaces)) this.workspaces = workspaces;
    this.error = error;
    for (const workspace of workspaces) {
      for (const held of [this.#opened.get(workspace.id), this.#rows.get(workspace.id)]) {
        if (held) held.workspace = updated(held.workspace, workspace);
      }
      this.#removedIds.delete(workspace.id);
    }
    this.#changes.tell();
  }

  async #wipe(id: string): Promise<void> {
    this.#removedIds.add(id);
    this.#removals.tell(id);
    for (const held of [this.#opened, this.#rows]) {
      await held.get(id)?.close();
      held.delete(id);
    }
    await wipeIndex(this.#device.vault, id);
    await wipeRows(this.#device.vault, id);
    await forgetMissingWork(this.#device.vault, id);
    await this.#sweepReplies();
  }

  /** What was saved of a gallery, link or request goes when it is deleted or out of reach. */
  #sweepReplies(): Promise<void> {
    const { vault, account } = this.#device;
    const held = [...this.#rows.values()];
    return forgetReplies(vault, (id) => id === account.userId || held.some((rows) => rows.has(id)));
  }
}
