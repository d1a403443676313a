import type { Account } from '../accounts/account';
import type { Vault } from '../accounts/vault';
import type { LiveEvent } from '../api/contracts/events';
import { listArrivals, type ArrivalsQuery } from '../api/contracts/requests';
import { listOwedGrants } from '../api/contracts/sharing';
import { SECOND } from '../clock';
import { needsUpgrade, upgradeGallery } from '../galleries/editGallery';
import { adoptArrivals, retryUnreadable } from '../requests/adopt';
import { isAtLeast } from '../rules/roles';
import { settleOwedGrants } from '../sharing/owedGrants';
import { needsCheck, settle } from '../signatures/settle';
import { finishRemovals } from '../team/finishRemovals';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import type { Workspace } from '../workspaces/workspace';
import type { WorkspaceHub } from '../workspaces/workspaceHub';
import { tryEach, type Ask, type Task } from './scheduler';

export interface TaskDevice {
  account: Account;
  vault: Vault;
  hub: WorkspaceHub;
}

interface WorkspaceTask<Name extends string> extends Omit<Task<Name>, 'run' | 'watch'> {
  /** The kinds of live event after which a workspace may have work. */
  events: readonly string[];
  run(workspace: Workspace, signal: AbortSignal): Promise<unknown>;
}

export const stopAll = (stops: (() => void)[]) => (): void => stops.forEach((stop) => stop());

export function watchWorkspaces(
  hub: WorkspaceHub,
  events: readonly string[],
  ask: Ask,
): () => void {
  const lastHeard = new Map<unknown, unknown>();
  let known: readonly Workspace[] = [];

  function askForChanged(): void {
    const changed = hub.workspaces.filter((workspace) => !known.includes(workspace));
    known = hub.workspaces;
    for (const { id } of changed) ask(id);
  }

  function hear({ workspaceId, changeNumber }: LiveEvent): void {
    if (changeNumber !== undefined) {
      // Each heartbeat repeats the number.
      if (lastHeard.get(workspaceId) === changeNumber) return;
      lastHeard.set(workspaceId, changeNumber);
    }
    ask(String(workspaceId));
  }

  askForChanged();
  return stopAll([
    hub.subscribe(askForChanged),
    // The run finds nothing to do, which clears any failure.
    hub.onRemoved(ask),
    hub.onEvent('connected', () => hub.workspaces.forEach(({ id }) => ask(id))),
    ...events.map((kind) => hub.onEvent(kind, hear)),
  ]);
}

/** Runs in each workspace that the person may edit: at launch, on connecting, and after `events`. */
export function inEachWorkspace<Name extends string>(
  hub: WorkspaceHub,
  { events, run, ...task }: WorkspaceTask<Name>,
): Task<Name> {
  return {
    ...task,
    watch: (ask) => watchWorkspaces(hub, events, ask),
    async run(id, signal) {
      const workspace = hub.workspaces.find((one) => one.id === id);
      if (workspace && isAtLeast(workspace.role, 'editor')) await run(workspace, signal);
    },
  };
}

/** Opening a workspace loads its whole index, so that waits until there is something to do. */
const whenAny =
  (
    { account, hub }: TaskDevice,
    query: ArrivalsQuery,
    work: (open: OpenWorkspace) => Promise<void>,
  ) =>
  async ({ id }: Workspace): Promise<void> => {
    const { files } = await account.api.call(listArrivals, { params: { id }, query });
    const open = files.length > 0 && hub.open(id);
    if (open) await work(open);
  };

export const adoptDrops = (device: TaskDevice): Task<'adoptDrops'> =>
  inEachWorkspace(device.hub, {
    name: 'adoptDrops',
    events: ['requests'],
    restMs: SECOND,
    run: whenAny(device, { which: 'new' }, adoptArrivals),
  });

export const retryDrops = (device: TaskDevice): Task<'retryDrops'> =>
  inEachWorkspace(device.hub, {
    name: 'retryDrops',
    events: ['requests'],
    restMs: 10 * SECOND,
    run: whenAny(device, { which: 'unreadable' }, retryUnreadable),
  });

export const settleGrants = ({ account, hub }: TaskDevice): Task<'settleGrants'> =>
  inEachWorkspace(hub, {
    name: 'settleGrants',
    events: ['library', 'links', 'galleries'],
    restMs: 5 * SECOND,
    async run({ id, role }) {
      const owed = await account.api.call(listOwedGrants, { params: { id }, query: {} });
      const hasWork = owed.shares.length > 0 || (owed.lacksBrandKey && role === 'owner');
      const open = hasWork && hub.open(id);
      if (open) await settleOwedGrants(open, owed);
    },
  });

export const upgradeGalleries = ({ account, hub }: TaskDevice): Task<'upgradeGalleries'> =>
  inEachWorkspace(hub, {
    name: 'upgradeGalleries',
    events: [],
    async run(workspace, signal) {
      const galleries = (await hub.rows(workspace.id)?.fetch('galleries')) ?? [];
      await tryEach(galleries.filter(needsUpgrade), async ({ id }) => {
        if (!signal.aborted) await upgradeGallery({ account, workspace }, id);
      });
    },
  });

export const checkSignatures = ({ account, hub }: TaskDevice): Task<'checkSignatures'> =>
  inEachWorkspace(hub, {
    name: 'checkSignatures',
    events: ['signatures'],
    async run(workspace) {
      const requests = (await hub.rows(workspace.id)?.fetch('signatures')) ?? [];
      await tryEach(requests.filter(needsCheck), (request) => settle(account, workspace, request));
    },
  });

/** `onFinished` is the moment to show the links that have to be sent again. */
export const rotateKeys = (
  { account, vault, hub }: TaskDevice,
  onFinished: () => void,
): Task<'rotateKeys'> => ({
  name: 'rotateKeys',
  watch: (ask) => stopAll(['connected', 'team'].map((kind) => hub.onEvent(kind, () => ask()))),
  run: () =>
    finishRemovals(account, vault, (id) => hub.refresh().then(() => hub.open(id))).finally(
      onFinished,
    ),
});
