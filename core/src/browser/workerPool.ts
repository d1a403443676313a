import { unlessCancelled } from '../cancelling';
import { SECOND, systemClock } from '../clock';

/** A worker keeps the memory of its largest job, so an idle one is ended. */
const IDLE_MS = 20 * SECOND;

export type RunInWorker<Job, Result> = (
  job: Job,
  signal?: AbortSignal,
  transfer?: Transferable[],
) => Promise<Result>;

/**
 * Gives each job a worker to itself, so that one which hangs or crashes is ended alone. A worker
 * answers null when its job fails.
 */
export function createWorkerPool<Job, Result>(startWorker: () => Worker): RunInWorker<Job, Result> {
  const idle = new Map<Worker, () => void>();

  function borrow(): Worker {
    const [[worker, stopTimer] = [startWorker()]] = idle;
    idle.delete(worker);
    stopTimer?.();
    return worker;
  }

  function end(worker: Worker): void {
    idle.delete(worker);
    worker.terminate();
  }

  return async (job, signal, transfer = []) => {
    const worker = borrow();
    const reply = new Promise<Result | null>((resolve) => {
      worker.onmessage = ({ data }: MessageEvent<Result | null>) => resolve(data);
      worker.onerror = () => resolve(null);
      worker.postMessage(job, transfer);
    });
    const result = await unlessCancelled(reply, signal).catch(() => null);
    if (!result) {
      end(worker);
      throw new Error('The worker gave no result');
    }
    const stopTimer = systemClock.after(IDLE_MS, () => end(worker));
    idle.set(worker, stopTimer);
    return result;
  };
}
