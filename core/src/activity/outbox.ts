import { wholeReply } from '../api/contracts/paging';
import type { Api } from '../api/transport/client';
import {
  MAX_ACTIONS_PER_CALL,
  readOwnPicks,
  sendClientActions,
  type ClientAction,
  type Refusal,
} from '../api/contracts/clientActions';
import type { OwnLists } from '../choosing/namedLists';
import { SECOND, type Clock } from '../clock';
import { backOffMs, type BackOff } from '../pacing';
import { applyAction, type OwnPicks } from './applyAction';

const BACK_OFF: BackOff = { firstMs: SECOND, longestMs: 30 * SECOND };

export const NO_PICKS: OwnPicks = { revision: 0, hearts: [], comments: [], selections: [] };

export interface Unsent {
  action: ClientAction;
  at: number;
}

/** Read afresh each time, because another tab may share it. */
export interface OutboxStore {
  read(): Unsent[];
  write(unsent: Unsent[]): void;
}

export interface OutboxState {
  /** What the server holds, with everything unsent laid over it. */
  picks: OwnPicks;
  unsent: Unsent[];
  /** Why the last attempt failed, until one succeeds. */
  failure: unknown;
}

interface OutboxOptions {
  api: Api;
  clock: Clock;
  store: OutboxStore;
  /** Runs before each call, so that the studio has the client's name by the time it is told. */
  beforeSending?(): Promise<void>;
  /** For a gallery that has named lists. */
  readLists?(): Promise<OwnLists>;
  onChange(state: OutboxState): void;
  onRefusal(refusal: Refusal, action: ClientAction): void;
}

/**
 * Keeps a client's actions until the server has them, and sends them in order. An action whose
 * answer was lost is sent again under the same id, and the server applies it once.
 */
export class Outbox {
  readonly #options: OutboxOptions;
  #confirmed = NO_PICKS;
  #stale = true;
  #heardRevision = 0;
  #failure: unknown;
  #failures = 0;
  #running: Promise<void> | null = null;
  #cancelRetry: (() => void) | undefined;

  constructor(options: OutboxOptions) {
    this.#options = options;
    this.#announce();
  }

  add(...actions: ClientAction[]): void {
    const { store, clock } = this.#options;
    store.write([...store.read(), ...actions.map((action) => ({ action, at: clock.now() }))]);
    this.#announce();
    void this.flush();
  }

  /** The server's current revision, from the event stream. */
  heard(revision: number): void {
    this.#heardRevision = revision;
    void this.flush();
  }

  /** Reads the picks again whatever their revision, as after two visitors are merged. */
  reload(): Promise<void> {
    this.#stale = true;
    return this.flush();
  }

  /** Resolves when there is nothing left to do, or an attempt has failed and the next is set. */
  flush(): Promise<void> {
    this.#running ??= Promise.resolve().then(() => this.#run());
    return this.#running;
  }

  async #run(): Promise<void> {
    this.#cancelRetry?.();
    try {
      for (let step = this.#nextStep(); step; step = this.#nextStep()) {
        await step;
        this.#failure = undefined;
        this.#failures = 0;
        this.#announce();
      }
    } catch (error) {
      this.#retryLater(error);
    }
    this.#running = null;
  }

  #nextStep(): Promise<void> | null {
    const batch = this.#options.store.read().slice(0, MAX_ACTIONS_PER_CALL);
    if (batch.length > 0) return this.#send(batch);
    return this.#stale || this.#heardRevision > this.#confirmed.revision ? this.#read() : null;
  }

  async #send(batch: Unsent[]): Promise<void> {
    const { api, store, beforeSending, onRefusal } = this.#options;
    await beforeSending?.();
    const actions = batch.map(({ action }) => action);
    const { revision, refused } = await api.call(sendClientActions, { body: { actions } });
    store.write(store.read().filter(({ action }) => !actions.some(({ id }) => id === action.id)));

    // Any other step in the revision means that something else changed the picks too.
    this.#stale ||= refused.length > 0 || revision !== this.#confirmed.revision + 1;
    for (const { action, at } of batch) {
      const refusal = refused.find(({ id }) => id === action.id);
      if (refusal) onRefusal(refusal, action);
      else this.#confirmed = { ...applyAction(this.#confirmed, action, at), revision };
    }
  }

  async #read(): Promise<void> {
    this.#stale = false;
    this.#heardRevision = 0;
    const { api, readLists } = this.#options;
    const [picks, lists] = await Promise.all([
      wholeReply('comments', (query) => api.call(readOwnPicks, { query })),
      this.#confirmed.hasLists && readLists?.(),
    ]);
    this.#confirmed = { ...picks, ...(picks.hasLists && (lists || (await readLists?.()))) };
  }

  #retryLater(error: unknown): void {
    this.#stale = true;
    this.#failure = error;
    const waitMs = backOffMs(BACK_OFF, this.#failures++);
    this.#cancelRetry = this.#options.clock.after(waitMs, () => void this.flush());
    this.#announce();
  }

  #announce(): void {
    const unsent = this.#options.store.read();
    const picks = unsent.reduce(
      (sum, { action, at }) => applyAction(sum, action, at),
      this.#confirmed,
    );
    this.#options.onChange({ picks, unsent, failure: this.#failure });
  }
}
