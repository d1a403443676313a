import type { Services } from '../../services/types/services';

type Wipe = (services: Services) => unknown;

const wipes = new Set<Wipe>([({ storage }) => storage.clear()]);

/**
 * For what an area keeps outside `storage`. Call it at module level: a wipe also runs when someone
 * signs out from the lock screen, where no provider has mounted.
 */
export function onSignOut(wipe: Wipe): void {
  wipes.add(wipe);
}

/** One that fails does not stop the rest. All of them run again at each signed-out start. */
export async function wipeDevice(services: Services): Promise<void> {
  await Promise.allSettled([...wipes].map(async (wipe) => wipe(services)));
}
