import { isCancellation } from '../cancelling';
import { createListeners } from '../listeners';
import { ignoreFailure, paced } from '../pacing';
import {
  EXPORT_PREFIX,
  JOB_KEY,
  newJob,
  type ExportChoice,
  type ExportDevice,
  type ExportJob,
  type Outlet,
} from './job';
import { runExport } from './runExport';

const PROGRESS_EVERY_MS = 250;

export interface ExportState {
  /** Null if there is none, and undefined until the device has been read. */
  job?: ExportJob | null;
  isRunning: boolean;
  /** Why it stopped, or while it runs, why it stands still. */
  error?: unknown;
}

/** It may show a picker, and throws a cancellation if that is closed. */
export type OpenOutlet = (job: ExportJob) => Promise<Outlet>;

/** A device's one export, which lasts through pauses, failures and restarts until it is dismissed. */
export class Exporter {
  /** The same object until `subscribe` tells of another. */
  state: ExportState = { isRunning: false };

  readonly #device: ExportDevice;
  readonly #openOutlet: OpenOutlet;
  readonly #changes = createListeners();
  readonly #announceSoon: () => void;
  #latest = this.state;
  #running: AbortController | undefined;

  constructor(device: ExportDevice, openOutlet: OpenOutlet) {
    this.#device = device;
    this.#openOutlet = openOutlet;
    this.#announceSoon = paced(device.clock, PROGRESS_EVERY_MS, async () => this.#announce());
  }

  subscribe = this.#changes.add;

  /** A job that cannot be read is started again, which loses only time. */
  async load(): Promise<void> {
    const job = await this.#device.vault.getJson<ExportJob>(JOB_KEY).catch(ignoreFailure);
    if (!this.#running) this.#announce({ job: job ?? null });
  }

  /** Call these two straight from a press. They throw only if there is nowhere to save to. */
  start = (choice: ExportChoice): Promise<void> =>
    this.#run(newJob(choice, this.#device.clock.now()), { isNew: true });

  resume = async (): Promise<void> => {
    if (this.#latest.job) await this.#run(this.#latest.job, { isNew: false });
  };

  pause = (): void => this.#running?.abort();

  /** What has been saved stays where it is. */
  dismiss = async (): Promise<void> => {
    if (this.#running) return;
    await this.#device.vault.deleteAll(EXPORT_PREFIX);
    this.#announce({ job: null, error: undefined });
  };

  async #run(job: ExportJob, { isNew }: { isNew: boolean }): Promise<void> {
    if (this.#running) return;
    const { signal } = (this.#running = new AbortController());
    try {
      const outlet = await this.#openOutlet(job);
      if (isNew) await this.#device.vault.deleteAll(EXPORT_PREFIX);
      await this.#save({ ...job, step: 'preparing', summary: undefined }, outlet, signal);
    } catch (error) {
      if (!isCancellation(error)) throw error;
    } finally {
      // Also ends whatever was being fetched ahead.
      this.#running?.abort();
      this.#running = undefined;
    }
  }

  async #save(job: ExportJob, outlet: Outlet, signal: AbortSignal): Promise<void> {
    const isCurrent = (): boolean => this.#running?.signal === signal;
    const save = (): Promise<void> => this.#device.vault.setJson(JOB_KEY, job);
    const update = (changes: Partial<ExportJob>): void => {
      // A download that the browser dropped may still be drawing on the run.
      if (!isCurrent()) return;
      job = { ...job, ...changes };
      this.#latest = { ...this.#latest, job, error: undefined };
      this.#announceSoon();
    };
    const onFault = (error: unknown): void => {
      if (isCurrent()) this.#announce({ error });
    };
    this.#announce({ job, isRunning: true, error: undefined });
    try {
      await save();
      const reporter = { signal, job: () => job, update, save, onFault };
      const summary = await runExport(this.#device, outlet, reporter);
      job = { ...job, summary };
      await save();
      this.#announce({ job, isRunning: false, error: undefined });
    } catch (error) {
      this.#announce({ isRunning: false, error: isCancellation(error) ? undefined : error });
    }
  }

  #announce(changes?: Partial<ExportState>): void {
    this.state = this.#latest = { ...this.#latest, ...changes };
    this.#changes.tell();
  }
}
