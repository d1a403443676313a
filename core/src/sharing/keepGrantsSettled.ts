import type { Api } from '../api/transport/client';
import type { LiveEvent } from '../api/contracts/events';
import { listOwedGrants } from '../api/contracts/sharing';
import { SECOND, type Clock } from '../clock';
import { remembered } from '../lists';
import { paced } from '../pacing';
import { isAtLeast } from '../rules/roles';
import type { WorkspaceHub } from '../workspaces/workspaceHub';
import { settleOwedGrants } from './owedGrants';

const REST_MS = 5 * SECOND;

/** Settles what links are owed after each change in a workspace, until the returned function is called. */
export function keepGrantsSettled(api: Api, clock: Clock, hub: WorkspaceHub): () => void {
  const settlers = new Map<string, () => void>();
  const lastHeard = new Map<string, unknown>();
  let stopped = false;

  async function settle(id: string): Promise<void> {
    const workspace = hub.workspaces.find((one) => one.id === id);
    if (stopped || !workspace || !isAtLeast(workspace.role, 'editor')) return;
    const owed = await api.call(listOwedGrants, { params: { id } });
    // Opening a workspace loads its whole index, so it waits until there is something to do.
    const hasWork = owed.shares.length > 0 || (owed.lacksBrandKey && workspace.role === 'owner');
    const open = hasWork && hub.open(id);
    if (open) await settleOwedGrants(open, owed);
  }

  function hear({ workspaceId, changeNumber }: LiveEvent): void {
    const id = String(workspaceId);
    if (changeNumber !== undefined) {
      if (lastHeard.get(id) === changeNumber) return;
      lastHeard.set(id, changeNumber);
    }
    // After a failure the next heartbeat counts as news, and so tries again.
    const work = (): Promise<unknown> => settle(id).catch(() => lastHeard.delete(id));
    remembered(settlers, id, () => paced(clock, REST_MS, work))();
  }

  const stops = ['library', 'links', 'galleries'].map((kind) => hub.onEvent(kind, hear));
  return () => {
    stopped = true;
    for (const stop of stops) stop();
  };
}
