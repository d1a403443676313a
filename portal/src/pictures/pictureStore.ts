import { isTemporary } from '@glassine/core/api/errors';
import { SECOND, type Clock } from '@glassine/core/clock';
import { MB } from '@glassine/core/rules/sizes';

export const KEPT_BYTES = 40 * MB;
export const RETRY_MS = 4 * SECOND;

/** How many may load at once. Each urgency waits until those above it have finished. */
const LANES = { now: 12, soon: 4, later: 2 };
export type Urgency = keyof typeof LANES;

export interface PictureSource {
  key: string;
  /** Small pictures finish even when nobody waits for them, as stopping costs a connection. */
  small: boolean;
  load(signal: AbortSignal): Promise<Blob>;
}

export interface PictureState {
  url?: string;
  error?: unknown;
}

interface Holder {
  urgency: Urgency;
  onChange(): void;
}

interface Entry extends PictureState {
  source: PictureSource;
  holders: Set<Holder>;
  bytes: number;
  loading?: AbortController;
}

export interface PictureStore {
  peek(key: string): PictureState;
  /** Loads a picture and keeps it until the returned function is called. */
  hold(source: PictureSource, holder: Holder): () => void;
  /** Resolves once nothing that is on screen is still on its way. */
  whenShown(): Promise<void>;
}

/** Decrypted pictures as object addresses: what is on screen first, in bounded memory. */
export function createPictureStore(clock: Clock): PictureStore {
  const entries = new Map<string, Entry>();
  const unfinished = new Set<Entry>();
  /** Loaded but no longer held, oldest first. */
  const spare = new Set<Entry>();
  const awaitingShown: (() => void)[] = [];
  let spareBytes = 0;
  let isScheduled = false;

  const wanted = (urgency: Urgency): Entry[] =>
    [...unfinished].filter(({ holders }) => [...holders].some((one) => one.urgency === urgency));

  // Deferred, so that letting go and holding again within one render changes nothing.
  function schedule(): void {
    if (!isScheduled) queueMicrotask(advance);
    isScheduled = true;
  }

  function advance(): void {
    isScheduled = false;
    forgetUnwanted();
    if (wanted('now').length === 0) awaitingShown.splice(0).forEach((resolve) => resolve());
    const urgency = (Object.keys(LANES) as Urgency[]).find((one) => wanted(one).length > 0);
    if (!urgency) return;
    const queue = wanted(urgency);
    const abandoned = [...unfinished].filter(({ holders }) => holders.size === 0);
    const waiting = queue.filter(({ loading }) => !loading);
    const free = LANES[urgency] - abandoned.length - (queue.length - waiting.length);
    for (const entry of waiting.slice(0, Math.max(0, free))) void load(entry);
  }

  function forgetUnwanted(): void {
    for (const entry of unfinished) {
      if (entry.holders.size === 0 && !(entry.loading && entry.source.small)) forget(entry);
    }
    for (const entry of spare) {
      if (spareBytes <= KEPT_BYTES) break;
      forget(entry);
    }
  }

  function forget(entry: Entry): void {
    entries.delete(entry.source.key);
    unfinished.delete(entry);
    if (spare.delete(entry)) spareBytes -= entry.bytes;
    entry.loading?.abort();
    if (entry.url) URL.revokeObjectURL(entry.url);
  }

  function setAsideIfUnheld(entry: Entry): void {
    if (entry.holders.size > 0 || unfinished.has(entry)) return;
    if (!entry.url) return forget(entry);
    spare.add(entry);
    spareBytes += entry.bytes;
  }

  function retry(entry: Entry): void {
    if (entry.holders.size > 0) unfinished.add(entry);
    schedule();
  }

  async function load(entry: Entry): Promise<void> {
    const { signal } = (entry.loading = new AbortController());
    try {
      const blob = await entry.source.load(signal);
      signal.throwIfAborted();
      Object.assign(entry, { url: URL.createObjectURL(blob), bytes: blob.size, error: undefined });
    } catch (error) {
      if (signal.aborted) return;
      entry.error = error;
      if (isTemporary(error)) clock.after(RETRY_MS, () => retry(entry));
    }
    entry.loading = undefined;
    unfinished.delete(entry);
    entry.holders.forEach((holder) => holder.onChange());
    setAsideIfUnheld(entry);
    schedule();
  }

  function add(source: PictureSource): Entry {
    const entry = { source, holders: new Set<Holder>(), bytes: 0 };
    entries.set(source.key, entry);
    unfinished.add(entry);
    return entry;
  }

  return {
    peek: (key) => entries.get(key) ?? {},
    hold(source, holder) {
      const entry = entries.get(source.key) ?? add(source);
      entry.holders.add(holder);
      if (spare.delete(entry)) spareBytes -= entry.bytes;
      schedule();
      return () => {
        entry.holders.delete(holder);
        setAsideIfUnheld(entry);
        schedule();
      };
    },
    whenShown() {
      schedule();
      return new Promise((resolve) => awaitingShown.push(resolve));
    },
  };
}
