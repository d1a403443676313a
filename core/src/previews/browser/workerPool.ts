import { SECOND, systemClock } from '../../clock';
import { unlessCancelled } from '../../downloads/cancelling';
import type { PreviewSet } from '../previews';
import type { PreviewJob, PreviewReply } from './messages';

/** A worker keeps the memory of its largest picture, so an idle one is ended. */
const IDLE_MS = 20 * SECOND;

export type RunJob = (job: PreviewJob, signal: AbortSignal) => Promise<PreviewSet>;

/** Gives each job a worker to itself, so that one which hangs or crashes is ended alone. */
export function createWorkerPool(startWorker: () => Worker): RunJob {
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

  return async (job, signal) => {
    const worker = borrow();
    const reply = new Promise<PreviewReply>((resolve) => {
      worker.onmessage = ({ data }: MessageEvent<PreviewReply>) => resolve(data);
      worker.onerror = () => resolve(null);
      worker.postMessage(job, job.task === 'frame' ? [job.frame] : []);
    });
    const set = await unlessCancelled(reply, signal).catch(() => null);
    if (!set) {
      end(worker);
      throw new Error('The preview worker gave no result');
    }
    const stopTimer = systemClock.after(IDLE_MS, () => end(worker));
    idle.set(worker, stopTimer);
    return set;
  };
}
