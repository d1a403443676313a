import { isApiError } from '@glassine/core/api/errors';
import { isCancellation } from '@glassine/core/cancelling';
import type { Download } from '@glassine/core/downloads/download';
import type { Watching } from '@glassine/core/downloads/streams';
import { signal, type ReadonlySignal } from '@preact/signals';

/** Progress is drawn in this many steps, however many pieces arrive. */
const STEPS = 500;

type Stage = ({ name: 'waiting' | 'running' | 'saved' } | { name: 'failed'; error: unknown }) & {
  /** It stopped short, and Safari and Firefox keep what they had written. */
  leftPart?: boolean;
};

export interface Planned extends Download {
  /** How many of the files first asked for have since gone. */
  leftOut?: number;
  /** Says how many files it lacks because they are still on their way. */
  awaited?: string;
}

/** Whether running it again could not help. */
export const isFinal = (stage: Stage): boolean =>
  stage.name === 'failed' &&
  ['downloads_off', 'nothing_left'].some((code) => isApiError(stage.error, code));

/** One file on its way to the visitor's disk. It is `saved` only after its last byte. */
export interface Transfer {
  readonly download: Planned;
  stage: ReadonlySignal<Stage>;
  /** From 0 to 1. */
  progress: ReadonlySignal<number>;
  /** Why a running transfer stands still, while it keeps trying. */
  fault: ReadonlySignal<unknown>;
  run(): Promise<Stage>;
  cancel(): void;
}

/** `planAgain` comes before each run but the first. */
export function createTransfer<Plan extends Planned>(
  first: Plan,
  save: (download: Plan, watching: Watching) => Promise<void>,
  planAgain?: (signal: AbortSignal) => Promise<Plan>,
): Transfer {
  const plan = signal(first);
  const stage = signal<Stage>({ name: 'waiting' });
  const progress = signal(0);
  const fault = signal<unknown>(null);
  let controller: AbortController | undefined;

  function onProgress(doneBytes: number): void {
    progress.value = Math.floor((doneBytes / (plan.value.size || 1)) * STEPS) / STEPS;
  }

  async function run(): Promise<Stage> {
    if (stage.value.name === 'running') return stage.value;
    const hasRun = controller !== undefined;
    controller = new AbortController();
    progress.value = 0;
    stage.value = { name: 'running' };
    let leftPart = false;
    try {
      const onFault = (error: unknown): void => void (fault.value = error);
      const onFileBegun = (): void => void (leftPart = true);
      if (hasRun && planAgain) plan.value = await planAgain(controller.signal);
      await save(plan.value, { signal: controller.signal, onProgress, onFault, onFileBegun });
      stage.value = { name: 'saved' };
    } catch (error) {
      stage.value = isCancellation(error)
        ? { name: 'waiting', leftPart }
        : { name: 'failed', error, leftPart };
    }
    fault.value = null;
    return stage.value;
  }

  return {
    get download() {
      return plan.value;
    },
    stage,
    progress,
    fault,
    run,
    cancel: () => controller?.abort(),
  };
}
