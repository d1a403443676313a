import type { LocalUrl } from '../../downloads/download';

export interface Lease {
  url: Promise<string>;
  release(): void;
}

export interface Leases {
  /** The address, if it is ready now. */
  peek(name: string): string | undefined;
  take(name: string, open: (signal: AbortSignal) => Promise<LocalUrl>): Lease;
  dropAll(namePrefix: string): void;
}

interface Slot {
  holders: number;
  controller: AbortController;
  url: Promise<string>;
  local?: LocalUrl;
}

/**
 * Shares one address among the views that show a picture. A load that nobody waits for any more
 * is cancelled, and the last few finished ones stay for scrolling back.
 */
export function createLeases(maxIdle: number): Leases {
  const slots = new Map<string, Slot>();
  const idle = new Set<string>();

  function drop(name: string): void {
    const slot = slots.get(name);
    if (slot?.local) slot.local.release();
    else slot?.controller.abort();
    slots.delete(name);
    idle.delete(name);
  }

  function fill(name: string, open: (signal: AbortSignal) => Promise<LocalUrl>): Slot {
    const controller = new AbortController();
    const url = open(controller.signal).then((local) => {
      if (controller.signal.aborted) local.release();
      slot.local = local;
      return local.url;
    });
    url.catch(() => slots.get(name) === slot && drop(name));
    const slot: Slot = { holders: 0, controller, url };
    slots.set(name, slot);
    return slot;
  }

  function release(name: string, slot: Slot): void {
    if (--slot.holders > 0 || slots.get(name) !== slot) return;
    if (!slot.local) return drop(name);
    idle.add(name);
    const [oldest] = idle;
    if (oldest && idle.size > maxIdle) drop(oldest);
  }

  return {
    peek: (name) => slots.get(name)?.local?.url,
    take(name, open) {
      const slot = slots.get(name) ?? fill(name, open);
      slot.holders++;
      idle.delete(name);
      return { url: slot.url, release: () => release(name, slot) };
    },
    dropAll(namePrefix) {
      for (const name of slots.keys()) if (name.startsWith(namePrefix)) drop(name);
    },
  };
}
