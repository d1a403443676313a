import { isTemporary } from '../../api/errors';
import type { Clock } from '../../clock';
import type { LocalUrl } from '../../downloads/download';
import { backOffMs, type BackOff } from '../../pacing';

/** Each waits until those before it have finished. */
const URGENCIES = ['now', 'soon', 'later'] as const;
export type Urgency = (typeof URGENCIES)[number];

type Loaded = LocalUrl & { sizeBytes: number };

export interface PictureSource {
  key: string;
  /** Small pictures finish even when nobody waits for them, as stopping costs a connection. */
  small: boolean;
  load(signal: AbortSignal): Promise<Loaded>;
}

export interface PictureState {
  url?: string;
  error?: unknown;
  /** Given with an error. It tries again at once. */
  retry?: () => void;
}

interface Holder {
  urgency: Urgency;
  onChange(): void;
}

interface Entry extends PictureState {
  source: PictureSource;
  holders: Set<Holder>;
  loading?: AbortController;
  loaded?: Loaded;
  failures: number;
  stopRetry?: () => void;
}

export interface PictureStore {
  peek(key: string): PictureState;
  /** Loads a picture and keeps it until the returned function is called. */
  hold(source: PictureSource, holder: Holder): () => void;
  /** Resolves once nothing so urgent is still on its way: unless told, nothing that is on screen. */
  whenShown(urgency?: Urgency): Promise<void>;
  /** Lets go of these pictures, even those that are held. */
  forgetAll(keyPrefix: string): void;
}

interface PictureStoreOptions {
  clock: Clock;
  /** How much is kept of pictures that nobody holds, for scrolling back. */
  keptBytes: number;
  /** How many may load at once. An urgency that is left out has no limit. */
  lanes: Partial<Record<Urgency, number>>;
  backOff: BackOff;
}

/** Shares each decrypted picture among its views: what is on screen first, in bounded memory. */
export function createPictureStore(options: PictureStoreOptions): PictureStore {
  const { clock, keptBytes, lanes, backOff } = options;
  const entries = new Map<string, Entry>();
  const unfinished = new Set<Entry>();
  /** Loaded but no longer held, oldest first. */
  const spare = new Set<Entry>();
  const awaitingShown: Record<Urgency, (() => void)[]> = { now: [], soon: [], later: [] };
  let spareBytes = 0;
  let isScheduled = false;

  const wanted = (urgency: Urgency): Entry[] =>
    [...unfinished].filter(({ holders }) => [...holders].some((one) => one.urgency === urgency));

  // Deferred, so that letting go and holding again within one render changes nothing.
  function schedule(): void {
    if (!isScheduled) void Promise.resolve().then(advance);
    isScheduled = true;
  }

  function advance(): void {
    isScheduled = false;
    forgetUnwanted();
    const urgency = URGENCIES.find((one) => wanted(one).length > 0);
    for (const finished of URGENCIES.slice(0, urgency && URGENCIES.indexOf(urgency)))
      awaitingShown[finished].splice(0).forEach((resolve) => resolve());
    if (!urgency) return;
    const queue = wanted(urgency);
    const abandoned = [...unfinished].filter(({ holders }) => holders.size === 0);
    const waiting = queue.filter(({ loading }) => !loading);
    const free = (lanes[urgency] ?? Infinity) - abandoned.length - (queue.length - waiting.length);
    for (const entry of waiting.slice(0, Math.max(0, free))) void load(entry);
  }

  function forgetUnwanted(): void {
    for (const entry of unfinished) {
      if (entry.holders.size === 0 && !(entry.loading && entry.source.small)) forget(entry);
    }
    for (const entry of spare) {
      if (spareBytes <= keptBytes) break;
      forget(entry);
    }
  }

  function takeFromSpare(entry: Entry): void {
    if (spare.delete(entry)) spareBytes -= entry.loaded?.sizeBytes ?? 0;
  }

  function forget(entry: Entry): void {
    entries.delete(entry.source.key);
    unfinished.delete(entry);
    takeFromSpare(entry);
    entry.holders.clear();
    entry.loading?.abort();
    entry.stopRetry?.();
    entry.loaded?.release();
  }

  function setAsideIfUnheld(entry: Entry): void {
    if (entry.holders.size > 0 || unfinished.has(entry) || spare.has(entry)) return;
    if (!entry.loaded) return forget(entry);
    spare.add(entry);
    spareBytes += entry.loaded.sizeBytes;
  }

  function retryLater(entry: Entry): void {
    entry.stopRetry = clock.after(backOffMs(backOff, entry.failures++), () => {
      unfinished.add(entry);
      schedule();
    });
  }

  function retryNow(entry: Entry): void {
    if (entry.holders.size === 0 || entry.loaded) return;
    entry.stopRetry?.();
    entry.error = undefined;
    unfinished.add(entry);
    entry.holders.forEach((holder) => holder.onChange());
    schedule();
  }

  async function load(entry: Entry): Promise<void> {
    const { signal } = (entry.loading = new AbortController());
    try {
      const loaded = await entry.source.load(signal);
      if (signal.aborted) return loaded.release();
      Object.assign(entry, { loaded, url: loaded.url, error: undefined });
    } catch (error) {
      if (signal.aborted) return;
      Object.assign(entry, { error, retry: () => retryNow(entry) });
      if (isTemporary(error)) retryLater(entry);
    }
    entry.loading = undefined;
    unfinished.delete(entry);
    entry.holders.forEach((holder) => holder.onChange());
    setAsideIfUnheld(entry);
    schedule();
  }

  function add(source: PictureSource): Entry {
    const entry = { source, holders: new Set<Holder>(), failures: 0 };
    entries.set(source.key, entry);
    unfinished.add(entry);
    return entry;
  }

  return {
    peek: (key) => entries.get(key) ?? {},
    hold(source, holder) {
      const entry = entries.get(source.key) ?? add(source);
      entry.holders.add(holder);
      takeFromSpare(entry);
      schedule();
      return () => {
        if (entry.holders.delete(holder)) setAsideIfUnheld(entry);
        schedule();
      };
    },
    whenShown(urgency = 'now') {
      schedule();
      return new Promise((resolve) => awaitingShown[urgency].push(resolve));
    },
    forgetAll(keyPrefix) {
      for (const [key, entry] of entries) if (key.startsWith(keyPrefix)) forget(entry);
    },
  };
}
