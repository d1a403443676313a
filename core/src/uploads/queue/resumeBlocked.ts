import { getAllowance } from '../../api/contracts/uploads';
import { tryEach, type Task } from '../../background/scheduler';
import { SECOND, type Clock } from '../../clock';
import type { OpenWorkspace } from '../../workspaces/openWorkspace';
import type { Workspace } from '../../workspaces/workspace';
import type { WorkspaceHub } from '../../workspaces/workspaceHub';
import { isOverLimit } from '../failures';
import { sortByLimits, type Allowance } from '../picking/limits';
import type { UploadQueue } from './queue';
import { unreservedBytes, uploadsTo } from './snapshot';

/** No event tells a member that the owner has upgraded, or freed space in another workspace. */
const LOOK_EVERY_MS = 30 * SECOND;

interface Device {
  queue: UploadQueue;
  hub: Pick<WorkspaceHub, 'workspaces' | 'open' | 'onEvent'>;
}

/** Counts what this device has queued for the same owner, which the server has yet to hear of. */
export function withQueued(
  { queue, hub }: Device,
  { ownerId }: Workspace,
  allowance: Allowance,
): Allowance {
  const sameOwner = hub.workspaces.filter((workspace) => workspace.ownerId === ownerId);
  return { ...allowance, queuedBytes: unreservedBytes(queue.snapshot(), sameOwner) };
}

async function resumeIn(device: Device, open: OpenWorkspace, signal: AbortSignal): Promise<void> {
  const { queue } = device;
  const { account, workspace } = open;
  const uploads = uploadsTo(queue.snapshot(), workspace.id);

  const withoutFolder = uploads.filter(({ cause }) => cause === 'folder_gone');
  const library = withoutFolder.length > 0 ? await open.sync() : open.library;
  for (const { id, folderId } of withoutFolder)
    if (folderId && library.get(folderId)) queue.retry(id);

  const overLimit = uploads.filter(({ cause }) => isOverLimit(cause));
  if (overLimit.length === 0) return;
  const allowance = await account.api.call(getAllowance, { params: { id: workspace.id }, signal });
  const sized = overLimit.map(({ id, source }) => ({ id, size: source.size }));
  for (const { id } of sortByLimits(withQueued(device, workspace, allowance), sized).fitting) {
    queue.retry(id);
  }
}

/** Retries blocked files once the plan has room for them, or their folder has been restored. */
export function resumeUploads(device: Device, clock: Clock): Task<'resumeUploads'> {
  const { queue, hub } = device;
  return {
    name: 'resumeUploads',
    restMs: 2 * SECOND,
    watch(ask) {
      let stopTimer = clock.after(LOOK_EVERY_MS, function look() {
        stopTimer = clock.after(LOOK_EVERY_MS, look);
        ask();
      });
      const stops = ['connected', 'profile', 'library'].map((kind) =>
        hub.onEvent(kind, () => ask()),
      );
      return () => [stopTimer, ...stops].forEach((stop) => stop());
    },
    run(_key, signal) {
      const blocked = queue.snapshot().batches.filter(({ tally }) => tally.failed > 0);
      const opened = blocked.flatMap(({ targetId }) => hub.open(targetId) ?? []);
      return tryEach(new Set(opened), (open) => resumeIn(device, open, signal));
    },
  };
}
