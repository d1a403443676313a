import { isCancellation } from '@glassine/core/cancelling';
import type { Download } from '@glassine/core/downloads/download';
import type { Watching } from '@glassine/core/downloads/streams';
import { signal, type ReadonlySignal } from '@preact/signals';

/** Progress is drawn in this many steps, however many pieces arrive. */
const STEPS = 500;

type Stage = { name: 'waiting' | 'running' | 'saved' } | { name: 'failed'; error: unknown };

/** One file on its way to the visitor's disk. It is `saved` only after its last byte. */
export interface Transfer {
  download: Download;
  stage: ReadonlySignal<Stage>;
  /** From 0 to 1. */
  progress: ReadonlySignal<number>;
  run(): Promise<Stage>;
  cancel(): void;
}

export function createTransfer(
  download: Download,
  save: (download: Download, watching: Watching) => Promise<void>,
): Transfer {
  const stage = signal<Stage>({ name: 'waiting' });
  const progress = signal(0);
  let controller: AbortController | undefined;

  function onProgress(doneBytes: number): void {
    progress.value = Math.floor((doneBytes / (download.size || 1)) * STEPS) / STEPS;
  }

  async function run(): Promise<Stage> {
    if (stage.value.name === 'running') return stage.value;
    controller = new AbortController();
    progress.value = 0;
    stage.value = { name: 'running' };
    try {
      await save(download, { signal: controller.signal, onProgress });
      stage.value = { name: 'saved' };
    } catch (error) {
      stage.value = isCancellation(error) ? { name: 'waiting' } : { name: 'failed', error };
    }
    return stage.value;
  }

  return { download, stage, progress, run, cancel: () => controller?.abort() };
}
