import { isApiError } from '../api/errors';
import type { Library } from '../library/library';
import { groupBy } from '../lists';
import { allUploads, type QueueSnapshot } from '../uploads/queue/snapshot';
import type { WorkspaceHub } from '../workspaces/workspaceHub';
import type { NetworkState, Scheduler } from './scheduler';

interface Facts {
  version: string;
  /** Such as "ios 18.2". Never the device's own name, which is usually its owner's. */
  platform: string;
  now: number;
  network: NetworkState;
  scheduler: Pick<Scheduler, 'log' | 'report'>;
  hub: Pick<WorkspaceHub, 'workspaces' | 'error'>;
  library: Pick<Library, 'isComplete' | 'unreadable' | 'error'>;
  queue: QueueSnapshot;
}

const MOST_CAUSES = 3;

const time = (at: number | null): string => (at === null ? 'never' : new Date(at).toISOString());

/** Its kind alone, since a message or a stack may quote a file's name, an address or a key. */
function kindOfError(error: unknown, causes = MOST_CAUSES): string {
  if (error === null) return 'none';
  if (isApiError(error)) {
    return `${error.status} ${/^[a-z_]{1,40}$/.test(error.code) ? error.code : 'refused'}`;
  }
  if (!(error instanceof Error)) return typeof error;
  const kind = /^[A-Za-z]{1,30}Error$/.test(error.name) ? error.name : 'Error';
  const hasCause = error.cause instanceof Error && causes > 0;
  return hasCause ? `${kind} from ${kindOfError(error.cause, causes - 1)}` : kind;
}

/**
 * The state of this device, as text that is safe to post in public. It is built from counts, times
 * and our own words: no name, address, id or key is read, so none has to be scrubbed out.
 */
export function writeDiagnostics(facts: Facts): string {
  const { network, scheduler, hub, library, queue } = facts;
  const uploads = groupBy(allUploads(queue), ({ status, cause }) =>
    cause ? `${status} (${cause})` : status,
  );
  const sections: Record<string, string[]> = {
    [`Glassine ${facts.version}`]: [
      `platform: ${facts.platform}`,
      `time: ${time(facts.now)}`,
      `network: ${network.online ? (network.wifi ? 'Wi-Fi' : 'mobile data') : 'offline'}`,
    ],
    Workspaces: [
      ...hub.workspaces.map(({ role, keyring }) => `${role}, key version ${keyring.keyVersion}`),
      `error: ${kindOfError(hub.error)}`,
    ],
    Library: [
      `complete: ${library.isComplete}`,
      `unreadable: ${library.unreadable}`,
      `error: ${kindOfError(library.error)}`,
    ],
    Uploads: [
      `held: ${queue.hold ?? 'no'}`,
      ...[...uploads].map(([state, { length }]) => `${state}: ${length}`),
    ],
    Tasks: scheduler
      .report()
      .map(
        ({ name, runs, waiting, failing, succeededAt }) =>
          `${name}: ${runs} runs, ${waiting} waiting, ${failing} failing, succeeded ${time(succeededAt)}`,
      ),
    Failures: scheduler.log.map(
      ({ task, error, count, lastAt }) =>
        `${time(lastAt)} ${task} #${count}: ${kindOfError(error)}`,
    ),
  };
  return Object.entries(sections)
    .map(([title, lines]) => [title, ...(lines.length > 0 ? lines : ['none'])].join('\n  '))
    .join('\n');
}
